import fc from 'fast-check';
import {
  createBand,
  createModelOutputs,
  encodeDetection,
  paintBox,
  paintVehicle,
  ROAD_LUMA,
} from '../dev/recording/syntheticBand';
import {computeIou, transformBox} from './box';
import {analyzeFrame, createVisionState, planFrame} from './frameAnalysis';

// The frame is the band, so both have the same coordinates.
const CAMERA = {
  widthPx: 640,
  heightPx: 192,
  focalLengthPx: 500,
  principalXPx: 320,
  principalYPx: 77,
};
const BOX = [296, 70, 344, 110];
const TRACK_ID = 7;

function createPlan(state, timestampMs, config = {}) {
  return planFrame(state, {
    timestampMs,
    camera: CAMERA,
    sourceWidthPx: CAMERA.widthPx,
    config: {horizonRowPx: null, leadBox: null, leadTrackId: null, ...config},
  });
}

/** A frame's `box` is the only vehicle; null shows an empty road. `hiddenBox` is painted over as road. */
function analyzeFrames(frames, state = createVisionState()) {
  return frames.map(
    ({timestampMs, box = null, hiddenBox, isMissed, ...config}) => {
      const plan = createPlan(state, timestampMs, config);
      const pixels = createBand();
      const outputs = plan.shouldRunDetector ? createModelOutputs() : null;
      if (box) {
        paintVehicle(pixels, box);
      }
      if (hiddenBox) {
        paintBox(pixels, hiddenBox, () => ROAD_LUMA);
      }
      if (box && outputs && !isMissed) {
        encodeDetection(outputs, box);
      }
      return analyzeFrame(state, plan, pixels, outputs);
    },
  );
}

/** Frames at 10 Hz whose config holds the previous frame's box, as the monitor's does. */
function createLeadFrames(frameCount, getBox = () => BOX) {
  return Array.from({length: frameCount}, (_, index) => ({
    timestampMs: 100 * index,
    box: getBox(index),
    leadBox: getBox(Math.max(0, index - 1)),
    leadTrackId: TRACK_ID,
  }));
}

const getLastAlignment = frames => analyzeFrames(frames).at(-1).leadAlignment;

describe('the detector schedule', () => {
  it.each([
    ['every second frame at 10 Hz', [0, 100, 200, 300, 400], [0, 200, 400]],
    ['every second frame with jitter', [0, 133, 167, 300], [0, 167]],
    ['every frame at 5 Hz', [0, 200, 400], [0, 200, 400]],
    ['the frame after a gap', [0, 700, 800], [0, 700]],
    ['the frame after a clock reset', [900, 0, 100], [900, 0]],
  ])('selects %s', (_, timestampsMs, expected) => {
    const detected = analyzeFrames(
      timestampsMs.map(timestampMs => ({timestampMs})),
    ).filter(({detections}) => detections !== null);
    expect(detected.map(({timestampMs}) => timestampMs)).toEqual(expected);
  });

  it('retries on the next frame when inference did not finish', () => {
    const state = createVisionState();
    createPlan(state, 0);
    expect(createPlan(state, 100).shouldRunDetector).toBe(true);
  });
});

describe('the statistics', () => {
  /** The band's luma is its timestamp in seconds, so meanLuma tells when it was measured. */
  function findMeasurementTimes(timestampsMs) {
    const state = createVisionState();
    return timestampsMs.map(timestampMs => {
      const plan = createPlan(state, timestampMs);
      const outputs = plan.shouldRunDetector ? createModelOutputs() : null;
      const pixels = createBand(timestampMs / 1000);
      const {statistics} = analyzeFrame(state, plan, pixels, outputs);
      return Math.round(1000 * statistics.meanLuma);
    });
  }

  it.each([
    ['between detections at 10 Hz', [0, 100, 200, 300], [0, 100, 100, 300]],
    ['on every second frame at 5 Hz', [0, 200, 400, 600], [0, 0, 400, 400]],
    ['after a gap', [0, 700], [0, 700]],
    ['after a clock reset', [900, 0], [900, 0]],
  ])('are measured %s', (_, timestampsMs, expected) => {
    expect(findMeasurementTimes(timestampsMs)).toEqual(expected);
  });
});

describe('the lead alignment', () => {
  it('is null without a lead', () => {
    const frames = [0, 100].map(timestampMs => ({timestampMs, box: BOX}));
    expect(getLastAlignment(frames)).toBeNull();
  });

  it.each([0.98, 1, 1.04])(
    'measures a growth of %d a frame over 0.5 s',
    growth => {
      const getBox = index => transformBox(BOX, growth ** index, 0, 0);
      expect(getLastAlignment(createLeadFrames(10, getBox))).toMatchObject({
        trackId: TRACK_ID,
        intervalMs: 500,
        scaleRatio: expect.closeTo(growth ** 5, 2),
      });
    },
  );

  it('measures over 0.4 s at 5 Hz', () => {
    const frames = createLeadFrames(9).filter((_, index) => index % 2 === 0);
    expect(getLastAlignment(frames).intervalMs).toBe(400);
  });

  it('follows a third of the box a frame between detections', () => {
    const getBox = index => transformBox(BOX, 1, 16 * index, 0);
    const {box} = getLastAlignment(createLeadFrames(6, getBox));
    expect(computeIou(box, getBox(5))).toBeGreaterThan(0.95);
  });

  it('follows a lead that the detector misses for 1 s', () => {
    const getBox = index => transformBox(BOX, 1.02 ** index, 3 * index, index);
    const frames = createLeadFrames(11, getBox).map((frame, index) => ({
      ...frame,
      isMissed: index > 0,
    }));
    const {box} = getLastAlignment(frames);
    expect(computeIou(box, getBox(10))).toBeGreaterThan(0.9);
  });

  it('is null while a wiper hides the lead', () => {
    const frames = createLeadFrames(6);
    frames[5].box = null;
    expect(getLastAlignment(frames)).toBeNull();
  });

  it('does not jump to a partial match nearby', () => {
    const frames = createLeadFrames(2);
    frames[1].box = transformBox(BOX, 1, 16, 0);
    frames[1].hiddenBox = [312, 100, 360, 110];
    expect(getLastAlignment(frames)).toBeNull();
  });

  it('keeps its full interval after a wiper has passed', () => {
    const frames = createLeadFrames(7);
    frames[5].box = null;
    expect(getLastAlignment(frames).intervalMs).toBe(500);
  });

  it('compares nothing across a change of lead', () => {
    const frames = createLeadFrames(7);
    frames[6].leadTrackId = TRACK_ID + 1;
    expect(getLastAlignment(frames)).toBeNull();
  });

  it('stops following a vehicle when the track has moved to another', () => {
    const frames = createLeadFrames(7);
    frames[6].leadBox = transformBox(BOX, 1, 100, 0);
    expect(getLastAlignment(frames)).toBeNull();
  });

  it('compares nothing across a frame gap', () => {
    const frames = createLeadFrames(7);
    frames[6].timestampMs = 2000;
    expect(getLastAlignment(frames)).toBeNull();
  });

  it('keeps a bounded history at any frame rate', () => {
    const state = createVisionState();
    const frames = createLeadFrames(30).map((frame, index) => ({
      ...frame,
      timestampMs: index,
    }));
    analyzeFrames(frames, state);
    expect(state.leadFollower.keyframes).toHaveLength(8);
  });
});

describe('bad input', () => {
  it.each([
    ['pixels', 368640],
    ['scores', 12600],
    ['distances', 10080],
  ])('names %s when its length is wrong', (name, expectedLength) => {
    const state = createVisionState();
    const {pixels, ...outputs} = {
      pixels: createBand(),
      ...createModelOutputs(),
      [name]: new Float32Array(3),
    };
    expect(() =>
      analyzeFrame(state, createPlan(state, 0), pixels, outputs),
    ).toThrow(`Expected ${name} of length ${expectedLength}, received 3`);
  });

  it('gives only finite values for any boxes and timestamps', () => {
    const anyEdge = fc.oneof(fc.double(), fc.integer({min: -50, max: 700}));
    const anyFrame = fc.record({
      timestampMs: fc.nat(8).map(index => 100 * index),
      horizonRowPx: fc.double(),
      box: fc.constantFrom(BOX, [600, 150, 680, 220], [320, 90, 321, 91], null),
      leadBox: fc.oneof(
        {weight: 3, arbitrary: fc.constantFrom(BOX, [600, 150, 640, 192])},
        {weight: 1, arbitrary: fc.tuple(anyEdge, anyEdge, anyEdge, anyEdge)},
      ),
      leadTrackId: fc.constant(TRACK_ID),
    });
    const isFinite = value =>
      typeof value === 'number'
        ? Number.isFinite(value)
        : typeof value !== 'object' ||
          Object.values(value ?? {}).every(isFinite);
    fc.assert(
      fc.property(fc.array(anyFrame, {minLength: 8}), frames =>
        isFinite(analyzeFrames(frames)),
      ),
      {seed: 1, numRuns: 60},
    );
  });
});
