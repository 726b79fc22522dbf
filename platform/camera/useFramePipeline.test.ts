import {
  getRunningSession,
  nativeAsset,
  nativeImaging,
  nativeModel,
  nativeResizerFactory,
  nativeTflite,
  setPlatform,
} from '../../tests/native-mocks';
import {
  renderCamera,
  streamFrames,
} from '../../tests/native-mocks/cameraHarness';

const VULKAN_ERROR = new Error(
  'Failed to allocate Vulkan memory for the imported AHardwareBuffer image.',
);

async function runCamera() {
  const result = await renderCamera();
  await streamFrames(300);
  return result;
}

describe('the model', () => {
  it.each([
    ['ios', 'core-ml'],
    ['android', 'android-gpu'],
  ])('runs on %s through %s', async (platform, expected) => {
    setPlatform(platform);
    await runCamera();
    expect(nativeModel.runs[0]).toBe(expected);
  });

  it("loads from the asset's local file", async () => {
    await runCamera();
    expect(nativeTflite.loadAsset).toHaveBeenCalledWith(
      'file:///cache/detector.tflite',
    );
  });

  it('loads once for consecutive previews', async () => {
    const {camera, unmount} = await renderCamera();
    unmount();
    await renderCamera(camera);
    expect(nativeTflite.createModel).toHaveBeenCalledTimes(1);
  });

  it('loads again for the next preview after a failure', async () => {
    nativeAsset.downloadAsync.mockRejectedValue(new Error('Disk full'));
    const {camera, unmount} = await renderCamera();
    unmount();
    nativeAsset.downloadAsync.mockResolvedValue(
      'file:///cache/detector.tflite',
    );
    const {failures} = await renderCamera(camera);
    expect(failures).toEqual([]);
  });

  it.each(['failingOnLoad', 'failingOnRun'])(
    'moves to the CPU when the delegate is %s',
    async failureMode => {
      nativeModel[failureMode] = ['core-ml'];
      const {failures} = await runCamera();
      expect({failures, delegate: nativeModel.runs[0]}).toEqual({
        failures: [],
        delegate: 'cpu',
      });
    },
  );

  it.each(['failingOnLoad', 'failingOnRun'])(
    'reports one failure when the CPU is also %s',
    async failureMode => {
      nativeModel[failureMode] = ['core-ml', 'cpu'];
      const {failures} = await runCamera();
      expect(failures).toEqual([{source: 'model', error: expect.any(Error)}]);
    },
  );

  it('is refused when its input has another size', async () => {
    nativeModel.inputShape = [1, 320, 320, 3];
    const {failures} = await runCamera();
    expect(failures[0].error.message).toBe(
      'Expected a model input of 368640 float32 values, received 307200 float32 values',
    );
  });

  it('turns the camera off when it fails', async () => {
    nativeModel.failingOnRun = ['core-ml', 'cpu'];
    await runCamera();
    expect(getRunningSession()).toBeUndefined();
  });
});

describe('resizing', () => {
  it.each([
    [
      'cannot be created',
      () =>
        nativeResizerFactory.createResizer.mockRejectedValueOnce(VULKAN_ERROR),
    ],
    ['throws on a frame', () => (nativeImaging.gpuError = VULKAN_ERROR)],
  ])(
    'moves to the CPU when the GPU resizer %s',
    async (_name, breakResizer) => {
      breakResizer();
      const {observations} = await runCamera();
      expect(observations).toHaveLength(3);
    },
  );

  it('reports a camera failure when the CPU also throws', async () => {
    nativeImaging.gpuError = VULKAN_ERROR;
    nativeImaging.cpuError = new Error('Invalid image format');
    const {failures} = await runCamera();
    expect(failures).toEqual([
      {
        source: 'camera',
        error: new Error('Frame resize failed: Error: Invalid image format'),
      },
    ]);
  });
});
