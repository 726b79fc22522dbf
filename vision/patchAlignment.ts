import {computeAlignmentStep} from './alignmentStep';
import {BAND_WIDTH_PX} from './band';
import {getBoxHeight, getBoxWidth, transformBox} from './box';
import {samplePatch, type Patch} from './patch';
import type {Band, Box} from './types';

/** In samples, at the patch's edge. */
const MAX_STEP = 2;
/** Neighbouring residuals are correlated, so the fit understates its error by about this factor. */
const SIGMA_FACTOR = 5;
/** Stopping at a tolerance leaves this much, however small the residual. */
const MIN_SCALE_SIGMA = 0.002;

/** Iteration stops at whichever comes first. */
export interface StopCriteria {
  /** The length of a step, in samples. */
  tolerance: number;
  maxIterationCount: number;
}

export interface PatchMatch {
  /** Where the template is in the band's frame. */
  region: Box;
  correlation: number;
  /** The standard deviation of the log scale. */
  scaleSigma: number;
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
  const sigma = (SIGMA_FACTOR * fitSigma) / Math.sqrt(sampleSpacingPx);
  return Math.max(sigma, MIN_SCALE_SIGMA);
}

/**
 * Refines initialRegion, which must be within about two samples, by
 * Gauss-Newton on shift and scale (Stein, Mano and Shashua, 2003). Returns
 * null when the band has nothing there to align with.
 */
export function alignPatch(
  template: Patch,
  band: Band,
  initialRegion: Box,
  {tolerance, maxIterationCount}: StopCriteria,
): PatchMatch | null {
  'worklet';
  const {size} = template;
  let region = initialRegion;
  for (let iteration = 1; ; iteration++) {
    const patch = samplePatch(band, region, size);
    if (patch === null) {
      return null;
    }
    const {shiftX, shiftY, logScale, fitSigma, correlation} =
      computeAlignmentStep(template, patch);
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
    if (stepLength < tolerance || iteration === maxIterationCount) {
      const scaleSigma = correctSigma(fitSigma, band, region, size);
      return {region, correlation, scaleSigma};
    }
  }
}
