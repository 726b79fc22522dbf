import fc from 'fast-check';
import {createSceneMonitor, feedFrame} from '../dev/simulation/monitorDrive';
import {SCENE_CALIBRATION} from '../dev/simulation/projection';
import {SCENES} from '../dev/simulation/scenes';
import {simulateDrive} from '../dev/simulation/simulateDrive';

describe('with any faults in the input', () => {
  const anyNumber = fc.oneof(
    fc.constantFrom(NaN, Infinity, -Infinity, 0, Number.MAX_VALUE),
    fc.double({min: -3000, max: 3000}),
    fc.integer({min: -100, max: 1400}),
  );
  const anyBox = fc.oneof(
    fc.tuple(anyNumber, anyNumber, anyNumber, anyNumber),
    fc.constantFrom(
      [640, 360, 640, 360],
      [0, 0, 1280, 720],
      [600, 330, 680, 400],
      [1300, 300, 1400, 400],
    ),
  );
  const anyFault = fc.record(
    {
      clockJumpMs: fc.oneof(
        fc.constantFrom(-100, -200),
        fc.integer({min: -700_000, max: 700_000}),
      ),
      timestampMs: anyNumber,
      speedMps: fc.option(anyNumber),
      motion: fc.record({
        pitchDeg: anyNumber,
        rollDeg: anyNumber,
        yawRateDegPerS: anyNumber,
      }),
      cropBox: anyBox,
      statistics: fc.record({
        meanLuma: anyNumber,
        saturatedRatio: anyNumber,
        rainScore: anyNumber,
      }),
      detections: fc.array(
        fc.record({
          box: anyBox,
          label: fc.constantFrom('car', 'truck', 'motorcycle'),
          score: anyNumber,
        }),
      ),
      leadAlignment: fc.record({
        trackId: fc.integer({min: 1, max: 5}),
        box: anyBox,
        scaleRatio: fc.oneof(anyNumber, fc.double({min: 0.2, max: 4})),
        scaleSigma: fc.oneof(anyNumber, fc.double({min: 0, max: 0.1})),
        intervalMs: anyNumber,
      }),
    },
    {requiredKeys: []},
  );
  const FAULT_INTERVAL = 30;
  const frames = simulateDrive(SCENES.approaches, {durationS: 48});
  const anyFaults = fc.array(
    fc.record({fault: anyFault, frameCount: fc.integer({min: 1, max: 8})}),
    {
      minLength: frames.length / FAULT_INTERVAL,
      maxLength: frames.length / FAULT_INTERVAL,
    },
  );

  /** Every FAULT_INTERVAL frames, the next fault replaces its fields for frameCount frames. */
  function monitorFaultyDrive(faults) {
    const monitor = createSceneMonitor({
      ...SCENE_CALIBRATION,
      learnedDurationS: 0,
    });
    let clockOffsetMs = 0;
    return frames.map((frame, index) => {
      const {fault, frameCount} = faults[Math.floor(index / FAULT_INTERVAL)];
      const fields =
        index % FAULT_INTERVAL >= FAULT_INTERVAL - frameCount ? fault : {};
      clockOffsetMs += fields.clockJumpMs ?? 0;
      const changes = {
        timestampMs: frame.timestampMs + clockOffsetMs,
        ...fields,
      };
      const output = feedFrame(monitor, {
        ...frame,
        ...changes,
        observation: {...frame.observation, ...changes},
      });
      return {
        ...output,
        hints: monitor.getFrameHints(),
        progress: monitor.getLearningProgress(),
      };
    });
  }

  function findNonFiniteKeys(outputs) {
    const keys = new Set();
    JSON.stringify(outputs, (key, value) => {
      if (typeof value === 'number' && !Number.isFinite(value)) {
        keys.add(key);
      }
      return value;
    });
    return [...keys];
  }

  it('gives only finite values', () => {
    fc.assert(
      fc.property(anyFaults, faults => {
        expect(findNonFiniteKeys(monitorFaultyDrive(faults))).toEqual([]);
      }),
      {seed: 1, numRuns: 30},
    );
  });

  it('keeps 20 s between alerts', () => {
    fc.assert(
      fc.property(anyFaults, faults => {
        const alerts = monitorFaultyDrive(faults)
          .map(output => output.sample)
          .filter(sample => sample.alertFired);
        alerts.slice(1).forEach((alert, index) => {
          expect(
            alert.timestampMs - alerts[index].timestampMs,
          ).toBeGreaterThanOrEqual(20_000);
        });
      }),
      {seed: 2, numRuns: 30},
    );
  });
});
