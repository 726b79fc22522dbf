import {act} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {
  createDrive,
  createPremiumEntitlement,
  createVehicle,
} from '../dev/seeds';
import {
  advanceTime,
  getVisibleScreen,
  launchApp,
  press,
  pressBack,
} from './support/app';
import {expectText, getControl, readStoredSlice} from './support/screenQueries';
import {completeCalibration, typeVehicleName} from './support/setup';

const TWO_VEHICLES = {
  entitlement: createPremiumEntitlement(),
  vehicles: [
    createVehicle(),
    createVehicle({id: 'van', name: 'Van', isActive: false}),
  ],
  drives: [
    createDrive({id: 'drive-1'}),
    createDrive({id: 'drive-2'}),
    createDrive({id: 'drive-3', vehicleId: 'van'}),
  ],
};

async function openVehicles(seed = {}) {
  const services = await launchApp({
    seed: createDriverSeed(seed),
    scene: 'parkedLevel',
  });
  await press('Settings');
  await press(/^Vehicles/);
  return services;
}

async function openLapsedVehicles() {
  const {billing} = await openVehicles(TWO_VEHICLES);
  act(() => billing.expire());
  await advanceTime();
}

describe('adding', () => {
  it('acceptance 11: a second vehicle opens Premium on the free tier, and saves after a purchase', async () => {
    const services = await openVehicles();
    await press(/^Add vehicle/);
    expectText('Gapline Premium');

    await press(/^Buy/);
    await press('Set up vehicle');
    await typeVehicleName('Van');
    await press('Continue');
    await completeCalibration();
    expect(readStoredSlice(services, 'vehicles')).toMatchObject([
      {name: 'Blue Golf', isActive: false},
      {name: 'Van', isActive: true},
    ]);
  });

  it('returns to the list when setup is closed after the purchase', async () => {
    await openVehicles();
    await press(/^Add vehicle/);
    await press(/^Buy/);
    await press('Set up vehicle');
    await press('Close');
    expect(getControl('Add vehicle')).toBeOnTheScreen();
  });

  it('needs no Premium for the first vehicle', async () => {
    await openVehicles({vehicles: []});
    await press('Add vehicle');
    expectText('Set up your vehicle');
  });
});

it('switches the active vehicle', async () => {
  await openVehicles(TWO_VEHICLES);
  await press(/^Van/, 'radio');
  await pressBack();
  expect(getControl('Vehicles, Van')).toBeOnTheScreen();
});

it('lists an edited name and side', async () => {
  await openVehicles();
  await press('Edit: Blue Golf');
  await typeVehicleName('Red Golf');
  await press('Right-hand drive', 'radio');
  await press('Save');
  expect(getControl(/^Red Golf, Right-hand drive/, 'radio')).toBeOnTheScreen();
});

it('opens calibration from Recalibrate', async () => {
  await openVehicles();
  await press('Recalibrate: Blue Golf');
  expectText('Level the phone');
});

describe('deleting', () => {
  it('gives the number of that vehicle’s drives', async () => {
    await openVehicles(TWO_VEHICLES);
    await press('Delete: Blue Golf');
    expectText(/^Its 2 drives will be deleted too/);
  });

  it('keeps the vehicle when cancelled', async () => {
    await openVehicles();
    await press('Delete: Blue Golf');
    await press('Cancel');
    expect(getControl(/^Blue Golf/, 'radio')).toBeOnTheScreen();
  });

  it('removes the vehicle’s drives', async () => {
    await openVehicles(TWO_VEHICLES);
    await press('Delete: Blue Golf');
    await press('Delete vehicle');
    await pressBack();
    await pressBack();
    expect(getControl('History, 1 drive')).toBeOnTheScreen();
  });

  it('activates another vehicle in place of the active one', async () => {
    await openVehicles(TWO_VEHICLES);
    await press('Delete: Blue Golf');
    await press('Delete vehicle');
    expect(getControl(/^Van/, 'radio')).toBeChecked();
  });

  it('shows the empty state after the last vehicle', async () => {
    await openVehicles();
    await press('Delete: Blue Golf');
    await press('Delete vehicle');
    expectText('No vehicles yet');
  });
});

describe('after a lapse', () => {
  it('offers only Delete for an extra vehicle', async () => {
    await openLapsedVehicles();
    expect(getVisibleScreen().getAllByRole('button', {name: /: Van$/})).toEqual(
      [getControl('Delete: Van')],
    );
  });

  it('opens Premium instead of activating an extra vehicle', async () => {
    await openLapsedVehicles();
    await press(/^Van, Read-only/, 'radio');
    expectText('Gapline Premium');
  });

  it('keeps the active vehicle editable', async () => {
    await openLapsedVehicles();
    await press('Edit: Blue Golf');
    expectText('Edit vehicle');
  });
});
