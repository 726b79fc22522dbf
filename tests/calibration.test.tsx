import {act, fireEvent} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {createDriverSeed} from '../dev/sampleSeed';
import {createVehicle} from '../dev/seeds';
import {
  createSceneState,
  DEFAULT_MOUNT,
  overrideScene,
} from '../dev/simulation/scene';
import {SCENES} from '../dev/simulation/scenes';
import {getSliceKey} from '../store/persistence/format';
import {advanceTime, getVisibleScreen, launchApp, press} from './support/app';

// The 1280x720 frame covers this view at half size, with 20 points cropped above and below.
const VIEW = {x: 0, y: 0, width: 640, height: 320};
const HOLD_MS = 3200;
const GUIDES_TITLE = /^Mark your (hood|bonnet)$/;
const HOOD_HANDLE = /^Edge of the/;
const NO_HOOD = /^I can’t see the/;

beforeEach(() => {
  useSafeAreaFrame.mockReturnValue(VIEW);
});

function createMountScene(mount, scene = SCENES.parkedLevel) {
  return overrideScene(scene, {mount: {...DEFAULT_MOUNT, ...mount}});
}

function expectText(text) {
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();
}

function getStoredVehicles(services) {
  return JSON.parse(
    services.storage.getItems()[getSliceKey('vehicles')] ?? '{"data": []}',
  ).data;
}

async function startSetup(options = {}) {
  const services = await launchApp({
    seed: createDriverSeed({vehicles: []}),
    scene: 'parkedLevel',
    ...options,
  });
  await press(/^Set up your vehicle/);
  fireEvent.changeText(
    getVisibleScreen().getByLabelText('Vehicle name'),
    'Red Yaris',
  );
  await press('Continue');
  await advanceTime(200);
  return services;
}

async function startGuidesStep(options = {}) {
  const services = await startSetup(options);
  await advanceTime(HOLD_MS);
  return services;
}

async function startLearnStep(options = {}) {
  const services = await startGuidesStep(options);
  await press('Confirm');
  await advanceTime(200);
  return services;
}

async function startRecalibration(vehicle) {
  const services = await launchApp({
    seed: createDriverSeed({vehicles: [vehicle]}),
    scene: createMountScene({pitchDeg: 2}),
  });
  await press('Settings');
  await press(/^Manage vehicles|^Vehicles/);
  await press(/^Recalibrate/);
  await advanceTime(200);
  await advanceTime(HOLD_MS);
  return services;
}

async function dragGuide(axis, translation) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`guide-pan-${axis}`), [
      {},
      {},
      translation,
      translation,
    ]),
  );
}

async function setForeground(services, isForeground) {
  act(() => services.device.setForeground(isForeground));
  await advanceTime();
}

describe('level step', () => {
  it('acceptance 3: advances only after 3 s within 3 degrees of roll', async () => {
    const {feed} = await startSetup({scene: 'parkedRolled'});
    await advanceTime(10000);
    expectText('Level the phone');

    feed.setScene(createMountScene({rollDeg: 2.5}));
    await advanceTime(2900);
    expectText('Level the phone');

    await advanceTime(300);
    expectText(GUIDES_TITLE);
  });

  it.each([
    [{rollDeg: 6}, 'Turn left'],
    [{rollDeg: -6}, 'Turn right'],
    [{pitchDeg: 10}, 'Aim lower'],
    [{pitchDeg: -10}, 'Aim higher'],
  ])('asks to correct %j with "%s"', async (mount, instruction) => {
    await startGuidesStep({scene: createMountScene(mount)});
    expectText(instruction);
  });

  it('waits for the first frame', async () => {
    await startGuidesStep({scene: () => createSceneState({hasFrames: false})});
    expectText('Starting the camera…');
  });

  it('does not count time in the background towards the hold', async () => {
    const services = await startSetup();
    await advanceTime(2000);
    await setForeground(services, false);
    await advanceTime(5000);
    await setForeground(services, true);
    await advanceTime(2000);
    expectText('Level the phone');
  });
});

describe('hood and lane step', () => {
  it('saves the vehicle with the measured attitude and the default height', async () => {
    const services = await startLearnStep({
      scene: createMountScene({pitchDeg: -3, rollDeg: 2}),
    });
    expect(getStoredVehicles(services)).toMatchObject([
      {
        name: 'Red Yaris',
        isActive: true,
        pitchDeg: -3,
        rollDeg: 2,
        cameraHeightM: 1.25,
        learnedDurationS: 0,
      },
    ]);
  });

  it('saves dragged guides as fractions of the camera frame', async () => {
    const services = await startGuidesStep();
    await dragGuide('y', {translationY: -36});
    await dragGuide('x', {translationX: 32});
    await press('Confirm');
    expect(getStoredVehicles(services)).toMatchObject([
      {hoodLineY: expect.closeTo(0.7), laneCenterX: expect.closeTo(0.55)},
    ]);
  });

  it('keeps the hood line below the horizon', async () => {
    const services = await startGuidesStep({
      scene: createMountScene({pitchDeg: 0}),
    });
    await dragGuide('y', {translationY: -300});
    await press('Confirm');
    expect(getStoredVehicles(services)[0].hoodLineY).toBeCloseTo(
      0.5 + 32 / 360,
    );
  });

  it.each([
    ['increment', 0.8 - 4 / 360],
    ['decrement', 0.8 + 4 / 360],
  ])(
    'moves the hood line on a screen reader %s',
    async (actionName, expectedHoodLineY) => {
      const services = await startGuidesStep();
      const handle = getVisibleScreen().getByRole('adjustable', {
        name: HOOD_HANDLE,
      });
      fireEvent(handle, 'accessibilityAction', {nativeEvent: {actionName}});
      await press('Confirm');
      expect(getStoredVehicles(services)[0].hoodLineY).toBeCloseTo(
        expectedHoodLineY,
        4,
      );
    },
  );

  it('saves a hood line of 1 when no hood is visible', async () => {
    const services = await startGuidesStep();
    await press(NO_HOOD, 'checkbox');
    await press('Confirm');
    expect(getStoredVehicles(services)[0].hoodLineY).toBe(1);
  });

  it('returns to the level step when the phone moves', async () => {
    const {feed} = await startGuidesStep();
    feed.setScene(SCENES.parkedRolled);
    await advanceTime(2000);
    expectText('Level the phone');
  });

  it('stays through a brief shake of the mount', async () => {
    const {feed} = await startGuidesStep();
    feed.setScene(elapsedS =>
      elapsedS < 1 ? SCENES.parkedRolled() : SCENES.parkedLevel(),
    );
    await advanceTime(2000);
    expectText(GUIDES_TITLE);
  });
});

describe('learn step', () => {
  it.each([1.0, 1.6])(
    'learns a %d m camera within 8 %% and ends on Home',
    async heightM => {
      const services = await startLearnStep({
        scene: createMountScene({heightM}),
      });
      services.feed.setScene(createMountScene({heightM}, SCENES.commute));
      await advanceTime(32000);
      expectText('All set');
      await advanceTime(3000);
      expectText('Start');
      const [vehicle] = getStoredVehicles(services);
      expect(Math.abs(vehicle.cameraHeightM / heightM - 1)).toBeLessThan(0.08);
    },
  );

  it.each([
    ['speed', SCENES.slowTraffic, /^Waiting for a speed above 20\skm\/h$/],
    ['vehicles', () => createSceneState(), 'Waiting for vehicles ahead'],
  ])(
    'holds the countdown and says so while it lacks %s',
    async (_, scene, text) => {
      await startLearnStep({scene});
      await advanceTime(5000);
      expectText(text);
      expectText('30');
    },
  );

  it('starts learning once location is granted', async () => {
    await startLearnStep({
      scene: 'safe',
      permissions: {location: 'requestable'},
    });
    await press('Allow location');
    await advanceTime(3000);
    expectText('Learning');
  });

  it('keeps partial progress for the first drive', async () => {
    const services = await startLearnStep({scene: 'safe'});
    await advanceTime(10000);
    await press('Finish on my first drive');
    expect(getStoredVehicles(services)[0].learnedDurationS).toBeCloseTo(
      10,
      -0.5,
    );
  });

  it('resumes the countdown after time in the background', async () => {
    const services = await startLearnStep({scene: 'safe'});
    await advanceTime(10000);
    await setForeground(services, false);
    await advanceTime(60000);
    await setForeground(services, true);
    await advanceTime(5000);
    expectText(/^1[56]$/);
  });
});

describe('cancelling', () => {
  it('returns to the form with the entered name and saves nothing', async () => {
    const services = await startGuidesStep();
    await press('Close');
    expect(getVisibleScreen().getByDisplayValue('Red Yaris')).toBeOnTheScreen();
    expect(getStoredVehicles(services)).toEqual([]);
  });

  it('keeps the old values of a recalibrated vehicle', async () => {
    const vehicle = createVehicle();
    const services = await startRecalibration(vehicle);
    await dragGuide('x', {translationX: 32});
    await press('Close');
    expect(getStoredVehicles(services)).toEqual([vehicle]);
  });
});

describe('recalibration', () => {
  it('replaces the attitude and starts from the previous guides', async () => {
    const vehicle = createVehicle({hoodLineY: 0.75, laneCenterX: 0.55});
    const services = await startRecalibration(vehicle);
    await press('Confirm');
    expect(getStoredVehicles(services)).toMatchObject([
      {
        id: vehicle.id,
        pitchDeg: 2,
        hoodLineY: expect.closeTo(0.75),
        laneCenterX: 0.55,
      },
    ]);
  });

  it('ends on the screen that started it', async () => {
    await startRecalibration(createVehicle());
    await press('Confirm');
    await press('Finish on my first drive');
    expectText('Recalibrate');
  });
});

describe('camera', () => {
  it('offers Open Settings when the permission is revoked', async () => {
    const services = await startSetup();
    services.permissions.status.camera = 'blocked';
    await setForeground(services, true);
    await press('Open Settings');
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it.each([
    ['camera', 'The camera stopped'],
    ['model', 'Vehicle detection stopped'],
  ])(
    'reports a %s failure and resumes the step on retry',
    async (source, title) => {
      const {feed} = await startGuidesStep();
      act(() =>
        feed.emitFailure({source, error: new Error('Simulated failure')}),
      );
      expectText(title);
      await press('Try again');
      expectText(GUIDES_TITLE);
    },
  );

  it('keeps the screen awake only while calibrating', async () => {
    const {device} = await startSetup();
    expect(device.isScreenKeptAwake()).toBe(true);
    await press('Close');
    expect(device.isScreenKeptAwake()).toBe(false);
  });
});
