import {createDriverSeed} from '../../dev/sampleSeed';
import {createDrive, createStoredItems} from '../../dev/seeds';
import {advanceTime, createStore, loadStore} from '../../tests/support/store';
import {selectDrives} from '../drives';
import {selectIsPremium} from '../gates';
import {DEFAULT_SETTINGS, selectSettings, updateSettings} from '../settings';
import {selectCorruptKey, selectReadStatus} from '../storageStatus';
import {selectVehicles} from '../vehicles';
import {decodeValue} from './format';
import {loadWithoutCorruptValues} from './quarantine';
import {validateDrives} from './schema';
import sample from './version1.sample.json';

const SHARD_KEY = 'gapline:drives:2027-01';
const drive = createDrive();
const seed = createDriverSeed({drives: [drive]});

const failReads = ({storage}) => storage.setReadsFailing(true);
const encodeShard = changes =>
  JSON.stringify({version: 1, data: [{...drive, ...changes}]});

it('opens the sample of format version 1', async () => {
  const storedItems = Object.fromEntries(
    Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const {store} = await loadStore({storedItems}, ({billing}) =>
    billing.setReachable(false),
  );
  const state = store.getState();
  expect(selectSettings(state)).toEqual(sample['gapline:settings'].data);
  expect(selectIsPremium(state)).toBe(true);
  expect(selectVehicles(state)).toEqual(sample['gapline:vehicles'].data);
  expect(selectDrives(state)).toMatchObject([
    {
      id: 'running',
      endReason: 'away',
      ...sample['gapline:checkpoint'].data.totals,
    },
    ...sample['gapline:drives:2026-12.2'].data,
    ...sample['gapline:drives:2026-12'].data,
  ]);
});

it('starts from the defaults on empty storage', async () => {
  const {store} = await loadStore();
  expect(selectSettings(store.getState())).toEqual(DEFAULT_SETTINGS);
});

describe('a failed read', () => {
  it('is reported', async () => {
    const {store} = await loadStore({seed}, failReads);
    expect(selectReadStatus(store.getState())).toBe('failed');
  });

  it('holds every write', async () => {
    const {store, storage} = await loadStore({seed}, failReads);
    store.dispatch(updateSettings({soundOn: false}));
    await advanceTime(60_000);
    expect(storage.getItems()).toEqual(createStoredItems(seed));
  });

  it('loads the data on a retry', async () => {
    const {store, storage} = await loadStore({seed}, failReads);
    storage.setReadsFailing(false);
    await store.load();
    expect(selectDrives(store.getState())).toEqual([drive]);
  });
});

describe('a read of two minutes', () => {
  function startSlowLoad() {
    const app = createStore({seed});
    app.storage.setReadDelayMs(60_000);
    app.store.load();
    return app;
  }

  it('holds every write while it runs', async () => {
    const {store, storage} = startSlowLoad();
    store.dispatch(updateSettings({soundOn: false}));
    await advanceTime(119_000);
    expect(storage.getWrittenKeys()).toEqual([]);
  });

  it('loads the data when it ends', async () => {
    const {store} = startSlowLoad();
    await advanceTime(120_000);
    expect(selectDrives(store.getState())).toEqual([drive]);
  });

  it('is not started again by a second load', () => {
    const {store} = startSlowLoad();
    expect(store.load()).toBe(store.load());
  });
});

describe('a corrupt value', () => {
  it.each([
    ['truncated JSON', SHARD_KEY, encodeShard({}).slice(0, -9)],
    ['an empty string', 'gapline:settings', ''],
    ['null', 'gapline:vehicles', 'null'],
    ['a later version', 'gapline:vehicles', '{"version":2,"data":[]}'],
    [
      'a missing field',
      'gapline:entitlement',
      '{"version":1,"data":{"premium":true}}',
    ],
    ['data of another type', 'gapline:checkpoint', '{"version":1,"data":7}'],
    ['a field of another type', SHARD_KEY, encodeShard({durationS: '60'})],
    [
      'an impossible date',
      SHARD_KEY,
      encodeShard({startedAt: '2027-13-01T00:00:00.000Z'}),
    ],
    [
      'a date outside UTC',
      SHARD_KEY,
      encodeShard({startedAt: '2027-01-04T09:12:00+01:00'}),
    ],
    ['a short histogram', SHARD_KEY, encodeShard({histogram: [1]})],
    ['an unknown endReason', SHARD_KEY, encodeShard({endReason: 'other'})],
  ])('with %s is reported and not overwritten', async (_title, key, value) => {
    const {store, storage} = await loadStore({
      seed,
      storedItems: {[key]: value},
    });
    store.dispatch(updateSettings({soundOn: false}));
    await advanceTime(60_000);
    expect(selectCorruptKey(store.getState())).toBe(key);
    expect(storage.getWrittenKeys()).toEqual([]);
  });

  it('is described by its key, field and value', () => {
    expect(() =>
      decodeValue(SHARD_KEY, encodeShard({durationS: '60'}), validateDrives),
    ).toThrow(/gapline:drives:2027-01.*data\[0\]\.durationS.*"60"/);
  });
});

describe('loading without corrupt values', () => {
  const storedItems = {
    'gapline:drives:2026-11': '{first',
    'gapline:checkpoint': '{second',
  };

  it('loads every valid value', async () => {
    const {store} = await loadStore({seed, storedItems});
    await loadWithoutCorruptValues(store);
    expect(selectDrives(store.getState())).toEqual([drive]);
  });

  it('keeps a copy of each corrupt value', async () => {
    const {store, storage} = await loadStore({seed, storedItems});
    await loadWithoutCorruptValues(store);
    expect(Object.values(storage.getItems())).toEqual(
      expect.arrayContaining(['{first', '{second']),
    );
  });

  it('leaves a value in place when its copy cannot be written', async () => {
    const {store, storage} = await loadStore({seed, storedItems});
    storage.setWritesFailing(key => key.startsWith('gapline:corrupt:'));
    await loadWithoutCorruptValues(store);
    expect(storage.getItems()).toMatchObject(storedItems);
  });
});
