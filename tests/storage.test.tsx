import {fireEvent, screen} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {createDrive, createTotals} from '../dev/seeds';
import {WRITE_RETRY_DELAY_MS} from '../store/persistence/writer';
import {advanceTime, getVisibleScreen, launchApp, press} from './support/app';

const seed = createDriverSeed({drives: [createDrive()]});

const getButton = name => getVisibleScreen().getByRole('button', {name});

describe('a failed read', () => {
  const launchWithFailingReads = () =>
    launchApp({seed}, ({storage}) => storage.setReadsFailing(true));

  it('shows an error instead of the first launch', async () => {
    await launchWithFailingReads();
    expect(
      getVisibleScreen().getByText('Couldn’t open your data'),
    ).toBeOnTheScreen();
  });

  it('opens Home with the data after a successful retry', async () => {
    const {storage} = await launchWithFailingReads();
    storage.setReadsFailing(false);
    await press('Try again');
    expect(getButton('History, 1 drive')).toBeOnTheScreen();
  });

  it('says what to do after a failed retry', async () => {
    await launchWithFailingReads();
    await press('Try again');
    expect(
      getVisibleScreen().getByText(/Restart your phone/),
    ).toBeOnTheScreen();
  });
});

it('continues without a corrupt value after a confirmation', async () => {
  await launchApp({seed, storedItems: {'gapline:drives:2026-12': '{"vers'}});
  await press('Continue without it');
  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
  await advanceTime();
  expect(getButton('History, 1 drive')).toBeOnTheScreen();
});

it('shows a failed write until a retry succeeds', async () => {
  const {storage} = await launchApp({seed});
  storage.setWritesFailing(true);
  await press('Alert sound', 'switch');
  const error = getVisibleScreen().getByText(/aren’t saved yet/);
  storage.setWritesFailing(false);
  await advanceTime(WRITE_RETRY_DELAY_MS);
  expect(error).not.toBeOnTheScreen();
});

it('writes only aggregates during a drive: no coordinate, frame, box or sample', async () => {
  const {storage} = await launchApp({
    seed: createDriverSeed(),
    scene: 'followingClose',
  });
  const setItem = jest.spyOn(storage, 'setItem');
  await press('Start');
  await advanceTime(20_000);
  await press('Stop');

  const fieldNames = new Set();
  for (const [, value] of setItem.mock.calls) {
    JSON.parse(value, (name, fieldValue) => {
      fieldNames.add(name);
      return fieldValue;
    });
  }
  const binIndexes = Object.keys(createTotals().histogram);
  const envelopeNames = ['', 'version', 'data'];
  const checkpointNames = [
    'totals',
    'updatedAt',
    'pausedAt',
    'startedAsPremium',
  ];
  expect(fieldNames).toEqual(
    new Set([
      ...envelopeNames,
      ...checkpointNames,
      ...binIndexes,
      ...Object.keys(createDrive()),
    ]),
  );
});
