import {createDrive, createVehicle} from '../dev/seeds';
import {loadStore, NOW_MS, reloadStore} from '../tests/support/store';
import {selectDrives} from './drives';
import {
  activateVehicle,
  addVehicle,
  deleteVehicle,
  editVehicle,
  recalibrateVehicle,
  saveLearningProgress,
  selectActiveVehicle,
  selectVehicle,
  selectVehicles,
} from './vehicles';

const CALIBRATION = {
  cameraHeightM: 1.25,
  pitchDeg: -2,
  rollDeg: 1,
  hoodLineY: 0.9,
  laneCenterX: 0.48,
  learnedDurationS: 0,
};
const car = createVehicle({id: 'car'});
const van = createVehicle({id: 'van', isActive: false});
const seed = {
  vehicles: [car, van],
  drives: [
    createDrive({id: 'car-drive', vehicleId: 'car'}),
    createDrive({id: 'van-drive', vehicleId: 'van'}),
  ],
};

function getActiveIds(store) {
  return selectVehicles(store.getState())
    .filter(vehicle => vehicle.isActive)
    .map(vehicle => vehicle.id);
}

it('makes an added vehicle the only active one', async () => {
  const {store} = await loadStore({seed});
  const id = store.dispatch(
    addVehicle({name: 'Bus', driveSide: 'right'}, CALIBRATION),
  );
  expect(getActiveIds(store)).toEqual([id]);
});

it('stores an added vehicle with a trimmed name', async () => {
  const app = await loadStore();
  app.store.dispatch(
    addVehicle({name: ' 青い車 ', driveSide: 'right'}, CALIBRATION),
  );
  const {store} = await reloadStore(app);
  expect(selectActiveVehicle(store.getState())).toMatchObject({
    ...CALIBRATION,
    name: '青い車',
    driveSide: 'right',
  });
});

it('changes only the details in an edit', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(editVehicle('van', {name: 'Work', driveSide: 'right'}));
  expect(selectVehicle(store.getState(), 'van')).toEqual({
    ...van,
    name: 'Work',
    driveSide: 'right',
  });
});

it('replaces the calibration and its date in a recalibration', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(recalibrateVehicle('car', CALIBRATION));
  expect(selectVehicle(store.getState(), 'car')).toEqual({
    ...car,
    ...CALIBRATION,
    calibratedAt: new Date(NOW_MS).toISOString(),
  });
});

it('stores only the height and duration of the learning progress', async () => {
  const {store} = await loadStore({seed});
  const learned = {cameraHeightM: 1.4, learnedDurationS: 12};
  store.dispatch(saveLearningProgress('car', {...learned, isComplete: false}));
  expect(selectVehicle(store.getState(), 'car')).toEqual({...car, ...learned});
});

it('deactivates the previous vehicle on activation', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(activateVehicle('van'));
  expect(getActiveIds(store)).toEqual(['van']);
});

it('keeps the active vehicle when an unknown id is activated', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(activateVehicle('unknown'));
  expect(getActiveIds(store)).toEqual(['car']);
});

it('activates another vehicle when the active one is deleted', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(deleteVehicle('car'));
  expect(getActiveIds(store)).toEqual(['van']);
});

it('deletes the drives of a deleted vehicle and no others', async () => {
  const app = await loadStore({seed});
  app.store.dispatch(deleteVehicle('car'));
  const {store} = await reloadStore(app);
  expect(selectDrives(store.getState()).map(({id}) => id)).toEqual([
    'van-drive',
  ]);
});
