import {
  deliverFrame,
  nativeDeviceStatus,
  nativeImaging,
  nativeModel,
  PICTURE_BLUE,
  PICTURE_RED,
  PLATFORMS,
  setPlatform,
} from '../../tests/native-mocks';
import {
  advanceTime,
  renderCamera,
  streamFrames,
} from '../../tests/native-mocks/cameraHarness';

const CONFIG = {
  horizonRowPx: null,
  frameRateHz: 10,
  leadBox: null,
  leadTrackId: null,
};

describe.each(PLATFORMS)('with the timestamps of %s', platform => {
  beforeEach(() => setPlatform(platform));

  it.each([10, 5])('analyses %d of 30 frames a second', async frameRateHz => {
    const {camera, observations} = await renderCamera();
    camera.setFrameConfig({...CONFIG, frameRateHz});
    await streamFrames(1000);
    expect(observations).toHaveLength(frameRateHz);
  });

  it("stamps an observation on the clock's time base", async () => {
    const {observations} = await renderCamera();
    await advanceTime(700);
    const expectedMs = performance.now();
    await streamFrames(33);
    expect(observations[0].timestampMs).toBeCloseTo(expectedMs);
  });

  it("keeps the sensor's interval when a frame arrives late", async () => {
    const {observations} = await renderCamera();
    const startMs = performance.now();
    deliverFrame();
    await advanceTime(180);
    deliverFrame({captureMs: startMs + 100});
    await advanceTime();
    expect(
      observations[1].timestampMs - observations[0].timestampMs,
    ).toBeCloseTo(100);
  });
});

it("maps timestamps again after a sleep that stopped the camera's clock", async () => {
  const {observations, setActive} = await renderCamera();
  await streamFrames(100);
  await setActive(false);
  await advanceTime(60000);
  await setActive(true);
  deliverFrame({captureMs: performance.now() - 59000});
  await advanceTime();
  expect(observations.at(-1).timestampMs).toBeCloseTo(performance.now());
});

it('keeps its state between frames, detecting on every second one', async () => {
  const {observations} = await renderCamera();
  await streamFrames(400);
  expect(observations.map(({detections}) => detections)).toEqual([
    [],
    null,
    [],
    null,
  ]);
});

it('reports a detection in pixels of the analysed frame', async () => {
  nativeModel.carBox = [600, 340, 680, 400];
  const {observations} = await renderCamera();
  await streamFrames(33);
  expect(observations[0].detections[0].box).toEqual([600, 340, 680, 400]);
});

it.each([
  ['up', 1],
  ['down', 1],
  ['left', 0],
  ['right', 0],
])(
  'turns a frame oriented %s into %d observations',
  async (orientation, count) => {
    const {observations} = await renderCamera();
    await streamFrames(33, {orientation});
    expect(observations).toHaveLength(count);
  },
);

describe('the focal length', () => {
  async function measureFocalLength(frame) {
    nativeDeviceStatus.getFocalLengthRatio.mockReturnValue(0.75);
    const {observations} = await renderCamera();
    await streamFrames(33, frame);
    return observations[0].camera.focalLengthPx;
  }

  it.each([
    [1280, 720, 960],
    [1920, 1080, 960],
    [1024, 768, 960],
    [1440, 720, 1080],
  ])('of a %d x %d frame is %d px', async (width, height, expected) => {
    expect(await measureFocalLength({width, height})).toBeCloseTo(expected);
  });

  it("comes from the frame's matrix when it has one", async () => {
    const cameraIntrinsicMatrix = [1500, 0, 0, 0, 1500, 0, 960, 540, 1];
    const frame = {width: 1920, height: 1080, cameraIntrinsicMatrix};
    expect(await measureFocalLength(frame)).toBeCloseTo(1000);
  });
});

describe.each([
  ['the GPU', {isGpuAvailable: true}],
  ['the CPU from RGBA', {isGpuAvailable: false, cpuPixelFormat: 'RGBA'}],
  ['the CPU from BGRA', {isGpuAvailable: false, cpuPixelFormat: 'BGRA'}],
  ['the CPU from ARGB', {isGpuAvailable: false, cpuPixelFormat: 'ARGB'}],
])('resizing on %s', (_name, imaging) => {
  beforeEach(() => Object.assign(nativeImaging, imaging));

  it("gives the model the crop's rows as RGB in 0..1", async () => {
    const {camera, observations} = await renderCamera();
    camera.setFrameConfig({...CONFIG, horizonRowPx: 300});
    await streamFrames(33);
    const [, topPx, , bottomPx] = observations[0].cropBox;
    const input = nativeModel.lastInput;
    expect([...input.slice(0, 3), ...input.slice(-3)]).toEqual(
      [topPx, bottomPx - 2]
        .flatMap(rowPx => [PICTURE_RED, rowPx / 720, PICTURE_BLUE])
        .map(value => expect.closeTo(value, 2.3)),
    );
  });

  it('disposes of analysed and skipped frames', async () => {
    await renderCamera();
    await streamFrames(200);
    expect(nativeImaging.liveObjects.size).toBe(0);
  });

  it('disposes of a frame whose inference throws', async () => {
    nativeModel.failingOnRun = ['core-ml'];
    await renderCamera();
    await streamFrames(33);
    expect(nativeImaging.liveObjects.size).toBe(0);
  });
});

it('crops the centred 16:9 part of a 4:3 frame on the CPU', async () => {
  nativeImaging.isGpuAvailable = false;
  const {observations} = await renderCamera();
  await streamFrames(33, {width: 1280, height: 960});
  const topPx = observations[0].cropBox[1];
  expect(nativeModel.lastInput[1]).toBeCloseTo((120 + topPx) / 960);
});
