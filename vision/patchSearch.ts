import {getBoxHeight, getBoxWidth, transformBox} from './box';
import {samplePatch, type Patch} from './patch';
import type {Band, Box} from './types';

/** Of the region's size. For a car 45 m away, it covers 12 degrees a second at 10 Hz. */
const SEARCH_RADIUS_RATIO = 0.5;
/** In samples. It leaves the result within one sample, from where alignment converges. */
const SHIFT_STEP = 2;
const SAMPLE_STEP = 3;

/** Returns the correlation of template with the part of area at (left, top), on a sparse grid. */
function correlateAt(
  template: Patch,
  area: Patch,
  left: number,
  top: number,
): number {
  'worklet';
  const {size, values} = template;
  const areaValues = area.values;
  const step = SAMPLE_STEP;
  let productSum = 0;
  let sum = 0;
  let squareSum = 0;
  let templateSum = 0;
  let count = 0;
  for (let row = 1; row < size; row += step) {
    const areaOffset = (top + row) * area.size + left;
    for (let column = 1; column < size; column += step) {
      const value = areaValues[areaOffset + column];
      const templateValue = values[row * size + column];
      productSum += value * templateValue;
      sum += value;
      squareSum += value * value;
      templateSum += templateValue;
      count++;
    }
  }
  return (
    (productSum - (sum * templateSum) / count) /
    Math.sqrt(count * squareSum - sum * sum)
  );
}

/** Returns region, shifted to where it matches template best. */
export function searchPatch(template: Patch, band: Band, region: Box): Box {
  'worklet';
  const {size} = template;
  const radius = Math.round(SEARCH_RADIUS_RATIO * size);
  const areaSize = size + 2 * radius;
  const areaRegion = transformBox(region, areaSize / size, 0, 0);
  const area = samplePatch(band, areaRegion, areaSize);
  let best = {correlation: 0, left: radius, top: radius};
  for (let top = 0; area !== null && top <= 2 * radius; top += SHIFT_STEP) {
    for (let left = 0; left <= 2 * radius; left += SHIFT_STEP) {
      const correlation = correlateAt(template, area, left, top);
      if (correlation > best.correlation) {
        best = {correlation, left, top};
      }
    }
  }
  return transformBox(
    region,
    1,
    ((best.left - radius) * getBoxWidth(region)) / size,
    ((best.top - radius) * getBoxHeight(region)) / size,
  );
}
