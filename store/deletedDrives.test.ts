import {createDriveHistory, createVehicle} from '../dev/seeds';
import {
  advanceTime,
  loadStore,
  NOW_MS,
  reloadStore,
} from '../tests/support/store';
import {
  deleteDrive,
  selectUndoableDrive,
  undoDeleteDrive,
} from './deletedDrives';
import {selectDrives} from './drives';
import {deleteVehicle} from './vehicles';

const vehicle = createVehicle();
const drives = createDriveHistory({driveCount: 3, nowMs: NOW_MS});
const seed = {vehicles: [vehicle], drives};

it('removes a drive from storage at once', async () => {
  const app = await loadStore({seed});
  app.store.dispatch(deleteDrive(drives[0].id));
  const {store} = await reloadStore(app);
  expect(selectDrives(store.getState())).toEqual(drives.slice(1));
});

it('stores the drive again on an undo within 5 s', async () => {
  const app = await loadStore({seed});
  app.store.dispatch(deleteDrive(drives[1].id));
  await advanceTime(4999);
  app.store.dispatch(undoDeleteDrive());
  const {store} = await reloadStore(app);
  expect(selectDrives(store.getState())).toEqual(drives);
});

it('offers no undo after 5 s', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(deleteDrive(drives[1].id));
  await advanceTime(5000);
  expect(selectUndoableDrive(store.getState())).toBeUndefined();
});

it('can undo each of two deletions', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(deleteDrive(drives[0].id));
  store.dispatch(deleteDrive(drives[2].id));
  store.dispatch(undoDeleteDrive());
  store.dispatch(undoDeleteDrive());
  expect(selectDrives(store.getState())).toEqual(drives);
});

it('restores a drive once on a repeated undo', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(deleteDrive(drives[0].id));
  store.dispatch(undoDeleteDrive());
  store.dispatch(undoDeleteDrive());
  expect(selectDrives(store.getState())).toEqual(drives);
});

it('gives a second deletion of the same drive its own 5 s', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(deleteDrive(drives[0].id));
  await advanceTime(4000);
  store.dispatch(undoDeleteDrive());
  store.dispatch(deleteDrive(drives[0].id));
  await advanceTime(4000);
  expect(selectUndoableDrive(store.getState())).toEqual(drives[0]);
});

it('offers no undo for a drive of a deleted vehicle', async () => {
  const {store} = await loadStore({seed});
  store.dispatch(deleteDrive(drives[0].id));
  store.dispatch(deleteVehicle(vehicle.id));
  expect(selectUndoableDrive(store.getState())).toBeUndefined();
});
