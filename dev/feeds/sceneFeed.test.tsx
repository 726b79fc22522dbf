import {act, render, screen} from '@testing-library/react-native';
import {SCENES} from '../simulation/scenes';
import {createSceneFeed} from './sceneFeed';

const clock = {getMonotonicMs: () => Date.now(), getEpochMs: () => Date.now()};

function createObservedFeed(
  scene = SCENES.safe,
  options = {hasPicture: false},
) {
  const feed = createSceneFeed(clock, scene, options);
  const onObservation = jest.fn();
  feed.camera.subscribeToObservations(onObservation);
  return {...feed.camera, onObservation};
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('emits no frames while the preview is inactive', () => {
  const {CameraPreview, onObservation} = createObservedFeed();
  render(<CameraPreview isActive={false} />);
  advanceTime(1000);
  expect(onObservation).not.toHaveBeenCalled();
});

it.each([5, 10])('emits frames at a configured %d Hz', frameRateHz => {
  const {CameraPreview, setFrameConfig, onObservation} = createObservedFeed();
  setFrameConfig({
    frameRateHz,
    horizonRowPx: null,
    leadBox: null,
    leadTrackId: null,
  });
  render(<CameraPreview isActive />);
  advanceTime(999);
  expect(onObservation).toHaveBeenCalledTimes(frameRateHz);
});

it('restarts the scene when the preview mounts', () => {
  const {CameraPreview, onObservation} = createObservedFeed(
    SCENES.stalledFrames,
  );
  advanceTime(60000);
  render(<CameraPreview isActive />);
  advanceTime(100);
  expect(onObservation).toHaveBeenCalled();
});

it.each(Object.keys(SCENES))('draws %s with finite coordinates', name => {
  const {CameraPreview} = createObservedFeed(SCENES[name], {hasPicture: true});
  render(<CameraPreview isActive />);
  advanceTime(6000);
  const paths = screen
    .UNSAFE_getAllByType('RNSVGPath')
    .map(path => path.props.d);
  expect(paths.join('')).not.toMatch(/NaN|Infinity/);
});
