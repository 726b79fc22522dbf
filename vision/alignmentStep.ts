import {solveLinearSystem} from './linearSystem';
import type {Patch} from './patch';

/** Of the template's variance. Resampling alone leaves this much. Below it, the weights would discount the edges that show the motion. */
const MIN_RESIDUAL_VARIANCE = 0.06;
/** A central difference of two patches' sum is this multiple of their mean's gradient. */
const GRADIENT_SCALE = 4;

/** How a patch differs from the template. Shifts are in samples. */
export interface AlignmentStep {
  shiftX: number;
  shiftY: number;
  logScale: number;
  /** The standard deviation of logScale, if residuals were independent. */
  fitSigma: number;
  /** Of the two patches as given, before the step. */
  correlation: number;
}

interface PatchSum {
  sums: Float64Array;
  correlation: number;
}

/** Adds second to first after scaling it to first's contrast. */
function addPatches(first: Patch, second: Patch): PatchSum {
  'worklet';
  const firstValues = first.values;
  const secondValues = second.values;
  const sampleCount = firstValues.length;
  const sums = new Float64Array(sampleCount);
  const gain = first.contrast / second.contrast;
  let productSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const a = firstValues[index];
    const b = secondValues[index];
    sums[index] = a + gain * b;
    productSum += a * b;
  }
  const covariance = productSum / sampleCount - first.mean * second.mean;
  return {sums, correlation: covariance / (first.contrast * second.contrast)};
}

/**
 * One weighted least-squares step on blur (b), shift (x, y) and scale (s).
 * Without the blur term, a wet windscreen's softer edges read as a change of
 * size. Cauchy weights discount background, brake lights and shadows.
 * Gradients are those of the two patches' mean, which converges in fewer steps.
 */
export function computeAlignmentStep(
  template: Patch,
  patch: Patch,
): AlignmentStep {
  'worklet';
  const {size, values, mean, contrast} = template;
  const {sums, correlation} = addPatches(template, patch);
  const center = (size - 1) / 2;
  const meanDifference = mean - (patch.mean * contrast) / patch.contrast;
  // The mean squared difference of two patches with equal mean and contrast.
  const variance =
    contrast ** 2 * Math.max(2 * (1 - correlation), MIN_RESIDUAL_VARIANCE);
  // The normal equations' sums, named by their two factors; r is the residual.
  let [bb, bx, by, bs, br, xx, xy, xs] = [0, 0, 0, 0, 0, 0, 0, 0];
  let [xr, yy, ys, yr, ss, sr, weightSum] = [0, 0, 0, 0, 0, 0, 0];
  for (let row = 1; row < size - 1; row++) {
    const rowFromCenter = row - center;
    const rowStart = row * size;
    const rowEnd = rowStart + size - 1;
    const centerIndex = rowStart + center;
    let left = sums[rowStart];
    let middle = sums[rowStart + 1];
    for (let index = rowStart + 1; index < rowEnd; index++) {
      const right = sums[index + 1];
      const above = sums[index - size];
      const below = sums[index + size];
      const b = left + right + above + below - 4 * middle;
      const x = right - left;
      const y = below - above;
      const s = x * (index - centerIndex) + y * rowFromCenter;
      const r = 2 * values[index] - middle - meanDifference;
      const weight = variance / (variance + r * r);
      const wb = weight * b;
      const wx = weight * x;
      const wy = weight * y;
      const ws = weight * s;
      bb += wb * b;
      bx += wb * x;
      by += wb * y;
      bs += wb * s;
      br += wb * r;
      xx += wx * x;
      xy += wx * y;
      xs += wx * s;
      xr += wx * r;
      yy += wy * y;
      ys += wy * s;
      yr += wy * r;
      ss += ws * s;
      sr += ws * r;
      weightSum += weight;
      left = middle;
      middle = right;
    }
  }
  const solution = solveLinearSystem([
    [bb, bx, by, bs, br],
    [bx, xx, xy, xs, xr],
    [by, xy, yy, ys, yr],
    [bs, xs, ys, ss, sr],
  ]);
  const [, shiftX, shiftY, logScale] = solution.values;
  const meanWeight = weightSum / (size - 2) ** 2;
  // The mean of weight * r², which equals variance * (1 - weight).
  const residualVariance = variance * (1 - meanWeight);
  return {
    shiftX: GRADIENT_SCALE * shiftX,
    shiftY: GRADIENT_SCALE * shiftY,
    // Reweighting shortens this step by about the mean weight. Undoing that saves an iteration.
    logScale: (GRADIENT_SCALE * logScale) / meanWeight,
    fitSigma:
      GRADIENT_SCALE *
      Math.sqrt(residualVariance * solution.lastInverseDiagonal),
    correlation,
  };
}
