import type {Estimate} from './math';

/** A residual beyond this many standard deviations is down-weighted. */
const OUTLIER_SIGMA_COUNT = 2;

/** A constant-velocity Kalman filter along one axis. */
export interface VelocityFilter {
  positionM: number;
  velocityMps: number;
  positionVariance: number;
  velocityVariance: number;
  covariance: number;
}

export function createVelocityFilter(
  position: Estimate,
  velocity: Estimate,
): VelocityFilter {
  return {
    positionM: position.value,
    velocityMps: velocity.value,
    positionVariance: position.variance,
    velocityVariance: velocity.variance,
    covariance: 0,
  };
}

/** accelerationDensity is the velocity variance gained per second, in m²/s³. */
export function predictFilter(
  filter: VelocityFilter,
  elapsedS: number,
  accelerationDensity: number,
): void {
  const addedVariance = accelerationDensity * elapsedS;
  filter.positionM += filter.velocityMps * elapsedS;
  filter.positionVariance +=
    2 * filter.covariance * elapsedS +
    (filter.velocityVariance + addedVariance / 3) * elapsedS ** 2;
  filter.covariance += (filter.velocityVariance + addedVariance / 2) * elapsedS;
  filter.velocityVariance += addedVariance;
}

/** Returns the residual's variance, enlarged so that an outlier has bounded influence. */
function computeRobustVariance(residual: number, variance: number): number {
  return Math.max(variance, (residual / OUTLIER_SIGMA_COUNT) ** 2);
}

function applyResidual(
  filter: VelocityFilter,
  residual: Estimate,
  positionCovariance: number,
  velocityCovariance: number,
): void {
  const variance = computeRobustVariance(residual.value, residual.variance);
  filter.positionM += (positionCovariance / variance) * residual.value;
  filter.velocityMps += (velocityCovariance / variance) * residual.value;
  filter.positionVariance -= positionCovariance ** 2 / variance;
  filter.velocityVariance -= velocityCovariance ** 2 / variance;
  filter.covariance -= (positionCovariance * velocityCovariance) / variance;
}

export function correctPosition(
  filter: VelocityFilter,
  position: Estimate,
): void {
  const residual = {
    value: position.value - filter.positionM,
    variance: position.variance + filter.positionVariance,
  };
  applyResidual(filter, residual, filter.positionVariance, filter.covariance);
}

export function correctVelocity(
  filter: VelocityFilter,
  velocity: Estimate,
): void {
  const residual = {
    value: velocity.value - filter.velocityMps,
    variance: velocity.variance + filter.velocityVariance,
  };
  applyResidual(filter, residual, filter.covariance, filter.velocityVariance);
}
