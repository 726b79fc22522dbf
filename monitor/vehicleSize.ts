import type {VehicleLabel} from '../vision/types';
import {isWidthClipped} from './cameraGeometry';
import type {LevelBox} from './cameraGeometry';
import {clamp, fuseEstimates} from './math';
import type {Estimate} from './math';

// A "nominal" length is the one that holds if the vehicle is a typical car.
// The true length is the nominal one times the vehicle's scale.

interface SizePrior {
  widthM: number;
  heightM: number;
  /** Relative standard deviations. */
  widthSigma: number;
  heightSigma: number;
}

/** The outline from behind, as the detector boxes it. */
const CAR: SizePrior = {
  widthM: 1.72,
  heightM: 1.5,
  widthSigma: 0.07,
  heightSigma: 0.07,
};
const VAN: SizePrior = {
  widthM: 1.95,
  heightM: 1.9,
  widthSigma: 0.12,
  heightSigma: 0.18,
};
const TRUCK: SizePrior = {
  widthM: 2.45,
  heightM: 3.2,
  widthSigma: 0.12,
  heightSigma: 0.24,
};
const MOTORCYCLE: SizePrior = {
  widthM: 0.8,
  heightM: 1.6,
  widthSigma: 0.3,
  heightSigma: 0.2,
};
const CAR_LENGTH_M = 4.4;
/** The detector also calls vans and pickups trucks; a real one is at least this tall for its width. */
const MIN_TRUCK_ASPECT_RATIO = 1.1;

/** The noise of a box's width or height has a constant and a proportional part. */
const SIZE_NOISE_RAD = 0.0013;
const SIZE_NOISE_RATIO = 0.02;
/** The relative error of the visible side's width, from the unknown length and heading. */
const SIDE_WIDTH_SIGMA = 0.5;
/** A clipped dimension gives only a bound, so it has almost no weight. */
const CLIPPED_VARIANCE = 1;

/** A shape that is unusual for its class makes the size less certain, by this share of the difference. */
const SHAPE_SIGMA_RATIO = 0.5;

export const INITIAL_SHAPE: Estimate = {value: 0, variance: 0.3 ** 2};

/** The natural logarithm of the nominal range in metres, from each dimension of a box. */
export interface SizeMeasurement {
  fromWidth: Estimate;
  fromHeight: Estimate;
}

function computeSizeVariance(size: number): number {
  return (SIZE_NOISE_RAD / size) ** 2 + SIZE_NOISE_RATIO ** 2;
}

/** Off axis, a box includes the vehicle's side, which is removed from its width. */
export function measureSize(box: LevelBox): SizeMeasurement {
  const boxWidth = box.right - box.left;
  const innerEdge = clamp(0, box.left, box.right);
  const sideM = Math.abs(innerEdge) * CAR_LENGTH_M;
  const widthRangeM = (CAR.widthM + sideM) / boxWidth;
  const sideVariance = ((SIDE_WIDTH_SIGMA * sideM) / CAR.widthM) ** 2;
  return {
    fromWidth: {
      value: Math.log(widthRangeM),
      variance: isWidthClipped(box)
        ? CLIPPED_VARIANCE
        : computeSizeVariance(boxWidth) + sideVariance,
    },
    fromHeight: {
      value: Math.log(CAR.heightM / box.height),
      variance: box.isHeightClipped
        ? CLIPPED_VARIANCE
        : computeSizeVariance(box.height),
    },
  };
}

/** Returns the nominal position of the vehicle's centre line, positive to the right. */
export function measureLateralPosition(box: LevelBox, rangeM: number): number {
  // The edge that is nearer to the camera's axis is the vehicle's front corner.
  const leftM = box.left * (box.left > 0 ? rangeM + CAR_LENGTH_M : rangeM);
  const rightM = box.right * (box.right < 0 ? rangeM + CAR_LENGTH_M : rangeM);
  if (box.isLeftClipped === box.isRightClipped) {
    return (leftM + rightM) / 2;
  }
  return box.isLeftClipped
    ? Math.min(rightM - CAR.widthM / 2, (leftM + rightM) / 2)
    : Math.max(leftM + CAR.widthM / 2, (leftM + rightM) / 2);
}

/** A shape is the logarithm of a vehicle's height-to-width ratio over a typical car's. */
export function measureShape({
  fromWidth,
  fromHeight,
}: SizeMeasurement): Estimate {
  return {
    value: fromWidth.value - fromHeight.value,
    variance: fromWidth.variance + fromHeight.variance,
  };
}

/** Knowing the shape keeps the range continuous when one dimension becomes clipped. */
export function computeNominalRange(
  {fromWidth, fromHeight}: SizeMeasurement,
  shape: number,
): Estimate {
  const logRange = fuseEstimates(
    {value: fromWidth.value - shape / 2, variance: fromWidth.variance},
    {value: fromHeight.value + shape / 2, variance: fromHeight.variance},
  );
  const rangeM = Math.exp(logRange.value);
  return {value: rangeM, variance: logRange.variance * rangeM ** 2};
}

function selectSizePrior(label: VehicleLabel, shape: number): SizePrior {
  if (label !== 'truck') {
    return label === 'car' ? CAR : MOTORCYCLE;
  }
  const aspectRatio = (Math.exp(shape) * CAR.heightM) / CAR.widthM;
  return aspectRatio >= MIN_TRUCK_ASPECT_RATIO ? TRUCK : VAN;
}

/** Returns the logarithm of the vehicle's scale that its label and shape suggest. */
export function computeScalePrior(
  label: VehicleLabel,
  shape: number,
): Estimate {
  const prior = selectSizePrior(label, shape);
  const {value, variance} = fuseEstimates(
    {
      value: Math.log(prior.widthM / CAR.widthM) + shape / 2,
      variance: prior.widthSigma ** 2,
    },
    {
      value: Math.log(prior.heightM / CAR.heightM) - shape / 2,
      variance: prior.heightSigma ** 2,
    },
  );
  const typicalShape = Math.log(
    prior.heightM / CAR.heightM / (prior.widthM / CAR.widthM),
  );
  const shapeVariance = (SHAPE_SIGMA_RATIO * (shape - typicalShape)) ** 2;
  return {value, variance: variance + shapeVariance};
}
