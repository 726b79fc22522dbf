import {fireEvent} from '@testing-library/react-native';
import {advanceTime, getVisibleScreen, press} from './app';

const LEVEL_STEP_DURATION_MS = 3500;

export async function typeVehicleName(name: string) {
  fireEvent.changeText(getVisibleScreen().getByLabelText('Vehicle name'), name);
  await advanceTime();
}

/** Passes the parked steps and skips the learn step. Needs the scene `parkedLevel`. */
export async function completeCalibration() {
  await advanceTime(LEVEL_STEP_DURATION_MS);
  await press('Confirm');
  await press('Finish on my first drive');
}
