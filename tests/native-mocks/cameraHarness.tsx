import {deliverFrame} from './index';
import {act, render} from '@testing-library/react-native';
import {createCameraService} from '../../platform/camera/cameraService';
import {createClock} from '../../platform/clock';

const CAMERA_INTERVAL_MS = 1000 / 30;

beforeEach(() => jest.useFakeTimers());

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Delivers frames at 30 Hz, rendering after each. */
export async function streamFrames(durationMs: number, overrides = {}) {
  const frameCount = Math.round(durationMs / CAMERA_INTERVAL_MS);
  for (let index = 0; index < frameCount; index++) {
    deliverFrame(overrides);
    await advanceTime(CAMERA_INTERVAL_MS);
  }
}

/** Renders the phone's camera preview, and records what the service emits. */
export async function renderCamera(
  camera = createCameraService(createClock()),
) {
  const observations = [];
  const failures = [];
  camera.subscribeToObservations(observation => observations.push(observation));
  camera.subscribeToFailures(failure => failures.push(failure));
  const view = render(<camera.CameraPreview isActive />);
  await advanceTime();
  const setActive = async (isActive: boolean) => {
    view.rerender(<camera.CameraPreview isActive={isActive} />);
    await advanceTime();
  };
  return {camera, observations, failures, setActive, unmount: view.unmount};
}
