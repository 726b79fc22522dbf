import {computeContactVariance} from './groundContact';
import type {GroundContact} from './groundContact';
import {clamp, interpolate, toRadians} from './math';
import type {Calibration, LearningProgress} from './types';

export const DEFAULT_CAMERA_HEIGHT_M = 1.25;
export const LEARNING_DURATION_S = 30;
/** 20 km/h. */
export const MIN_LEARNING_SPEED_MPS = 20 / 3.6;

const MIN_CAMERA_HEIGHT_M = 0.7;
const MAX_CAMERA_HEIGHT_M = 3;
/** Relative standard deviations of the height, before and after learning. */
const UNLEARNED_HEIGHT_SIGMA = 0.25;
const LEARNED_HEIGHT_SIGMA = 0.06;
/** Vehicles at a single range cannot tell height from pitch, so the calibrated pitch then decides. */
const CALIBRATED_PITCH_SIGMA_RAD = toRadians(0.15);
/** Beyond this range a vehicle's bottom edge says little about the height. */
const MAX_CONTACT_RANGE_M = 60;
const CONTACT_TIMEOUT_S = 1;

export interface HeightLearner {
  /** pitchOffsetRad is the mount pitch that the contacts were levelled with, minus the calibrated one. */
  update(
    contacts: GroundContact[],
    pitchOffsetRad: number,
    speedMps: number | null,
    elapsedS: number,
  ): void;
  getProgress(): LearningProgress;
  /** Relative. */
  getHeightVariance(): number;
}

/**
 * A bottom edge lies height / range + pitch error below the horizon. With the range from the
 * vehicle's size, the height is the slope of a weighted least-squares line over 1 / range.
 */
export function createHeightLearner(calibration: Calibration): HeightLearner {
  const heightWeight =
    (UNLEARNED_HEIGHT_SIGMA * calibration.cameraHeightM) ** -2;
  // Weighted sums over x = 1 / range and y = depression. They start at the priors.
  const sums = {
    weight: CALIBRATED_PITCH_SIGMA_RAD ** -2,
    x: 0,
    y: 0,
    xx: heightWeight,
    xy: heightWeight * calibration.cameraHeightM,
  };
  let learnedDurationS = calibration.learnedDurationS;
  let contactAgeS = Infinity;
  let missingInput: LearningProgress['missingInput'] = 'speed';

  function addContact(contact: GroundContact, pitchOffsetRad: number): void {
    const x = 1 / contact.sizeRangeM;
    const y = contact.depression + pitchOffsetRad;
    const weight =
      1 / computeContactVariance(contact, calibration.cameraHeightM);
    sums.weight += weight;
    sums.x += weight * x;
    sums.y += weight * y;
    sums.xx += weight * x * x;
    sums.xy += weight * x * y;
  }

  function computeHeight(): number {
    if (learnedDurationS === calibration.learnedDurationS) {
      return calibration.cameraHeightM;
    }
    const slopeM =
      (sums.weight * sums.xy - sums.x * sums.y) /
      (sums.weight * sums.xx - sums.x ** 2);
    // A resumed estimate keeps the share of the time that it was learned from.
    return interpolate(
      clamp(slopeM, MIN_CAMERA_HEIGHT_M, MAX_CAMERA_HEIGHT_M),
      calibration.cameraHeightM,
      calibration.learnedDurationS / learnedDurationS,
    );
  }

  return {
    update(contacts, pitchOffsetRad, speedMps, elapsedS) {
      if (learnedDurationS >= LEARNING_DURATION_S) {
        return;
      }
      const usableContacts = contacts.filter(
        contact => contact.sizeRangeM <= MAX_CONTACT_RANGE_M,
      );
      contactAgeS = usableContacts.length > 0 ? 0 : contactAgeS + elapsedS;
      if (speedMps === null || speedMps <= MIN_LEARNING_SPEED_MPS) {
        missingInput = 'speed';
      } else if (contactAgeS > CONTACT_TIMEOUT_S) {
        missingInput = 'vehicles';
      } else {
        missingInput = null;
        usableContacts.forEach(contact => addContact(contact, pitchOffsetRad));
        learnedDurationS = Math.min(
          learnedDurationS + elapsedS,
          LEARNING_DURATION_S,
        );
      }
    },
    getProgress() {
      const isComplete = learnedDurationS >= LEARNING_DURATION_S;
      return {
        cameraHeightM: computeHeight(),
        learnedDurationS,
        isComplete,
        missingInput: isComplete ? null : missingInput,
      };
    },
    getHeightVariance: () =>
      (learnedDurationS >= LEARNING_DURATION_S
        ? LEARNED_HEIGHT_SIGMA
        : UNLEARNED_HEIGHT_SIGMA) ** 2,
  };
}
