import {fireEvent} from '@testing-library/react-native';
import {addDays} from 'date-fns';
import {AccessibilityInfo} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {createDriverSeed} from '../dev/sampleSeed';
import {createDrive} from '../dev/seeds';
import {
  advanceTime,
  getVisibleScreen,
  launchApp,
  NOW_MS,
  press,
  setForeground,
} from './support/app';

async function openSummary(overrides = {}, localeTag = 'en-GB') {
  const seed = createDriverSeed({drives: [createDrive(overrides)]});
  const services = await launchApp({seed, device: {localeTag}});
  await press(/^Last drive/);
  return services;
}

it.each([
  'Median gap: 2.4 seconds',
  'Below 2.0 seconds: 7 minutes, 25%',
  'Measured reliably: 82%',
  'Duration: 34 minutes',
  'Distance: 41.6 kilometres',
])('has a figure that is spoken as "%s"', async label => {
  await openSummary();
  expect(getVisibleScreen().getByLabelText(label)).toBeOnTheScreen();
});

it('shows the time below the threshold as mm:ss', async () => {
  await openSummary({belowThresholdS: 438});
  expect(getVisibleScreen().getByText('07:18')).toBeOnTheScreen();
});

it('shows the threshold of the drive, not the current setting', async () => {
  await openSummary({thresholdS: 3.2});
  expect(getVisibleScreen().getByText('Below 3.2 s')).toBeOnTheScreen();
});

it('shows the distance in miles in the US', async () => {
  await openSummary({}, 'en-US');
  expect(
    getVisibleScreen().getByLabelText('Distance: 25.8 miles'),
  ).toBeOnTheScreen();
});

it('speaks the share of each histogram bin that has time', async () => {
  await openSummary({histogram: [0, 0, 0, 25, 0, 0, 0, 0, 75], measuredS: 100});
  expect(getVisibleScreen().getByRole('img')).toHaveAccessibleName(
    'Share of measured time at each gap. 1.5 seconds to 2.0 seconds: 25%. 4.0 seconds or more: 75%.',
  );
});

it('shows "Not enough data" and no histogram for a drive without a median', async () => {
  await openSummary({
    medianGapS: null,
    measuredS: 0,
    histogram: new Array(9).fill(0),
  });
  expect(getVisibleScreen().getByText('Not enough data')).toBeOnTheScreen();
  expect(getVisibleScreen().queryByRole('img')).toBeNull();
});

it('gives no time below the threshold for a drive that was not measured', async () => {
  await openSummary({medianGapS: null, measuredS: 0, belowThresholdS: 0});
  expect(
    getVisibleScreen().getByLabelText('Below 2.0 seconds: Not enough data'),
  ).toBeOnTheScreen();
});

it('marks each histogram bin with a shape in the colour-blind palette', async () => {
  await launchApp({
    seed: createDriverSeed({
      drives: [createDrive()],
      settings: {cbPalette: true},
    }),
  });
  await press(/^Last drive/);
  fireEvent(getVisibleScreen().getByRole('img'), 'layout', {
    nativeEvent: {layout: {width: 310}},
  });
  const markerCounts = ['closingFast', 'followingClose', 'safe'].map(
    zone =>
      getVisibleScreen().getAllByTestId(`zone-marker-${zone}`, {
        includeHiddenElements: true,
      }).length,
  );
  expect(markerCounts).toEqual([2, 2, 5]);
});

it.each([
  ['away', 'Stopped automatically'],
  ['interrupted', 'Drive interrupted'],
  ['cameraError', 'The camera stopped working'],
  ['modelError', 'Vehicle detection stopped working'],
])('explains the endReason %s', async (endReason, expectedTitle) => {
  await openSummary({endReason});
  expect(getVisibleScreen().getByText(expectedTitle)).toBeOnTheScreen();
});

it('returns to Home on Done', async () => {
  await openSummary();
  await press('Done');
  expect(
    getVisibleScreen().getByRole('button', {name: 'Start'}),
  ).toBeOnTheScreen();
});

it('is dated yesterday after a night in the background', async () => {
  const services = await openSummary({
    startedAt: new Date(NOW_MS).toISOString(),
  });
  const mergeOptions = jest.spyOn(Navigation, 'mergeOptions');
  jest.setSystemTime(addDays(NOW_MS, 1));
  await setForeground(services, true);
  const [, {topBar}] = mergeOptions.mock.lastCall;
  expect(topBar.subtitle.text).toBe('Yesterday, 12:00 · Blue Golf');
});

describe('Delete drive', () => {
  async function deleteFromSummary() {
    await openSummary();
    await press('Delete drive');
  }

  it('returns to Home without the drive', async () => {
    await deleteFromSummary();
    expect(getVisibleScreen().getByText('No drives yet')).toBeOnTheScreen();
  });

  it('can be undone from another screen', async () => {
    await deleteFromSummary();
    await press('History');
    await advanceTime(4900);
    await press('Undo');
    expect(
      getVisibleScreen().getByRole('button', {name: /Median gap: 2.4/}),
    ).toBeOnTheScreen();
  });

  it('is announced once, though a covered screen shows the notice too', async () => {
    await openSummary();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await press('Delete drive');
    await press('History');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Drive deleted'],
    ]);
  });

  it('cannot be undone after 5 s', async () => {
    await deleteFromSummary();
    await advanceTime(5000);
    expect(getVisibleScreen().queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});
