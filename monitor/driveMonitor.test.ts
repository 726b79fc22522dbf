import {
  collectValues,
  createNoiseSeeds,
  createSceneMonitor,
  feedFrame,
  monitorDrive,
} from '../dev/simulation/monitorDrive';
import {
  createSceneState,
  createVehicle,
  overrideScene,
} from '../dev/simulation/scene';
import {EVENT_START_S, SCENES} from '../dev/simulation/scenes';
import {simulateDrive} from '../dev/simulation/simulateDrive';

it('reads 1.5 s, amber and silent, behind a car at 30 m and 20 m/s', () => {
  const drive = monitorDrive(SCENES.followingClose, {durationS: 20});
  const readouts = drive
    .getSamplesFrom(0.2)
    .map(
      ({gapS, confidence, state}) =>
        `${gapS.toFixed(1)} ${confidence} ${state}`,
    );
  expect([...new Set(readouts)]).toEqual(['1.5 high followingClose']);
  expect(drive.alertTimesS).toEqual([]);
});

it('does not flicker at the threshold', () => {
  const scene = () => createSceneState({vehicles: [createVehicle(40)]});
  for (const noise of createNoiseSeeds(5)) {
    const samples = monitorDrive(scene, {durationS: 60, noise}).getSamplesFrom(
      3,
    );
    const changes = samples
      .slice(1)
      .filter((sample, index) => sample.state !== samples[index].state);
    expect(changes.length).toBeLessThanOrEqual(4);
  }
});

it('uses words and keeps the colour in the dark', () => {
  expect(
    monitorDrive(SCENES.dark, {durationS: 3}).samples.at(-1),
  ).toMatchObject({
    issue: 'dark',
    confidence: 'none',
    coarseGap: 'moderate',
    state: 'followingClose',
  });
});

it('does not call the road clear in the dark', () => {
  const drive = monitorDrive(overrideScene(SCENES.dark, {vehicles: []}), {
    durationS: 3,
  });
  expect(collectValues(drive.getSamplesFrom(1), 'state')).toEqual([
    'noVisibility',
  ]);
});

it('shows only the distance once speed updates stop', () => {
  const mapFrame = frame =>
    frame.timestampMs > 2000 ? {...frame, speedMps: undefined} : frame;
  expect(
    monitorDrive(SCENES.followingClose, {durationS: 6, mapFrame}).samples.at(
      -1,
    ),
  ).toMatchObject({
    state: 'distanceOnly',
    issue: 'noSpeed',
    gapS: null,
    speedMps: null,
    coarseGap: 'moderate',
  });
});

it('names the lead for the camera thread', () => {
  const {monitor, samples} = monitorDrive(SCENES.followingClose, {
    durationS: 1,
  });
  expect(monitor.getFrameHints()).toMatchObject({
    leadBox: samples.at(-1).leadBox,
    leadTrackId: expect.any(Number),
  });
});

describe('without frames', () => {
  it('reports noVisibility 1 s after the last one', () => {
    const [first] = monitorDrive(SCENES.stalledFrames, {
      durationS: 8,
    }).getSamplesFrom(EVENT_START_S);
    expect(first).toMatchObject({
      timestampMs: 5900,
      state: 'noVisibility',
      gapS: null,
      distanceM: null,
    });
  });

  it('reports noVisibility when the first one never comes', () => {
    const [first] = monitorDrive(() => createSceneState({hasFrames: false}), {
      durationS: 2,
    }).outputs;
    expect(first).toMatchObject({
      camera: null,
      sample: {timestampMs: 1000, state: 'noVisibility'},
    });
  });
});

describe('after a pause', () => {
  function monitorWithPause(scene, durationS, pauseS) {
    const monitor = createSceneMonitor();
    return simulateDrive(scene, {durationS: 2 * durationS + pauseS})
      .filter(
        ({timestampMs}) =>
          timestampMs < durationS * 1000 ||
          timestampMs >= (durationS + pauseS) * 1000,
      )
      .map(frame => feedFrame(monitor, frame).sample);
  }

  it('does not take the changed distance for closing', () => {
    const scene = elapsedS =>
      createSceneState({vehicles: [createVehicle(elapsedS < 4 ? 36 : 28)]});
    expect(
      Math.max(
        ...monitorWithPause(scene, 3, 60).map(sample => sample.closingRateMps),
      ),
    ).toBeLessThan(0.5);
  });

  it('remembers the spent alerts', () => {
    expect(
      monitorWithPause(SCENES.approaches, 130, 60).filter(
        sample => sample.alertFired,
      ),
    ).toHaveLength(6);
  });
});

describe('a frame with a wrong timestamp', () => {
  const frames = simulateDrive(SCENES.approaches, {durationS: 4});

  it('does not repeat an alert when it is repeated', () => {
    const monitor = createSceneMonitor();
    const outputs = frames.flatMap(frame => [
      feedFrame(monitor, frame),
      feedFrame(monitor, frame),
    ]);
    expect(outputs.filter(output => output.sample.alertFired)).toHaveLength(1);
  });

  it('does not block later frames when it is far in the future', () => {
    const monitor = createSceneMonitor();
    monitor.processFrame({...frames[0].observation, timestampMs: 1e12});
    expect(
      frames.map(frame => feedFrame(monitor, frame)).at(-1).sample.state,
    ).toBe('closingFast');
  });
});
