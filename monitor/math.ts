export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns `start` at ratio 0 and `end` at ratio 1. */
export function interpolate(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

/** Returns the weight of a new value in a first-order low-pass filter. */
export function computeSmoothingWeight(
  elapsedS: number,
  timeConstantS: number,
): number {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}

/** A normally distributed quantity. */
export interface Estimate {
  value: number;
  variance: number;
}

/** Returns the inverse-variance weighted mean of two independent estimates. */
export function fuseEstimates(first: Estimate, second: Estimate): Estimate {
  const secondWeight = first.variance / (first.variance + second.variance);
  return {
    value: interpolate(first.value, second.value, secondWeight),
    variance: second.variance * secondWeight,
  };
}
