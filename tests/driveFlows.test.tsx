import {act} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {createPremiumEntitlement, createVehicle} from '../dev/seeds';
import {SCENES} from '../dev/simulation/scenes';
import {advanceTime, launchApp, press, pressBack} from './support/app';
import {loadStoredDrives, startDrive} from './support/drive';
import {expectNoText, expectText} from './support/screenQueries';
import {completeCalibration} from './support/setup';

const FIRST_ALERT_MS = 6000;

describe('Start after the active vehicle is deleted', () => {
  async function deleteActiveVehicle(vehicles) {
    const services = await launchApp({seed: createDriverSeed({vehicles})});
    await press(/^Blue Golf/);
    await press('Delete: Blue Golf');
    await press('Delete vehicle');
    await pressBack();
    return services;
  }

  it('drives the remaining vehicle', async () => {
    const van = createVehicle({id: 'van', name: 'Van', isActive: false});
    const services = await deleteActiveVehicle([createVehicle(), van]);
    await press('Start');
    await press('Stop');
    expect(await loadStoredDrives(services)).toMatchObject([
      {vehicleId: 'van'},
    ]);
  });

  it('leads to setup when none remains', async () => {
    await deleteActiveVehicle([createVehicle()]);
    await press('Start');
    expectText('Vehicle name');
  });
});

describe('a lapse during a drive with voice alerts', () => {
  async function lapseDuringDrive() {
    const seed = {
      entitlement: createPremiumEntitlement(),
      settings: {alertStyle: 'voice'},
    };
    const services = await startDrive({scene: 'safe', seed});
    act(() => services.billing.expire());
    return services;
  }

  async function playNextAlert({audio, feed}) {
    feed.setScene(SCENES.approaches);
    await advanceTime(FIRST_ALERT_MS);
    return audio.playedAlerts[0];
  }

  it('keeps the voice until Stop', async () => {
    const services = await lapseDuringDrive();
    expect((await playNextAlert(services)).speech.text).toBe('Closing fast');
  });

  it('gives the next drive the tone', async () => {
    const services = await lapseDuringDrive();
    await press('Stop');
    await press('Done');
    await press('Start');
    expect((await playNextAlert(services)).speech).toBeNull();
  });
});

it('returns from recalibration to a Summary that no longer asks for it', async () => {
  const {feed} = await startDrive({scene: 'knockedPhone'}, 10_000);
  await press('Stop');
  feed.setScene(SCENES.parkedLevel);
  await press('Recalibrate');
  await advanceTime(200);
  await completeCalibration();
  expectText('Delete drive');
  expectNoText('Your phone moved');
});
