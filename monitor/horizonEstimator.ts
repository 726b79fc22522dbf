import type {GroundContact} from './groundPlane';
import {clamp, computeSmoothingWeight, fuseEstimates, toDegrees} from './math';
import type {Estimate} from './math';

const REMOUNT_SIGMA_DEG = 1;
const MOUNT_DRIFT_DEG2_PER_S = 0.001;
/** The horizon leaves the mount's pitch by this much, for about this long, where the road's grade changes. */
const ROAD_SIGMA_DEG = 0.3;
const ROAD_TIME_CONSTANT_S = 2;
const MAX_PITCH_DEG = 30;

export interface HorizonEstimator {
  update(
    contacts: GroundContact[],
    cameraHeightM: number,
    elapsedS: number,
  ): void;
  /** Takes the pitch change of a knock, which the vehicles then confirm or undo. */
  shiftMount(pitchChangeDeg: number): void;
  getMountPitch(): Estimate;
  getPitchDeg(): number;
}

export function createHorizonEstimator(
  calibratedPitchDeg: number,
): HorizonEstimator {
  let mount: Estimate = {
    value: calibratedPitchDeg,
    variance: REMOUNT_SIGMA_DEG ** 2,
  };
  let roadDeg = 0;

  return {
    update(contacts, cameraHeightM, elapsedS) {
      mount.variance = Math.min(
        mount.variance + MOUNT_DRIFT_DEG2_PER_S * elapsedS,
        REMOUNT_SIGMA_DEG ** 2,
      );
      if (contacts.length === 0) {
        return;
      }
      const error = contacts
        .map(contact => {
          const expectedDepression = cameraHeightM / contact.sizeRangeM;
          return {
            value: toDegrees(contact.depression - expectedDepression),
            variance:
              toDegrees(1) ** 2 *
              (contact.depressionVariance +
                contact.sizeRangeVariance * expectedDepression ** 2),
          };
        })
        .reduce(fuseEstimates);
      const offsetDeg = roadDeg + error.value;
      mount = fuseEstimates(mount, {
        value: clamp(mount.value + offsetDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG),
        variance:
          ((error.variance + ROAD_SIGMA_DEG ** 2) * ROAD_TIME_CONSTANT_S) /
          elapsedS,
      });
      roadDeg *= 1 - computeSmoothingWeight(elapsedS, ROAD_TIME_CONSTANT_S);
    },
    shiftMount(pitchChangeDeg) {
      mount = {
        value: clamp(
          mount.value + pitchChangeDeg,
          -MAX_PITCH_DEG,
          MAX_PITCH_DEG,
        ),
        variance: REMOUNT_SIGMA_DEG ** 2,
      };
    },
    getMountPitch: () => mount,
    getPitchDeg: () => mount.value + roadDeg,
  };
}
