import {getBoxHeight, getBoxWidth, transformBox} from './box';
import {MIN_CONTRAST, samplePatch, type Patch} from './patch';
import type {Band, Box} from './types';

/** Of the region's size. For a car 45 m away, it covers 12 degrees a second at 10 Hz. */
const SEARCH_RADIUS_RATIO = 0.5;
/** In samples. It leaves the result within one sample, from where alignment converges. */
const SHIFT_STEP = 2;
const SAMPLE_STEP = 3;

/** A sparse grid of a template's samples. */
interface SparseTemplate {
  /** In the search area's values, from the template's first sample. */
  offsets: number[];
  /** With zero mean. */
  values: number[];
}

function createSparseTemplate(
  {size, values}: Patch,
  areaSize: number,
): SparseTemplate {
  'worklet';
  const offsets: number[] = [];
  const samples: number[] = [];
  for (let row = 1; row < size; row += SAMPLE_STEP) {
    for (let column = 1; column < size; column += SAMPLE_STEP) {
      offsets.push(row * areaSize + column);
      samples.push(values[row * size + column]);
    }
  }
  const mean = samples.reduce((sum, value) => sum + value) / samples.length;
  return {offsets, values: samples.map(value => value - mean)};
}

/** Returns a constant multiple of template's correlation with areaValues from startIndex. */
function correlateAt(
  {offsets, values}: SparseTemplate,
  areaValues: Float64Array,
  startIndex: number,
): number {
  'worklet';
  const count = offsets.length;
  let productSum = 0;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < count; index++) {
    const value = areaValues[startIndex + offsets[index]];
    productSum += value * values[index];
    sum += value;
    squareSum += value * value;
  }
  const contrast = Math.sqrt(count * squareSum - sum * sum) / count;
  return contrast >= MIN_CONTRAST ? productSum / contrast : 0;
}

/** Returns region, shifted to where it matches template best. */
export function searchPatch(template: Patch, band: Band, region: Box): Box {
  'worklet';
  const {size} = template;
  const radius = Math.round(SEARCH_RADIUS_RATIO * size);
  const areaSize = size + 2 * radius;
  const areaRegion = transformBox(region, areaSize / size, 0, 0);
  const area = samplePatch(band, areaRegion, areaSize);
  const sparseTemplate = createSparseTemplate(template, areaSize);
  let best = {correlation: 0, left: radius, top: radius};
  for (let top = 0; area !== null && top <= 2 * radius; top += SHIFT_STEP) {
    for (let left = 0; left <= 2 * radius; left += SHIFT_STEP) {
      const correlation = correlateAt(
        sparseTemplate,
        area.values,
        top * areaSize + left,
      );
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
