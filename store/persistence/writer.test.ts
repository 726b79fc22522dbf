import {createDriverSeed} from '../../dev/sampleSeed';
import {createDrive, createDriveHistory, createTotals} from '../../dev/seeds';
import {
  advanceTime,
  loadStore,
  NOW_MS,
  reloadStore,
} from '../../tests/support/store';
import {deleteDrive} from '../deletedDrives';
import {addDrive, selectDriveCount, selectDrives} from '../drives';
import {startDrive} from '../runningDrive';
import {selectSettings, updateSettings} from '../settings';
import {selectHasWriteFailed} from '../storageStatus';
import {WRITE_RETRY_DELAY_MS} from './writer';

const MAX_VALUE_BYTE_COUNT = 1_000_000;
const drive = createDrive({id: 'new-drive'});

it('rewrites one shard to save a drive', async () => {
  const drives = createDriveHistory({driveCount: 100, nowMs: NOW_MS});
  const {store, storage} = await loadStore({seed: {drives}});
  const earlierWriteCount = storage.getWrittenKeys().length;
  store.dispatch(addDrive(drive));
  await advanceTime();
  expect(storage.getWrittenKeys().slice(earlierWriteCount)).toEqual([
    'gapline:drives:2027-01',
  ]);
});

it('removes the key of an emptied shard', async () => {
  const {store, storage} = await loadStore({seed: {drives: [drive]}});
  store.dispatch(deleteDrive(drive.id));
  await advanceTime();
  expect(await storage.getAllKeys()).not.toContain('gapline:drives:2027-01');
});

it('writes a checkpoint without a timer, since timers stop in the background', async () => {
  const {store, storage} = await loadStore({seed: createDriverSeed()});
  const writtenKey = new Promise(resolve => {
    storage.setItem = async key => resolve(key);
  });
  store.dispatch(startDrive(createTotals()));
  await expect(writtenKey).resolves.toBe('gapline:checkpoint');
});

it('stores the newest state when changes outpace slow writes', async () => {
  const app = await loadStore();
  app.storage.setWriteDelayMs(1000);
  for (const thresholdS of [1.5, 2.5, 3.5]) {
    app.store.dispatch(updateSettings({thresholdS}));
    await advanceTime(400);
  }
  await advanceTime(3000);
  const {store} = await reloadStore(app);
  expect(selectSettings(store.getState()).thresholdS).toBe(3.5);
});

it('keeps every value under 1 MB with 10,000 drives in one month', async () => {
  const longNumber = 1234.5678901234567;
  const drives = Array.from({length: 10_000}, (_value, index) =>
    createDrive({
      id: `${index}`.padStart(21, '0'),
      histogram: new Array(9).fill(longNumber),
    }),
  );
  const app = await loadStore({seed: {drives: drives.slice(300)}});
  drives
    .slice(0, 300)
    .forEach(newDrive => app.store.dispatch(addDrive(newDrive)));
  const {store, storage} = await reloadStore(app);
  const byteCounts = Object.values(storage.getItems()).map(value =>
    Buffer.byteLength(value),
  );
  expect(selectDriveCount(store.getState())).toBe(10_000);
  expect(Math.max(...byteCounts)).toBeLessThan(MAX_VALUE_BYTE_COUNT);
});

it('keeps a shard readable when a new drive contains NaN', async () => {
  const app = await loadStore({seed: {drives: [drive]}});
  app.store.dispatch(addDrive(createDrive({durationS: NaN})));
  const {store} = await reloadStore(app);
  expect(selectDrives(store.getState())).toEqual([drive]);
});

describe('a failed write', () => {
  async function failToSaveDrive() {
    const app = await loadStore();
    app.storage.setWritesFailing(true);
    app.store.dispatch(addDrive(drive));
    await advanceTime(3 * WRITE_RETRY_DELAY_MS);
    return app;
  }

  async function recoverStorage(app) {
    app.storage.setWritesFailing(false);
    await advanceTime(WRITE_RETRY_DELAY_MS);
    return app;
  }

  it('is reported', async () => {
    const {store} = await failToSaveDrive();
    expect(selectHasWriteFailed(store.getState())).toBe(true);
  });

  it('keeps the state in memory', async () => {
    const {store} = await failToSaveDrive();
    expect(selectDrives(store.getState())).toEqual([drive]);
  });

  it('is retried until it succeeds', async () => {
    const app = await recoverStorage(await failToSaveDrive());
    const {store} = await reloadStore(app);
    expect(selectDrives(store.getState())).toEqual([drive]);
  });

  it('is no longer reported after a successful retry', async () => {
    const {store} = await recoverStorage(await failToSaveDrive());
    expect(selectHasWriteFailed(store.getState())).toBe(false);
  });
});
