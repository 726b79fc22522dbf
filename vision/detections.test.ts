import fc from 'fast-check';
import {
  BAND_BOX,
  createModelOutputs,
  encodeDetection,
} from '../dev/recording/syntheticBand';
import {CELL_COUNT, decodeDetections} from './detections';

const BOX = [300, 70, 340, 100];

function decodeBoxes(entries, cropBox = BAND_BOX) {
  const outputs = createModelOutputs();
  for (const [box, classScores] of entries) {
    encodeDetection(outputs, box, classScores);
  }
  return decodeDetections(outputs, cropBox);
}

function decodeCell(cellIndex) {
  const outputs = createModelOutputs();
  outputs.scores[cellIndex * 5] = 0.5;
  outputs.distances.set([1, 2, 3, 4], cellIndex * 4);
  return decodeDetections(outputs, BAND_BOX)[0].box;
}

const roundBox = box => box.map(Math.round);

it('merges the cells of one vehicle into one detection', () => {
  expect(decodeBoxes([[BOX]]).map(({box}) => roundBox(box))).toEqual([BOX]);
});

it('keeps two vehicles that overlap by under half', () => {
  expect(decodeBoxes([[BOX], [[328, 70, 368, 100]]])).toHaveLength(2);
});

it('averages agreeing boxes by squared score', () => {
  const [{box}] = decodeBoxes([
    [
      [100, 40, 300, 140],
      [0.8, 0, 0, 0, 0],
    ],
    [
      [125, 40, 325, 140],
      [0.4, 0, 0, 0, 0],
    ],
  ]);
  expect(box[0]).toBeCloseTo(105);
});

it.each([
  [8, 81, [11, 10, 15, 16]],
  [16, 1920, [7, 6, 11, 12]],
  [32, CELL_COUNT - 1, [623, 174, 627, 180]],
])('measures from the centre of a stride-%i cell', (_, cellIndex, expected) => {
  expect(decodeCell(cellIndex)).toEqual(expected);
});

it('maps boxes from the band to the frame', () => {
  const [{box}] = decodeBoxes([[BOX]], [100, 200, 1380, 584]);
  expect(roundBox(box)).toEqual([700, 340, 780, 400]);
});

it('clips boxes to the crop', () => {
  const [{box}] = decodeBoxes([[[-20, 100, 100, 230]]]);
  expect(roundBox(box)).toEqual([0, 100, 100, 192]);
});

it('drops a vehicle that scores under 0.35', () => {
  expect(decodeBoxes([[BOX, [0.34, 0, 0, 0, 0]]])).toEqual([]);
});

it('keeps a truck whose score is split between classes', () => {
  const [{score}] = decodeBoxes([[BOX, [0, 0, 0.25, 0.25, 0.25]]]);
  expect(score).toBeCloseTo(0.433);
});

it.each([
  ['car', [0.6, 0.2, 0, 0, 0.3]],
  ['motorcycle', [0.3, 0.6, 0, 0, 0]],
  ['truck', [0.2, 0, 0, 0.6, 0]],
])('labels a %s', (expectedLabel, classScores) => {
  expect(decodeBoxes([[BOX, classScores]])[0].label).toBe(expectedLabel);
});

it('returns only finite, non-empty boxes inside the crop for any outputs', () => {
  const anyValue = fc.oneof(fc.float(), fc.integer({min: -50, max: 50}));
  const anyCell = fc.tuple(
    fc.nat(CELL_COUNT - 1),
    fc.array(anyValue, {minLength: 5, maxLength: 5}),
    fc.array(anyValue, {minLength: 4, maxLength: 4}),
  );
  fc.assert(
    fc.property(fc.array(anyCell, {maxLength: 50}), cells => {
      const outputs = createModelOutputs();
      for (const [cellIndex, scores, distances] of cells) {
        outputs.scores.set(scores, cellIndex * 5);
        outputs.distances.set(distances, cellIndex * 4);
      }
      return decodeDetections(outputs, BAND_BOX).every(
        ({box: [left, top, right, bottom], score}) =>
          left >= 0 &&
          top >= 0 &&
          right > left &&
          bottom > top &&
          right < 640.001 &&
          bottom < 192.001 &&
          score <= 1,
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
