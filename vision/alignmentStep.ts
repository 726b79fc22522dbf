import {solveLinearSystem} from './linearSystem';
import type {Patch} from './patch';

/** Resampling alone leaves this much. Below it, the weights would discount the edges that show the motion. */
const MIN_RESIDUAL_VARIANCE = 0.06;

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

function addPatches(first: Patch, second: Patch): PatchSum {
  'worklet';
  const firstValues = first.values;
  const secondValues = second.values;
  const sampleCount = firstValues.length;
  const sums = new Float64Array(sampleCount);
  let productSum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const a = firstValues[index];
    const b = secondValues[index];
    sums[index] = a + b;
    productSum += a * b;
  }
  return {sums, correlation: productSum / sampleCount};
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
  const {size, values} = template;
  const {sums, correlation} = addPatches(template, patch);
  const center = (size - 1) / 2;
  // The mean squared difference of two standardised patches.
  const variance = Math.max(2 * (1 - correlation), MIN_RESIDUAL_VARIANCE);
  // The normal equations' sums, named by their two factors; r is the residual.
  let [bb, bx, by, bs, br, xx, xy, xs] = [0, 0, 0, 0, 0, 0, 0, 0];
  let [xr, yy, ys, yr, ss, sr, rr] = [0, 0, 0, 0, 0, 0, 0];
  for (let row = 1; row < size - 1; row++) {
    const rowFromCenter = row - center;
    let left = sums[row * size];
    let middle = sums[row * size + 1];
    for (let column = 1; column < size - 1; column++) {
      const index = row * size + column;
      const right = sums[index + 1];
      const above = sums[index - size];
      const below = sums[index + size];
      const b = left + right + above + below - 4 * middle;
      const x = (right - left) / 4;
      const y = (below - above) / 4;
      const s = x * (column - center) + y * rowFromCenter;
      const r = 2 * values[index] - middle;
      const squaredResidual = r * r;
      const weight = variance / (variance + squaredResidual);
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
      rr += weight * squaredResidual;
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
  const fitSigma = Math.sqrt(rr * solution.lastInverseDiagonal) / (size - 2);
  return {shiftX, shiftY, logScale, fitSigma, correlation};
}
