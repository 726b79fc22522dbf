import {
  COORDINATES,
  deliverFrame,
  emitLocation,
  getRunningSession,
  nativeAudioFocus,
  nativeGravity,
  nativeImaging,
  nativeKeepAwake,
  nativeLocation,
  nativeModel,
  nativeSound,
  nativeStorage,
} from './native-mocks';
import {createStoredItems, createVehicle} from '../dev/seeds';
import {projectVehicle, SCENE_CALIBRATION} from '../dev/simulation/projection';
import * as scene from '../dev/simulation/scene';
import {
  advanceTime,
  getVisibleScreen,
  press,
  renderEntryPoint,
} from './support/app';

const SPEED_MPS = 20;
const FRAME_RATE_HZ = 10;

function seedStorage() {
  const items = createStoredItems({
    settings: {disclaimerAccepted: true},
    vehicles: [createVehicle(SCENE_CALIBRATION)],
  });
  Object.entries(items).forEach(([key, value]) =>
    nativeStorage.items.set(key, value),
  );
}

/** Feeds the native camera, model, sensors and location with a lead that closes steadily. */
async function followLead({startDistanceM, closingRateMps, durationS}) {
  const pitchRad = (SCENE_CALIBRATION.pitchDeg * Math.PI) / 180;
  for (let index = 0; index < durationS * FRAME_RATE_HZ; index++) {
    const distanceM = startDistanceM - (closingRateMps * index) / FRAME_RATE_HZ;
    nativeModel.carBox = projectVehicle(
      scene.createSceneState(),
      scene.createVehicle(distanceM),
    );
    if (index % FRAME_RATE_HZ === 0) {
      emitLocation(SPEED_MPS);
    }
    nativeGravity.emitSample([-Math.cos(pitchRad), 0, Math.sin(pitchRad)]);
    deliverFrame();
    await advanceTime(1000 / FRAME_RATE_HZ);
  }
}

it('completes a drive from the production entry point', async () => {
  seedStorage();
  await renderEntryPoint(() => require('../index'));
  await press('Start');

  await followLead({startDistanceM: 30, closingRateMps: 0, durationS: 5});
  expect(getVisibleScreen().getByLabelText(/^Time gap: 1\.5/)).toBeTruthy();
  expect(getVisibleScreen().getByText('Following close')).toBeTruthy();
  expect(nativeKeepAwake.isAwake).toBe(true);
  expect(nativeSound.playedFiles).toEqual([]);

  await followLead({startDistanceM: 30, closingRateMps: 5, durationS: 3});
  expect(getVisibleScreen().getByText('Closing fast')).toBeTruthy();
  expect(nativeSound.playedFiles).toEqual(['/Gapline.app/alert_classic.wav']);

  await press('Stop');
  await advanceTime(1000);
  expect(getVisibleScreen().getByText('Median gap')).toBeTruthy();
  const storedText = [...nativeStorage.items.values()].join();
  expect(storedText).toContain('"alertsFired":1');
  expect(storedText).not.toContain(String(COORDINATES.latitude));
  expect({
    cameraSession: getRunningSession(),
    frameCount: nativeImaging.liveObjects.size,
    locationWatchCount: nativeLocation.watchIds.size,
    isGravityRunning: nativeGravity.isRunning,
    isAwake: nativeKeepAwake.isAwake,
    focusReleaseCount: nativeAudioFocus.release.mock.calls.length,
  }).toEqual({
    cameraSession: undefined,
    frameCount: 0,
    locationWatchCount: 0,
    isGravityRunning: false,
    isAwake: false,
    focusReleaseCount: 1,
  });
});
