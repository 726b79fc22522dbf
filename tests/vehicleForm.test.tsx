import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {advanceTime, getVisibleScreen, launchApp, press} from './support/app';
import {expectText, getControl, readStoredSlice} from './support/screenQueries';
import {completeCalibration, typeVehicleName} from './support/setup';

async function openForm(options = {}) {
  const services = await launchApp({
    seed: createDriverSeed({vehicles: []}),
    scene: 'parkedLevel',
    ...options,
  });
  await press(/^Set up your vehicle/);
  return services;
}

function expectNameField(expectedName) {
  expect(getVisibleScreen().getByLabelText('Vehicle name')).toHaveDisplayValue(
    expectedName,
  );
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('saves the trimmed name and the chosen side after calibration', async () => {
  const services = await openForm();
  await typeVehicleName('  青いプリウス ');
  await press('Left-hand drive', 'radio');
  await press('Continue');
  await completeCalibration();
  expect(readStoredSlice(services, 'vehicles')).toMatchObject([
    {name: '青いプリウス', driveSide: 'left'},
  ]);
});

it('preselects the usual side of the device’s region', async () => {
  await openForm({device: {localeTag: 'en-AU'}});
  expect(getControl('Right-hand drive', 'radio')).toBeChecked();
});

it('asks for a name instead of continuing without one', async () => {
  await openForm();
  await typeVehicleName('   ');
  await press('Continue');
  expectText('Enter a name for this vehicle.');
});

it('shows the length error while typing', async () => {
  await openForm();
  await typeVehicleName('a'.repeat(31));
  expectText('Use 30 characters or fewer.');
});

it('asks for a blocked camera before calibration', async () => {
  await openForm({permissions: {camera: 'blocked'}});
  await typeVehicleName('Van');
  await press('Continue');
  expectText('Camera needed');
});

it('keeps the name when calibration is closed', async () => {
  await openForm();
  await typeVehicleName('Van');
  await press('Continue');
  await press('Close');
  expectNameField('Van');
});

it('closes an untouched form without a question', async () => {
  await openForm();
  await press('Close');
  expect(getControl('Start')).toBeOnTheScreen();
});

it('keeps the name when the discard question is cancelled', async () => {
  await openForm();
  await typeVehicleName('Van');
  await press('Close');
  await press('Cancel');
  expectNameField('Van');
});

it('closes once the changes are discarded', async () => {
  await openForm();
  await typeVehicleName('Van');
  await press('Close');
  await press('Discard');
  expect(getControl('Start')).toBeOnTheScreen();
});

it('asks before Android’s Back discards a name', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openForm();
  await typeVehicleName('Van');
  const [, onBack] = addEventListener.mock.lastCall;
  act(() => {
    onBack();
  });
  await advanceTime();
  expectText('Discard your changes?');
});
