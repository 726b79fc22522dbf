import {act, fireEvent} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {
  createDrive,
  createDriveHistory,
  createPremiumEntitlement,
  createVehicle,
} from '../dev/seeds';
import {
  advanceTime,
  getVisibleScreen,
  launchApp,
  NOW_MS,
  press,
  relaunchApp,
} from './support/app';

const HOUR_MS = 60 * 60_000;
const seed = createDriverSeed();
const lastDrive = createDrive({
  startedAt: new Date(NOW_MS - HOUR_MS).toISOString(),
});

const getButton = name => getVisibleScreen().getByRole('button', {name});
const getSoundSwitch = () =>
  getVisibleScreen().getByRole('switch', {name: 'Alert sound'});

describe('Start', () => {
  it('acceptance 2: with the camera denied shows the blocked state and creates no drive', async () => {
    const {storage} = await launchApp({seed, permissions: {camera: 'blocked'}});
    await press('Start');
    await advanceTime(20_000);
    expect(getButton('Open Settings')).toBeOnTheScreen();
    expect((await storage.getAllKeys()).join()).not.toMatch(
      /drives|checkpoint/,
    );
  });

  it('opens Drive', async () => {
    await launchApp({seed});
    await press('Start');
    expect(getButton('Stop')).toBeOnTheScreen();
  });

  it('prompts for both permissions when they are requestable', async () => {
    const {permissions} = await launchApp({
      seed,
      permissions: {camera: 'requestable', location: 'requestable'},
    });
    await press('Start');
    expect(permissions.status).toEqual({
      camera: 'granted',
      location: 'granted',
    });
  });

  it('shows the blocked state when the camera prompt is refused', async () => {
    const {permissions} = await launchApp({
      seed,
      permissions: {camera: 'requestable'},
    });
    permissions.promptAnswers.camera = 'blocked';
    await press('Start');
    expect(getButton('Open Settings')).toBeOnTheScreen();
  });

  it('opens Drive when the location prompt is refused', async () => {
    const {permissions} = await launchApp({
      seed,
      permissions: {location: 'requestable'},
    });
    permissions.promptAnswers.location = 'blocked';
    await press('Start');
    expect(getButton('Stop')).toBeOnTheScreen();
  });

  it('shows one prompt on a double press', async () => {
    const {permissions} = await launchApp({
      seed,
      permissions: {camera: 'requestable'},
    });
    const requestCamera = jest.spyOn(permissions, 'requestCamera');
    fireEvent.press(getButton('Start'));
    await press('Start');
    expect(requestCamera).toHaveBeenCalledTimes(1);
  });

  it('leads to setup when there is no vehicle', async () => {
    await launchApp({seed: createDriverSeed({vehicles: []})});
    await press('Start');
    expect(getVisibleScreen().getByLabelText('Vehicle name')).toBeOnTheScreen();
  });

  it('checks the camera before it leads to setup', async () => {
    await launchApp({
      seed: createDriverSeed({vehicles: []}),
      permissions: {camera: 'blocked'},
    });
    await press('Start');
    expect(getButton('Open Settings')).toBeOnTheScreen();
  });
});

describe('the vehicle card', () => {
  it('leads to setup when there is no vehicle', async () => {
    await launchApp({seed: createDriverSeed({vehicles: []})});
    await press(/^Set up your vehicle/);
    expect(getVisibleScreen().getByLabelText('Vehicle name')).toBeOnTheScreen();
  });

  it('opens the list of vehicles as a switcher with Premium', async () => {
    const vehicles = [
      createVehicle(),
      createVehicle({id: 'van', name: 'Van', isActive: false}),
    ];
    await launchApp({
      seed: createDriverSeed({
        vehicles,
        entitlement: createPremiumEntitlement(),
      }),
    });
    await press(/^Blue Golf.*Switch vehicle$/);
    expect(getVisibleScreen().getByText('Van')).toBeOnTheScreen();
  });

  it('says when the camera height is still to be learned', async () => {
    await launchApp({
      seed: createDriverSeed({
        vehicles: [createVehicle({learnedDurationS: 10})],
      }),
    });
    expect(getButton(/Still learning/)).toBeOnTheScreen();
  });
});

describe('the last drive', () => {
  const seedWithDrive = createDriverSeed({drives: [lastDrive]});

  it('is replaced by a hint when there is none', async () => {
    await launchApp({seed});
    expect(getVisibleScreen().getByText('No drives yet')).toBeOnTheScreen();
  });

  it('shows its date and median gap', async () => {
    await launchApp({seed: seedWithDrive});
    expect(
      getButton('Last drive · Today, 11:00, Median gap: 2.4 seconds'),
    ).toBeOnTheScreen();
  });

  it('is dated yesterday once midnight passes', async () => {
    await launchApp({seed: seedWithDrive});
    await advanceTime(12 * HOUR_MS);
    expect(getButton(/^Last drive · Yesterday/)).toBeOnTheScreen();
  });

  it('is dated yesterday after a night in the background', async () => {
    const {device} = await launchApp({seed: seedWithDrive});
    jest.setSystemTime(NOW_MS + 24 * HOUR_MS);
    await act(async () => device.setForeground(true));
    expect(getButton(/^Last drive · Yesterday/)).toBeOnTheScreen();
  });
});

it('counts every drive beside History', async () => {
  const drives = createDriveHistory({driveCount: 12, nowMs: NOW_MS});
  await launchApp({seed: createDriverSeed({drives})});
  expect(getButton('History, 12 drives')).toBeOnTheScreen();
});

it('keeps the sound off after a restart', async () => {
  const services = await launchApp({seed});
  await press('Alert sound', 'switch');
  await relaunchApp(services);
  expect(getSoundSwitch()).not.toBeChecked();
});

it('shows the plug-in hint only until the phone is charging', async () => {
  const {device} = await launchApp({seed, device: {isCharging: false}});
  const hint = getVisibleScreen().getByText('Plug in for best results');
  act(() => device.updateStatus({isCharging: true}));
  expect(hint).not.toBeOnTheScreen();
});
