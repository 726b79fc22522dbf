import {INITIAL_FRAME_CONFIG} from '../../vision/frameConfig';
import {createSequencePlayer} from './sequencePlayer';

const INFERENCE_MS = 2000;
const FRAMES = [0, 100, 200, 300].map(timestampMs => ({
  timestampMs,
  pitchDeg: 0,
  rollDeg: 0,
  yawRateDegPerS: 0,
}));
const realClock = {
  getMonotonicMs: () => Date.now(),
  getEpochMs: () => Date.now(),
};

function observeSlowly(frame) {
  return new Promise(resolve => setTimeout(resolve, INFERENCE_MS, frame));
}

function createObservedPlayer() {
  const player = createSequencePlayer(FRAMES, realClock);
  const timestampsMs = [];
  player.cameraEvents.subscribeToObservations(({timestampMs}) =>
    timestampsMs.push(timestampMs),
  );
  return {player, timestampsMs};
}

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

it('keeps the recorded frame intervals however slow inference is', async () => {
  const {player, timestampsMs} = createObservedPlayer();
  player.play(observeSlowly);
  await jest.runAllTimersAsync();
  expect(timestampsMs).toEqual([0, 100, 200, 300]);
});

it('holds the clock while a frame is analysed', async () => {
  const {player} = createObservedPlayer();
  player.play(observeSlowly);
  await jest.advanceTimersByTimeAsync(2.9 * INFERENCE_MS);
  expect(player.clock.getMonotonicMs()).toBe(100);
});

it('lets the clock run on after the last frame', async () => {
  const {player} = createObservedPlayer();
  player.play(observeSlowly);
  await jest.runAllTimersAsync();
  jest.advanceTimersByTime(1000);
  expect(player.clock.getMonotonicMs()).toBe(1300);
});

it('emits each frame once when stopped and restarted during inference', async () => {
  const {player, timestampsMs} = createObservedPlayer();
  const stopPlayback = player.play(observeSlowly);
  await jest.advanceTimersByTimeAsync(1.5 * INFERENCE_MS);
  stopPlayback();
  player.play(observeSlowly);
  await jest.runAllTimersAsync();
  expect(timestampsMs).toEqual([0, 100, 200, 300]);
});

it('observes every second frame at 5 Hz', async () => {
  const {player, timestampsMs} = createObservedPlayer();
  player.cameraEvents.setFrameConfig({...INITIAL_FRAME_CONFIG, frameRateHz: 5});
  player.play(observeSlowly);
  await jest.runAllTimersAsync();
  expect(timestampsMs).toEqual([0, 200]);
});

it('reports an unreadable frame as a camera failure', async () => {
  const {player} = createObservedPlayer();
  const onFailure = jest.fn();
  const error = new Error('frames/0.jpg is not a readable image');
  player.cameraEvents.subscribeToFailures(onFailure);
  player.play(() => Promise.reject(error));
  await jest.runAllTimersAsync();
  expect(onFailure).toHaveBeenCalledWith({source: 'camera', error});
});
