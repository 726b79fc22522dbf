import {act} from '@testing-library/react-native';
import {createVehicle} from '../dev/seeds';
import {createSceneState} from '../dev/simulation/scene';
import {SCENES} from '../dev/simulation/scenes';
import {
  advanceTime,
  getVisibleScreen,
  press,
  setForeground,
} from './support/app';
import {
  createMountScene,
  dragGuide,
  getStoredVehicles,
  GUIDES_TITLE,
  startGuidesStep,
  startLearnStep,
  startRecalibration,
  startSetup,
} from './support/calibration';
import {expectText} from './support/screenQueries';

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
