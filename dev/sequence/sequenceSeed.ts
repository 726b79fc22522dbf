import {LEARNING_DURATION_S} from '../../monitor/heightLearner';
import {normalizeThreshold} from '../../store/settings';
import {MAX_VEHICLE_NAME_LENGTH} from '../../store/vehicles';
import {createDriverSeed} from '../sampleSeed';
import {createVehicle} from '../seeds';
import type {Seed} from '../seeds';
import type {Sequence} from './readSequence';

/** A driver whose vehicle has the sequence's calibration, fully learned. */
export function createSequenceSeed({name, recording}: Sequence): Seed {
  const {cameraHeightM, pitchDeg, rollDeg, hoodLineY, laneCenterX} =
    recording.calibration;
  const vehicle = createVehicle({
    name: name.slice(0, MAX_VEHICLE_NAME_LENGTH),
    cameraHeightM,
    pitchDeg,
    rollDeg,
    hoodLineY,
    laneCenterX,
    learnedDurationS: LEARNING_DURATION_S,
  });
  return createDriverSeed({
    vehicles: [vehicle],
    settings: {thresholdS: normalizeThreshold(recording.thresholdS)},
  });
}
