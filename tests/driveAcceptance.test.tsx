import {createDrive} from '../dev/seeds';
import {STATE_COLORS} from '../helpers/theme/colors';
import {advanceTime, getVisibleScreen, press} from './support/app';
import {queryPart, startDrive} from './support/drive';

const COLORS = STATE_COLORS.dark.standard.normal;
/** The approaches scene is at its shortest gap, 1.0 s, at this time. */
const APPROACH_END_MS = 5000;

function expectBanner(text, color) {
  expect(queryPart('banner')).toHaveTextContent(text);
  expect(queryPart('banner')).toHaveStyle({backgroundColor: color});
}

it('acceptance 4: a lead at 30 m and 20 m/s reads 1.5 s, amber and silent', async () => {
  const {audio} = await startDrive({scene: 'followingClose'}, 10_000);

  expect(queryPart('gap-readout')).toHaveTextContent('1.5s');
  expectBanner('Following close', COLORS.followingClose);
  expect(audio.playedAlerts).toEqual([]);
});

it('acceptance 5: repeated approaches at 4 m/s turn red and sound at most every 20 s', async () => {
  const {audio} = await startDrive({scene: 'approaches'}, APPROACH_END_MS);
  expectBanner('Closing fast', COLORS.closingFast);

  await advanceTime(60_000 - APPROACH_END_MS);

  const [firstMs, secondMs, thirdMs] = audio.playedAlerts.map(
    alert => alert.timestampMs,
  );
  expect(audio.playedAlerts).toHaveLength(3);
  expect(secondMs - firstMs).toBeGreaterThanOrEqual(20_000);
  expect(thirdMs - secondMs).toBeGreaterThanOrEqual(20_000);
});

it('acceptance 6: with sound off the same approaches are red and silent', async () => {
  const {audio} = await startDrive(
    {scene: 'approaches', seed: {settings: {soundOn: false}}},
    APPROACH_END_MS,
  );
  expectBanner('Closing fast', COLORS.closingFast);

  await advanceTime(60_000 - APPROACH_END_MS);

  expect(audio.playedAlerts).toEqual([]);
});

it('acceptance 7: a dark feed shows its chip and a word in place of the number', async () => {
  await startDrive({scene: 'dark'});

  expect(queryPart('chip-dark')).toHaveTextContent(/dark/);
  expect(queryPart('gap-readout')).toHaveTextContent('Moderate');
});

it('acceptance 8: with location denied, speed is a dash, the issue is named and a word is shown', async () => {
  await startDrive({
    scene: 'followingClose',
    permissions: {location: 'blocked'},
  });

  expect(
    getVisibleScreen().getByLabelText('Speed: not available'),
  ).toHaveTextContent('—km/h');
  expect(queryPart('chip-noSpeed')).toBeOnTheScreen();
  expect(queryPart('gap-readout')).toHaveTextContent('Moderate');
});

it('acceptance 9: Stop shows the Summary, and the drive is at the top of History', async () => {
  const olderDrive = createDrive({medianGapS: 3.2});
  await startDrive(
    {scene: 'followingClose', seed: {drives: [olderDrive]}},
    20_300,
  );

  await press('Stop');

  const summary = getVisibleScreen();
  expect(summary.getByLabelText(/^Median gap.* 1\.5 seconds/)).toBeVisible();
  expect(summary.getByRole('img', {name: /1\.5/})).toBeVisible();
  expect(summary.getByLabelText(/^Below 2\.0/)).toHaveTextContent(/00:20100/);
  expect(summary.getByLabelText(/^Measured reliably: 9\d/)).toBeVisible();

  await press('Done');
  await press(/^History/);

  const rows = getVisibleScreen().getAllByRole('button', {name: /reliable$/});
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveAccessibleName(/^Today, 12:00.* 1\.5 seconds/);
});

it.each([
  ['left', 'row'],
  ['right', 'row-reverse'],
])(
  'acceptance 12: a %s-hand-drive vehicle lays the controls out from its side',
  async (driveSide, flexDirection) => {
    await startDrive({scene: 'safe', vehicle: {driveSide}});

    expect(queryPart('top-bar')).toHaveStyle({flexDirection});
    expect(queryPart('bottom-bar')).toHaveStyle({flexDirection});
  },
);
