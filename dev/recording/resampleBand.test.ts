import {computeSourceWidth, resampleBand} from './resampleBand';

/** Red is the column, green the row, and blue is constant. */
function createGradientImage(channelCount) {
  const [width, height] = [256, 128];
  const data = new Uint8Array(width * height * channelCount).fill(255);
  for (let index = 0; index < width * height; index++) {
    const color = [index % width, Math.floor(index / width), 51];
    data.set(color, index * channelCount);
  }
  return {data, width, height, channelCount};
}

function getPixel(pixels, column, row) {
  const offset = (row * 640 + column) * 3;
  return [...pixels.subarray(offset, offset + 3)].map(
    value => Math.round(value * 255 * 1000) / 1000,
  );
}

it.each([3, 4])('interpolates the crop of a %i-channel image', channelCount => {
  const image = createGradientImage(channelCount);
  const pixels = resampleBand(image, [40, 20, 200, 68]);
  expect(getPixel(pixels, 10, 6)).toEqual([42.125, 21.125, 51]);
});

it('repeats the edge where the crop leaves the image', () => {
  const pixels = resampleBand(createGradientImage(3), [0, 100, 256, 177]);
  expect(getPixel(pixels, 639, 191)).toEqual([255, 127, 51]);
});

it("uses the whole width of a phone's frame", () => {
  expect(computeSourceWidth({widthPx: 1280, focalLengthPx: 1000})).toBe(1280);
});

it('uses 67 degrees of a wider frame', () => {
  const widthPx = computeSourceWidth({widthPx: 1280, focalLengthPx: 500});
  expect(widthPx).toBeCloseTo(661.9, 1);
});
