import {createDevServices} from '../../../dev/devServices';
import {createDriverSeed} from '../../../dev/sampleSeed';
import {SCENES} from '../../../dev/simulation/scenes';
import {simulateObservation} from '../../../dev/simulation/sensors';
import {selectDrives} from '../../../store/drives';
import {createAppStore} from '../../../store/store';
import {createDriveSession} from './driveSession';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Replaces a subscribe function with one that counts its open subscriptions. */
function trackSubscriptions(service, methodName) {
  const subscribe = service[methodName];
  const listeners = new Set();
  service[methodName] = listener => {
    const unsubscribe = subscribe(listener);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  };
  return listeners;
}

async function createFixture() {
  const services = createDevServices({seed: createDriverSeed(), scene: 'safe'});
  const listeners = {
    frames: trackSubscriptions(services.camera, 'subscribeToObservations'),
    speed: trackSubscriptions(services.speed, 'subscribeToSpeed'),
    motion: trackSubscriptions(services.motion, 'subscribeToMotion'),
  };
  const setFrameConfig = jest.spyOn(services.camera, 'setFrameConfig');
  const store = createAppStore(services);
  store.load();
  await jest.advanceTimersByTimeAsync(0);
  const onFinish = jest.fn();

  function startSession() {
    const session = createDriveSession({
      services,
      store,
      speech: null,
      onFinish,
    });
    session.start();
    return session;
  }

  function playFrames(frameCount) {
    for (let index = 0; index < frameCount; index += 1) {
      jest.advanceTimersByTime(100);
      const frame = simulateObservation(SCENES.safe(), performance.now());
      listeners.frames.forEach(listener => listener(frame));
    }
  }

  const countListeners = () => Object.values(listeners).map(set => set.size);
  return {
    ...services,
    store,
    onFinish,
    setFrameConfig,
    startSession,
    playFrames,
    countListeners,
  };
}

it('sends no sample through Redux', async () => {
  const {store, startSession, playFrames} = await createFixture();
  const session = startSession();
  const initialState = store.getState();

  playFrames(100);

  expect(session.getSnapshot().output.sample.state).toBe('safe');
  expect(store.getState()).toBe(initialState);
});

it('tells the camera where the horizon and the lead are', async () => {
  const {setFrameConfig, startSession, playFrames} = await createFixture();
  const session = startSession();

  playFrames(10);

  expect(setFrameConfig).toHaveBeenLastCalledWith({
    frameRateHz: 10,
    horizonRowPx: expect.any(Number),
    leadBox: session.getSnapshot().output.sample.leadBox,
    leadTrackId: expect.any(Number),
  });
});

it('asks for 5 Hz only while the phone is hot', async () => {
  const {device, setFrameConfig, startSession, playFrames} =
    await createFixture();
  startSession();

  const frameRatesHz = [true, false].map(isHot => {
    device.updateStatus({isHot});
    playFrames(1);
    return setFrameConfig.mock.lastCall[0].frameRateHz;
  });

  expect(frameRatesHz).toEqual([5, 10]);
});

describe.each([
  ['backgrounding', ({device}) => device.setForeground(false)],
  ['Stop', (_, session) => session.stop()],
  ['disposal', (_, session) => session.dispose()],
])('%s', (_name, release) => {
  it('releases the camera and the sensors', async () => {
    const fixture = await createFixture();

    release(fixture, fixture.startSession());

    expect(fixture.countListeners()).toEqual([0, 0, 0]);
  });

  it('stops the audio', async () => {
    const fixture = await createFixture();

    release(fixture, fixture.startSession());

    expect(fixture.audio.stopCount).toBe(1);
  });
});

it('subscribes once when the foreground is reported twice', async () => {
  const {device, startSession, countListeners} = await createFixture();
  startSession();

  device.setForeground(true);

  expect(countListeners()).toEqual([1, 1, 1]);
});

it('saves a drive as interrupted when its screen is destroyed', async () => {
  const {store, onFinish, startSession, playFrames} = await createFixture();
  const session = startSession();
  playFrames(10);

  session.dispose();

  expect(selectDrives(store.getState())).toMatchObject([
    {endReason: 'interrupted'},
  ]);
  expect(onFinish).not.toHaveBeenCalled();
});

it('does not end the drive of a session that replaced it', async () => {
  const {store, startSession} = await createFixture();
  const replaced = startSession();
  const current = startSession();

  replaced.dispose();
  current.stop();

  expect(selectDrives(store.getState())).toMatchObject([
    {endReason: 'stopped'},
  ]);
});
