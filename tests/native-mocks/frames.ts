import {Platform} from 'react-native';
import {shareByReference} from './workletRuntime';

/** The camera's clock at performance.now() = 0: time since the phone started. */
const CAMERA_CLOCK_OFFSET_MS = 86400000;

/** Every pixel is this red and blue; green rises from 0 at the top to 1 at the bottom. */
export const PICTURE_RED = 0.2;
export const PICTURE_BLUE = 0.6;

function createImagingState() {
  return {
    isGpuAvailable: true,
    gpuError: null as Error | null,
    cpuError: null as Error | null,
    cpuPixelFormat: 'RGBA',
    /** Frames, GPU buffers and images that have not been disposed of. */
    liveObjects: new Set<object>(),
  };
}

export const nativeImaging = createImagingState();

function createDisposable<Members>(members: Members) {
  const object = shareByReference({
    ...members,
    dispose: () => nativeImaging.liveObjects.delete(object),
  });
  nativeImaging.liveObjects.add(object);
  return object;
}

export function createFrame({
  captureMs = performance.now(),
  ...overrides
}: {captureMs?: number} & Record<string, unknown> = {}) {
  const timestampMs = captureMs + CAMERA_CLOCK_OFFSET_MS;
  return createDisposable({
    width: 1280,
    height: 720,
    orientation: 'up',
    timestamp: Platform.OS === 'ios' ? timestampMs / 1e3 : timestampMs * 1e6,
    cameraIntrinsicMatrix: undefined,
    ...overrides,
  });
}

function drawPicture(pixels, width, height, channelNames, maxValue) {
  const channelCount = channelNames.length;
  for (let row = 0; row < height; row++) {
    const colors = {R: PICTURE_RED, G: row / height, B: PICTURE_BLUE, A: 1};
    const start = row * width * channelCount;
    pixels.set(
      [...channelNames].map(name => colors[name] * maxValue),
      start,
    );
    for (let count = channelCount; count < width * channelCount; count *= 2) {
      const copyCount = Math.min(count, width * channelCount - count);
      pixels.copyWithin(start + count, start, start + copyCount);
    }
  }
  return pixels.buffer;
}

export const nativeResizerFactory = {
  isAvailable: () => nativeImaging.isGpuAvailable,
  createResizer: jest.fn(async ({width, height}) => {
    const pixels = new Float32Array(width * height * 3);
    const buffer = drawPicture(pixels, width, height, 'RGB', 1);
    let gpuFrame = null;
    return shareByReference({
      resize() {
        if (nativeImaging.gpuError) {
          throw nativeImaging.gpuError;
        }
        if (nativeImaging.liveObjects.has(gpuFrame)) {
          throw new Error('Previous GPUFrame is still in-use.');
        }
        gpuFrame = createDisposable({getPixelBuffer: () => buffer});
        return gpuFrame;
      },
    });
  }),
};

function createImage(width: number, height: number) {
  return createDisposable({
    width,
    height,
    resize: createImage,
    toRawPixelData() {
      const pixelFormat = nativeImaging.cpuPixelFormat;
      const bytes = new Uint8ClampedArray(width * height * 4);
      const buffer = drawPicture(bytes, width, height, pixelFormat, 255);
      return {buffer, width, height, pixelFormat};
    },
  });
}

export const nativeFrameConverter = shareByReference({
  convertFrameToImage(frame) {
    if (nativeImaging.cpuError) {
      throw nativeImaging.cpuError;
    }
    return createImage(frame.width, frame.height);
  },
});

beforeEach(() => {
  Object.assign(nativeImaging, createImagingState());
});
