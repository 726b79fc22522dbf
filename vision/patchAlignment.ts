import {BAND_WIDTH_PX} from './band';
import {getBoxHeight, getBoxWidth, transformBox} from './box';
import {solveLinearSystem} from './linearSystem';
import {samplePatch, type Patch} from './patch';
import type {Band, Box} from './types';

const MAX_ITERATION_COUNT = 4;
/** In samples, at the patch's edge. */
const MAX_STEP = 2;
/** Neighbouring residuals are correlated, so the fit understates its error by about this factor. */
const SIGMA_FACTOR = 5;

export interface PatchMatch {
  /** Where the template is in the band's frame. */
  region: Box;
  correlation: number;
  /** The standard deviation of the log scale. */
  scaleSigma: number;
}

/** How the patch differs from the template. Shifts are in samples. */
interface Step {
  shiftX: number;
  shiftY: number;
  logScale: number;
  /** The standard deviation of logScale, if residuals were independent. */
  fitSigma: number;
}

function computeCorrelation(first: Patch, second: Patch): number {
  'worklet';
  const a = first.values;
  const b = second.values;
  const sampleCount = a.length;
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    sum += a[index] * b[index];
  }
  return sum / sampleCount;
}

/**
 * One weighted least-squares step on blur (b), shift (x, y) and scale (s).
 * Without the blur term, a wet windscreen's softer edges read as growth.
 * Cauchy weights discount background, brake lights and shadows. Gradients
 * are those of the two patches' mean, which converges in fewer steps.
 */
function computeStep(template: Patch, patch: Patch, correlation: number): Step {
  'worklet';
  const {size, values} = patch;
  const templateValues = template.values;
  const center = (size - 1) / 2;
  // The mean squared difference of two standardised patches.
  const variance = Math.max(2 * (1 - correlation), Number.EPSILON);
  const sums = new Float64Array(values.length);
  for (let index = 0; index < size * size; index++) {
    sums[index] = values[index] + templateValues[index];
  }
  // The normal equations' sums, named by their two factors; r is the residual.
  let [bb, bx, by, bs, br, xx, xy, xs] = [0, 0, 0, 0, 0, 0, 0, 0];
  let [xr, yy, ys, yr, ss, sr, rr] = [0, 0, 0, 0, 0, 0, 0];
  for (let row = 1; row < size - 1; row++) {
    for (let column = 1; column < size - 1; column++) {
      const index = row * size + column;
      const left = sums[index - 1];
      const right = sums[index + 1];
      const above = sums[index - size];
      const below = sums[index + size];
      const b = left + right + above + below - 4 * sums[index];
      const x = (right - left) / 4;
      const y = (below - above) / 4;
      const s = x * (column - center) + y * (row - center);
      const r = templateValues[index] - values[index];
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
      rr += weight * r * r;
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
  return {shiftX, shiftY, logScale, fitSigma};
}

/** Returns the standard deviation of the log scale, given the fit's own estimate. */
function correctSigma(
  fitSigma: number,
  {cropBox}: Band,
  region: Box,
  size: number,
): number {
  'worklet';
  // Samples closer than a band pixel repeat each other's information.
  const sampleSpacingPx =
    (BAND_WIDTH_PX * getBoxWidth(region)) / getBoxWidth(cropBox) / size;
  return (SIGMA_FACTOR * fitSigma) / Math.sqrt(sampleSpacingPx);
}

/**
 * Refines initialRegion, which must be within about two samples, by
 * Gauss-Newton on shift and scale (Stein, Mano and Shashua, 2003), until a
 * step is under tolerance samples. Returns null when the band has nothing
 * there to align with.
 */
export function alignPatch(
  template: Patch,
  band: Band,
  initialRegion: Box,
  tolerance: number,
): PatchMatch | null {
  'worklet';
  const {size} = template;
  let region = initialRegion;
  for (let iteration = 1; ; iteration++) {
    const patch = samplePatch(band, region, size);
    if (patch === null) {
      return null;
    }
    const correlation = computeCorrelation(template, patch);
    const {shiftX, shiftY, logScale, fitSigma} = computeStep(
      template,
      patch,
      correlation,
    );
    const stepLength = Math.hypot(shiftX, shiftY, (logScale * size) / 2);
    if (!Number.isFinite(stepLength + fitSigma)) {
      return null;
    }
    const damping = Math.min(1, MAX_STEP / stepLength);
    region = transformBox(
      region,
      Math.exp(damping * logScale),
      (damping * shiftX * getBoxWidth(region)) / size,
      (damping * shiftY * getBoxHeight(region)) / size,
    );
    if (stepLength < tolerance || iteration === MAX_ITERATION_COUNT) {
      const scaleSigma = correctSigma(fitSigma, band, region, size);
      return {region, correlation, scaleSigma};
    }
  }
}
