import {BAND_BOX, createBand, paintBox} from '../dev/recording/syntheticBand';
import {ROAD_TOP_ROW} from './band';
import {createVisionState} from './frameAnalysis';
import {hasGlare, hasRain, isDark} from './imageConditions';
import {computeImageStatistics} from './imageStatistics';

const SKY_BOX = [0, 0, 640, ROAD_TOP_ROW];

function createScene(roadLuma, box, getLuma) {
  const pixels = createBand(roadLuma);
  paintBox(pixels, box, getLuma);
  return pixels;
}

const measureBand = (pixels, rainState = createVisionState().rain) =>
  computeImageStatistics(pixels, rainState);

const getDropLuma = (x, y) => (x % 13 < 2 && y % 11 < 2 ? 0.8 : 0.4);

describe('darkness', () => {
  it.each([
    [0.11, true],
    [0.13, false],
  ])('at a luma of %d is %s', (luma, expected) => {
    expect(isDark(measureBand(createBand(luma)))).toBe(expected);
  });

  it('is judged on the road, under a bright sky too', () => {
    expect(isDark(measureBand(createScene(0.05, SKY_BOX, () => 1)))).toBe(true);
  });

  it('weights the channels as luma does', () => {
    const red = createBand().map((_, index) => (index % 3 === 0 ? 1 : 0));
    expect(measureBand(red).meanLuma).toBeCloseTo(0.299);
  });
});

describe('glare', () => {
  it.each([
    [10, true],
    [5, false],
  ])('with %i percent of the road saturated is %s', (percent, expected) => {
    const pixels = createScene(0.5, [0, 0, 6.4 * percent, 192], () => 1);
    expect(hasGlare(measureBand(pixels))).toBe(expected);
  });

  it('is not raised by a white sky', () => {
    const pixels = createScene(0.5, SKY_BOX, () => 1);
    expect(hasGlare(measureBand(pixels))).toBe(false);
  });
});

describe('rain', () => {
  it('is raised by small highlights all over the view', () => {
    const pixels = createScene(0.4, BAND_BOX, getDropLuma);
    expect(hasRain(measureBand(pixels))).toBe(true);
  });

  it('is not raised by highlights on one object', () => {
    const pixels = createScene(0.4, [240, 0, 400, 192], getDropLuma);
    expect(hasRain(measureBand(pixels))).toBe(false);
  });

  it.each([
    ['vertical', x => (x % 13 < 2 ? 0.8 : 0.4)],
    ['horizontal', (_, y) => (y % 11 < 2 ? 0.8 : 0.4)],
    ['diagonal', (x, y) => ((x + y) % 13 < 2 ? 0.8 : 0.4)],
  ])('is not scored for %s lines', (_, getLuma) => {
    expect(measureBand(createScene(0.4, BAND_BOX, getLuma)).rainScore).toBe(0);
  });

  it('clears within four frames of a wipe', () => {
    const {rain} = createVisionState();
    measureBand(createScene(0.4, BAND_BOX, getDropLuma), rain);
    const scores = [1, 2, 3, 4].map(
      () => measureBand(createBand(), rain).rainScore,
    );
    expect(scores).toEqual([0.75, 0.5, 0.25, 0]);
  });
});
