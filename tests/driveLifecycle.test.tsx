import {act, fireEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createSceneState} from '../dev/simulation/scene';
import {MAX_AWAY_DURATION_MS} from '../store/checkpoint';
import {
  advanceTime,
  getVisibleScreen,
  press,
  relaunchApp,
  setForeground,
} from './support/app';
import {
  loadStoredDrives,
  loadStoredState,
  queryPart,
  startDrive,
} from './support/drive';

function expectText(text) {
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();
}

async function leaveApp(services, durationMs) {
  await setForeground(services, false);
  await advanceTime(durationMs);
  await setForeground(services, true);
}

describe('Stop', () => {
  it('is the only button', async () => {
    await startDrive({scene: 'safe', seed: {settings: {soundOn: false}}});

    expect(getVisibleScreen().getByRole('button')).toHaveAccessibleName('Stop');
  });

  it('saves one drive when tapped twice', async () => {
    const services = await startDrive({scene: 'safe'});
    const stopButton = getVisibleScreen().getByRole('button', {name: 'Stop'});

    await act(async () => {
      fireEvent.press(stopButton);
      fireEvent.press(stopButton);
    });

    expect(await loadStoredDrives(services)).toMatchObject([
      {endReason: 'stopped'},
    ]);
  });

  it('offers recalibration on Summary after the phone moved', async () => {
    await startDrive({scene: 'knockedPhone'}, 10_000);

    await press('Stop');

    expectText('Recalibrate');
  });

  it('offers no recalibration after an ordinary drive', async () => {
    await startDrive({scene: 'safe'});

    await press('Stop');

    expect(getVisibleScreen().queryByText('Recalibrate')).toBeNull();
  });
});

it('keeps the screen awake until Stop', async () => {
  const {device} = await startDrive({scene: 'safe'});
  expect(device.isScreenKeptAwake()).toBe(true);

  await press('Stop');

  expect(device.isScreenKeptAwake()).toBe(false);
});

it("stays on the drive when Android's Back is pressed", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startDrive({scene: 'safe'});

  const handleBack = addListener.mock.lastCall[1];

  expect(handleBack()).toBe(true);
  await advanceTime();
  expect(queryPart('drive')).toBeOnTheScreen();
});

describe('in the background', () => {
  it('turns the camera off', async () => {
    const services = await startDrive({scene: 'safe'});
    const onObservation = jest.fn();
    services.camera.subscribeToObservations(onObservation);

    await setForeground(services, false);
    await advanceTime(5000);

    expect(onObservation).not.toHaveBeenCalled();
  });

  it('measures again on return', async () => {
    const services = await startDrive({scene: 'safe'});

    await leaveApp(services, 60_000);
    await advanceTime(2000);

    expect(queryPart('gap-readout')).toHaveTextContent('2.5s');
  });

  it('does not count paused time as duration', async () => {
    const services = await startDrive({scene: 'safe'}, 5000);
    await leaveApp(services, 60_000);
    await advanceTime(5000);

    await press('Stop');

    const [drive] = await loadStoredDrives(services);
    expect(drive.durationS).toBeCloseTo(10, 0);
  });

  it('continues after exactly 10 minutes away', async () => {
    const services = await startDrive({scene: 'safe'});

    await leaveApp(services, MAX_AWAY_DURATION_MS);

    expect(queryPart('drive')).toBeOnTheScreen();
  });

  it('stops after more than 10 minutes by the epoch clock, though timers stood still', async () => {
    const services = await startDrive({scene: 'safe'});
    await setForeground(services, false);

    jest.setSystemTime(Date.now() + MAX_AWAY_DURATION_MS + 1);
    await setForeground(services, true);

    expectText('Stopped automatically');
  });

  it('stops on return when the camera permission was revoked', async () => {
    const services = await startDrive({scene: 'safe'});
    services.permissions.status.camera = 'blocked';

    await leaveApp(services, 1000);

    expectText('The camera stopped working');
  });

  it('shows the number on return when location was granted', async () => {
    const services = await startDrive({
      scene: 'safe',
      permissions: {location: 'blocked'},
    });
    services.permissions.status.location = 'granted';

    await leaveApp(services, 1000);
    await advanceTime(5000);

    expect(queryPart('gap-readout')).toHaveTextContent('2.5s');
  });
});

it.each([
  ['camera', 'The camera stopped working'],
  ['model', 'Vehicle detection stopped working'],
])('saves the drive and says why when the %s fails', async (source, title) => {
  const services = await startDrive({scene: 'safe'});

  await act(async () =>
    services.feed.emitFailure({source, error: new Error('Failed')}),
  );
  await advanceTime();

  expectText(title);
  expect(await loadStoredDrives(services)).toMatchObject([
    {endReason: `${source}Error`, medianGapS: expect.closeTo(2.5, 1)},
  ]);
});

describe('after a kill', () => {
  it('recovers the drive up to its last 15 s checkpoint', async () => {
    const killed = await startDrive({scene: 'safe'}, 37_000);

    const services = await relaunchApp(killed);

    expectText('Drive interrupted');
    expect(await loadStoredDrives(services)).toMatchObject([
      {durationS: expect.closeTo(30, 0)},
    ]);
  });

  it('recovers everything up to backgrounding', async () => {
    const killed = await startDrive({scene: 'safe'}, 7000);
    await setForeground(killed, false);

    const services = await relaunchApp(killed);

    expect(await loadStoredDrives(services)).toMatchObject([
      {durationS: expect.closeTo(7, 0)},
    ]);
  });
});

describe('a vehicle that is still learning', () => {
  const vehicle = {learnedDurationS: 0};

  it('keeps its progress at Stop', async () => {
    const services = await startDrive({scene: 'safe', vehicle}, 10_000);

    await press('Stop');

    const {vehicles} = await loadStoredState(services);
    expect(vehicles[0].learnedDurationS).toBeGreaterThan(8);
  });

  it('shows a chip until learning is complete', async () => {
    await startDrive({scene: 'safe', vehicle}, 4000);
    expectText('Learning your vehicle');

    await advanceTime(32_000);

    expect(getVisibleScreen().queryByText(/^Learning/)).toBeNull();
  });

  it('says so when it lacks speed', async () => {
    await startDrive({scene: 'slowTraffic', vehicle}, 4000);

    expectText(/^Learning resumes above 20\skm\/h$/);
  });

  it('says so when it lacks vehicles', async () => {
    await startDrive({scene: () => createSceneState(), vehicle}, 7000);

    expectText('Learning needs vehicles ahead');
  });
});
