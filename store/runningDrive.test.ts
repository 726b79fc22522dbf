import {createDriverSeed} from '../dev/sampleSeed';
import {createTotals, createVehicle} from '../dev/seeds';
import {
  advanceTime,
  loadStore,
  NOW_MS,
  reloadStore,
} from '../tests/support/store';
import {selectCheckpoint, selectIsAwayLimitExceeded} from './checkpoint';
import {selectDrives} from './drives';
import {checkpointDrive, finishDrive, startDrive} from './runningDrive';
import {selectRecoveredDriveId} from './storageStatus';

const MINUTE_MS = 60_000;
const CHECKPOINT_TOTALS = createTotals({durationS: 60});
const FINAL_TOTALS = createTotals({durationS: 70});
const CHECKPOINT_AT = new Date(NOW_MS + MINUTE_MS).toISOString();

async function startApp() {
  const app = await loadStore({
    seed: createDriverSeed({settings: {thresholdS: 2.5}}),
  });
  app.store.dispatch(startDrive(createTotals({durationS: 0})));
  return app;
}

/** Starts a drive and checkpoints it after a minute. */
async function driveUntilCheckpoint({isPaused = false} = {}) {
  const app = await startApp();
  await advanceTime(MINUTE_MS);
  app.store.dispatch(checkpointDrive(CHECKPOINT_TOTALS, {isPaused}));
  await advanceTime();
  return app;
}

describe('finishing', () => {
  it('saves the totals with the vehicle, threshold and times', async () => {
    const {store} = await driveUntilCheckpoint();
    await advanceTime(10_000);
    const id = store.dispatch(finishDrive(FINAL_TOTALS, 'stopped'));
    expect(selectDrives(store.getState())).toEqual([
      {
        ...FINAL_TOTALS,
        id,
        vehicleId: createVehicle().id,
        thresholdS: 2.5,
        startedAt: new Date(NOW_MS).toISOString(),
        endedAt: new Date(NOW_MS + 70_000).toISOString(),
        endReason: 'stopped',
      },
    ]);
  });

  it('saves one drive when it is finished twice', async () => {
    const {store} = await driveUntilCheckpoint();
    store.dispatch(finishDrive(FINAL_TOTALS, 'stopped'));
    store.dispatch(finishDrive(FINAL_TOTALS, 'cameraError'));
    expect(selectDrives(store.getState())).toHaveLength(1);
  });

  it('ignores a checkpoint after the finish', async () => {
    const {store} = await driveUntilCheckpoint();
    store.dispatch(finishDrive(FINAL_TOTALS, 'stopped'));
    store.dispatch(checkpointDrive(FINAL_TOTALS, {isPaused: true}));
    expect(selectCheckpoint(store.getState())).toBeNull();
  });

  it('ends a paused drive at the time of the pause', async () => {
    const {store} = await driveUntilCheckpoint({isPaused: true});
    await advanceTime(11 * MINUTE_MS);
    store.dispatch(finishDrive(CHECKPOINT_TOTALS, 'away'));
    expect(selectDrives(store.getState())[0].endedAt).toBe(CHECKPOINT_AT);
  });
});

describe('the away limit', () => {
  it('counts from the first paused checkpoint', async () => {
    const {store} = await driveUntilCheckpoint({isPaused: true});
    await advanceTime(10 * MINUTE_MS + 1);
    store.dispatch(checkpointDrive(CHECKPOINT_TOTALS, {isPaused: true}));
    expect(selectIsAwayLimitExceeded(store.getState(), Date.now())).toBe(true);
  });

  it('no longer counts after a resume', async () => {
    const {store} = await driveUntilCheckpoint({isPaused: true});
    store.dispatch(checkpointDrive(CHECKPOINT_TOTALS, {isPaused: false}));
    await advanceTime(11 * MINUTE_MS);
    expect(selectIsAwayLimitExceeded(store.getState(), Date.now())).toBe(false);
  });
});

describe('after a kill', () => {
  it('saves the drive up to its last checkpoint', async () => {
    const {store} = await reloadStore(await driveUntilCheckpoint(), MINUTE_MS);
    expect(selectDrives(store.getState())).toMatchObject([
      {
        ...CHECKPOINT_TOTALS,
        id: selectRecoveredDriveId(store.getState()),
        endedAt: CHECKPOINT_AT,
      },
    ]);
  });

  it.each([
    [false, 60 * MINUTE_MS, 'interrupted'],
    [true, 10 * MINUTE_MS, 'interrupted'],
    [true, 10 * MINUTE_MS + 1, 'away'],
  ])(
    'with isPaused %p and %i ms of downtime, ends as %s',
    async (isPaused, downtimeMs, expectedReason) => {
      const app = await driveUntilCheckpoint({isPaused});
      const {store} = await reloadStore(app, downtimeMs);
      expect(selectDrives(store.getState())[0].endReason).toBe(expectedReason);
    },
  );

  it('recovers the drive only at the first launch', async () => {
    const recoveredApp = await reloadStore(await driveUntilCheckpoint());
    const {store} = await reloadStore(recoveredApp);
    expect(selectRecoveredDriveId(store.getState())).toBeNull();
    expect(selectDrives(store.getState())).toHaveLength(1);
  });

  it('saves nothing when no time was checkpointed', async () => {
    const {store} = await reloadStore(await startApp());
    expect(selectDrives(store.getState())).toEqual([]);
  });

  it.each([
    [
      'before the shard is written',
      'gapline:drives:2027-01',
      CHECKPOINT_TOTALS,
    ],
    ['before the checkpoint is removed', 'gapline:checkpoint', FINAL_TOTALS],
  ])(
    '%s, holds the drive exactly once',
    async (_title, unwrittenKey, expectedTotals) => {
      const app = await driveUntilCheckpoint();
      app.storage.setWritesFailing(key => key === unwrittenKey);
      app.store.dispatch(finishDrive(FINAL_TOTALS, 'stopped'));
      const {store} = await reloadStore(app);
      expect(selectDrives(store.getState())).toMatchObject([expectedTotals]);
    },
  );
});

it('saves an unfinished drive before it starts the next', async () => {
  const {store} = await driveUntilCheckpoint();
  store.dispatch(startDrive(createTotals({durationS: 0})));
  expect(selectDrives(store.getState())).toMatchObject([CHECKPOINT_TOTALS]);
});
