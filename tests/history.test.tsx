import {act, fireEvent, within} from '@testing-library/react-native';
import {SectionList} from 'react-native';
import {Path} from 'react-native-svg';
import {createDriverSeed} from '../dev/sampleSeed';
import {
  createDrive,
  createDriveHistory,
  createPremiumEntitlement,
} from '../dev/seeds';
import {
  advanceTime,
  getVisibleScreen,
  launchApp,
  NOW_MS,
  press,
} from './support/app';

const ROW_HEIGHT = 64;
const VIEWPORT = {width: 390, height: 700};
const entitlement = createPremiumEntitlement();

const createDrives = driveCount =>
  createDriveHistory({driveCount, nowMs: NOW_MS});
const queryButtons = name =>
  getVisibleScreen().queryAllByRole('button', {name});
const getOpenRows = () => queryButtons(/Median gap:/);
const getLockedRows = () => queryButtons(/Unlock with Premium$/);
const getChart = () => getVisibleScreen().getByRole('img');

/** Jest has no layout, so the list is told its size before it renders beyond its first rows. */
async function layOutList(rowCount) {
  const list = getVisibleScreen()
    .UNSAFE_getByType(SectionList)
    .findByType('RCTScrollView');
  fireEvent(list, 'layout', {nativeEvent: {layout: VIEWPORT}});
  fireEvent(list, 'contentSizeChange', VIEWPORT.width, rowCount * ROW_HEIGHT);
  await advanceTime(1000);
  await advanceTime(1000);
}

async function openHistory(seed, localeTag = 'en-GB') {
  const services = await launchApp({
    seed: createDriverSeed(seed),
    device: {localeTag},
  });
  await press(/^History/);
  await layOutList(seed.drives.length);
  return services;
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

function expectPremiumScreen() {
  expect(
    getVisibleScreen().getByRole('button', {name: /^Restore/}),
  ).toBeOnTheScreen();
}

it('acceptance 10: of 12 drives on the free tier 10 are visible, and 2 and the monthly trend are locked', async () => {
  await openHistory({drives: createDrives(12)});
  expect(getOpenRows()).toHaveLength(10);
  expect(getLockedRows()).toHaveLength(2);
  expect(
    getVisibleScreen().getByRole('radio', {name: 'Monthly, needs Premium'}),
  ).not.toBeChecked();
});

describe('the list', () => {
  it('has an empty state', async () => {
    await launchApp({seed: createDriverSeed()});
    await press('History');
    expect(
      getVisibleScreen().getByText('No drives yet — tap Start on Home.'),
    ).toBeOnTheScreen();
  });

  it('gives the date, median gap, duration and coverage, newest first', async () => {
    const drives = [
      createDrive({
        id: 'older',
        startedAt: new Date(2027, 0, 8, 17, 40).toISOString(),
        medianGapS: null,
      }),
      createDrive({
        id: 'newer',
        startedAt: new Date(2027, 0, 13, 8, 12).toISOString(),
      }),
    ];
    await openHistory({drives});
    expect(getOpenRows().map(row => row.props.accessibilityLabel)).toEqual([
      'Today, 08:12, Median gap: 2.4 seconds, 34 minutes · 82% reliable',
      'Friday, 17:40, Median gap: Not enough data, 34 minutes · 82% reliable',
    ]);
  });

  it('opens the Summary of a pressed drive', async () => {
    await openHistory({drives: [createDrive({medianGapS: 3.1})]});
    await pressElement(getOpenRows()[0]);
    expect(
      getVisibleScreen().getByLabelText('Median gap: 3.1 seconds'),
    ).toBeOnTheScreen();
  });

  it('no longer shows a drive that was deleted on its Summary', async () => {
    await openHistory({drives: createDrives(3)});
    await pressElement(getOpenRows()[0]);
    await press('Delete drive');
    expect(getOpenRows()).toHaveLength(2);
  });

  it('renders only a window of 10,000 drives', async () => {
    await openHistory({drives: createDrives(10_000), entitlement});
    expect(getOpenRows().length).toBeLessThan(100);
  });

  it('locks no drive with Premium', async () => {
    await openHistory({drives: createDrives(12), entitlement});
    expect(getOpenRows()).toHaveLength(12);
  });

  it('locks the older drives on a lapse', async () => {
    const {billing} = await openHistory({
      drives: createDrives(12),
      entitlement,
    });
    act(() => billing.refund());
    expect(getLockedRows()).toHaveLength(2);
  });
});

describe('a locked drive', () => {
  it('opens Premium', async () => {
    await openHistory({drives: createDrives(11)});
    await pressElement(getLockedRows()[0]);
    expectPremiumScreen();
  });

  it('can be deleted', async () => {
    await openHistory({drives: createDrives(11)});
    await press(/^Delete drive:/);
    expect(getLockedRows()).toHaveLength(0);
  });
});

describe('the trend', () => {
  const drives = [
    createDrive({startedAt: new Date(2027, 0, 10, 9).toISOString()}),
  ];

  it.each([
    ['en-GB', /Week of 4 Jan: 2.4 seconds. Week of 11 Jan: no data.$/],
    ['en-US', /Week of Jan 3: no data. Week of Jan 10: 2.4 seconds.$/],
  ])(
    'is spoken week by week from the first weekday of %s',
    async (localeTag, expectedName) => {
      await openHistory({drives}, localeTag);
      expect(getChart()).toHaveAccessibleName(expectedName);
    },
  );

  it('labels its newest value', async () => {
    await openHistory({drives});
    fireEvent(getChart(), 'layout', {nativeEvent: {layout: VIEWPORT}});
    expect(
      within(getChart()).getByText('2.4', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('redraws its line when a drive is deleted', async () => {
    const createDriveOn = (day, medianGapS) =>
      createDrive({
        id: `drive-${day}`,
        startedAt: new Date(2027, 0, day, 9).toISOString(),
        medianGapS,
      });
    const readLinePaths = () =>
      getChart()
        .findAllByType(Path)
        .map(path => path.props.d);
    await openHistory({
      drives: [
        createDriveOn(12, 2.8),
        createDriveOn(11, 2.2),
        createDriveOn(5, 2.4),
      ],
    });
    fireEvent(getChart(), 'layout', {nativeEvent: {layout: VIEWPORT}});
    const pathsBefore = readLinePaths();

    await pressElement(getOpenRows()[0]);
    await press('Delete drive');

    expect(readLinePaths()).not.toEqual(pathsBefore);
  });

  it('says so when no week has a median', async () => {
    await openHistory({drives: [createDrive({medianGapS: null})]});
    expect(
      getVisibleScreen().getByText('No measured drives in this period'),
    ).toBeOnTheScreen();
  });

  it('opens Premium for months on the free tier', async () => {
    await openHistory({drives});
    await press(/^Monthly/, 'radio');
    expectPremiumScreen();
  });

  it('shows months with Premium', async () => {
    await openHistory({drives, entitlement});
    await press('Monthly', 'radio');
    expect(getChart()).toHaveAccessibleName(/Jan 2027: 2.4 seconds.$/);
  });

  it('returns from months to weeks on a lapse', async () => {
    const {billing} = await openHistory({drives, entitlement});
    await press('Monthly', 'radio');
    act(() => billing.refund());
    expect(getChart()).toHaveAccessibleName(/^Median gap for each week/);
  });

  it('pages back to the first week with Premium', async () => {
    const firstDrive = createDrive({
      id: 'first',
      startedAt: new Date(2026, 8, 1).toISOString(),
    });
    await openHistory({drives: [...drives, firstDrive], entitlement});
    await press('Show earlier');
    expect(getChart()).toHaveAccessibleName(
      /^Median gap for each week. Week of 31 Aug 2026: 2.4/,
    );
  });
});
