import {BAND_VALUE_COUNT, BAND_WIDTH_PX} from '../../vision/band';
import {
  CELL_COUNT,
  CLASS_COUNT,
  EDGE_COUNT,
  STRIDES,
} from '../../vision/detections';
import {shareByReference} from './workletRuntime';

// Metro turns the model file into an entry of the asset registry.
jest.mock('../../assets/models/vehicle-detector.tflite', () =>
  require('@react-native/assets-registry/registry').registerAsset({
    name: 'vehicle-detector',
    type: 'tflite',
    hash: 'e45e3862',
    scales: [1],
    httpServerLocation: '/assets/assets/models',
  }),
);

function createModelState() {
  return {
    inputShape: [1, 192, 640, 3],
    /** `cpu` names the interpreter without a delegate. */
    failingOnLoad: [] as string[],
    failingOnRun: [] as string[],
    /** The delegate of each inference. */
    runs: [] as string[],
    lastInput: null as Float32Array | null,
    /** A car that every inference finds, in pixels of the 1280 x 720 frame. */
    carBox: null as readonly number[] | null,
  };
}

export const nativeModel = createModelState();

/** The picture's green value gives the band's first row in the 640 x 360 resized frame. */
function findCarInBand(input: Float32Array) {
  const topRow = Math.round(input[1] * 360);
  return nativeModel.carBox?.map(
    (edgePx, index) => edgePx / 2 - (index % 2) * topRow,
  );
}

function encodeOutputs(box: number[] | undefined) {
  const scores = new Float32Array(CELL_COUNT * CLASS_COUNT);
  const distances = new Float32Array(CELL_COUNT * EDGE_COUNT);
  if (box) {
    const [left, top, right, bottom] = box;
    const [stride] = STRIDES;
    const column = Math.floor((left + right) / 2 / stride);
    const row = Math.floor((top + bottom) / 2 / stride);
    const cellIndex = (row * BAND_WIDTH_PX) / stride + column;
    const [x, y] = [(column + 0.5) * stride, (row + 0.5) * stride];
    scores[cellIndex * CLASS_COUNT] = 0.8;
    distances.set(
      [x - left, y - top, right - x, bottom - y],
      cellIndex * EDGE_COUNT,
    );
  }
  return [scores.buffer, distances.buffer];
}

export const nativeTflite = {
  loadAsset: jest.fn(async (_url: string) => new ArrayBuffer(8)),
  createModel: jest.fn((_modelData, delegates: string[]) => {
    const delegate = delegates[0] ?? 'cpu';
    if (nativeModel.failingOnLoad.includes(delegate)) {
      throw new Error('Failed to create TFLite interpreter!');
    }
    return shareByReference({
      delegates,
      inputs: [{dataType: 'float32', shape: nativeModel.inputShape}],
      runSync([input]: ArrayBuffer[]) {
        if (nativeModel.failingOnRun.includes(delegate)) {
          throw new Error('TFLite: Failed to run TFLite Model! Status: error');
        }
        // The library ignores an input of another size.
        if (input.byteLength === BAND_VALUE_COUNT * 4) {
          nativeModel.lastInput = new Float32Array(input);
        }
        nativeModel.runs.push(delegate);
        return encodeOutputs(findCarInBand(nativeModel.lastInput));
      },
    });
  }),
};

beforeEach(() => {
  Object.assign(nativeModel, createModelState());
});
