import {createDrive, createPremiumEntitlement} from '../dev/seeds';
import {loadStore, NOW_MS} from '../tests/support/store';
import {selectMonthlyTrend, selectWeeklyTrend} from './trends';

const SUNDAY = 0;
const MONDAY = 1;

/** Each entry is a drive's local start time and its median. */
async function loadState(entries, entitlement?) {
  const drives = entries.map(([localTime, medianGapS], index) =>
    createDrive({
      id: `drive-${index}`,
      startedAt: new Date(localTime).toISOString(),
      medianGapS,
    }),
  );
  const {store} = await loadStore({seed: {drives, entitlement}});
  return store.getState();
}

function getWeeklyMedians(state, weekStartsOn = MONDAY) {
  return selectWeeklyTrend(state, NOW_MS, weekStartsOn).map(
    point => point.medianGapS,
  );
}

it.each([
  [[1, 10, 2], 2],
  [[1, 10, 2, 3], 2.5],
  [[null, 3, null], 3],
])(
  'gives a week with medians %j the median %p',
  async (mediansS, expectedS) => {
    const state = await loadState(
      mediansS.map(medianS => ['2027-01-12T08:00', medianS]),
    );
    expect(getWeeklyMedians(state).at(-1)).toBe(expectedS);
  },
);

it('leaves a week without drives empty', async () => {
  const state = await loadState([
    ['2027-01-12T08:00', 2],
    ['2026-12-29T08:00', 3],
  ]);
  expect(getWeeklyMedians(state)).toEqual([null, null, null, 3, null, 2]);
});

it.each([
  [MONDAY, [2, null]],
  [SUNDAY, [null, 2]],
])(
  'assigns a Sunday drive by weekStartsOn %i',
  async (weekStartsOn, expected) => {
    const state = await loadState([['2027-01-10T23:59', 2]]);
    expect(getWeeklyMedians(state, weekStartsOn).slice(-2)).toEqual(expected);
  },
);

it('includes the first instant of a week in that week', async () => {
  const state = await loadState([['2027-01-11T00:00', 2]]);
  expect(getWeeklyMedians(state).at(-1)).toBe(2);
});

it('uses locked drives too', async () => {
  const newerEntries = new Array(10).fill(['2027-01-12T08:00', 2]);
  const state = await loadState([...newerEntries, ['2027-01-05T08:00', 3]]);
  expect(getWeeklyMedians(state).slice(-2)).toEqual([3, 2]);
});

it('covers the last 6 weeks on the free tier', async () => {
  const state = await loadState([['2026-10-13T08:00', 3]]);
  expect(getWeeklyMedians(state)).toEqual(new Array(6).fill(null));
});

it('covers every week since the first drive with Premium', async () => {
  const state = await loadState(
    [['2026-10-13T08:00', 3]],
    createPremiumEntitlement(),
  );
  expect(getWeeklyMedians(state)).toEqual([3, ...new Array(13).fill(null)]);
});

it('groups the monthly trend by local calendar month', async () => {
  const state = await loadState([
    ['2026-12-31T23:59', 3],
    ['2027-01-01T00:00', 2],
  ]);
  expect(selectMonthlyTrend(state, NOW_MS).slice(-2)).toEqual([
    {startMs: new Date(2026, 11, 1).getTime(), medianGapS: 3},
    {startMs: new Date(2027, 0, 1).getTime(), medianGapS: 2},
  ]);
});
