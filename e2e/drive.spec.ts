import type {Locator} from '@playwright/test';
import {createVehicle} from '../dev/seeds';
import type {SceneName} from '../dev/simulation/scenes';
import {LANGUAGES} from '../i18n/languages';
import type {DeviceStatus} from '../services/device';
import {openDrivePreview} from './support/drive';
import {expect, test} from './support/preview';
import {findTextLayoutProblems} from './support/textLayout';

const HOT = {isHot: true, batteryLevel: 0.8};
const LOW_BATTERY = {isHot: false, batteryLevel: 0.05};
const NORMAL = {isHot: false, batteryLevel: 0.8};

/** Between them, these show every banner and issue, and the longest status chips. */
const MOMENTS: [SceneName, durationMs: number, Partial<DeviceStatus>][] = [
  ['clearRoad', 0, LOW_BATTERY],
  ['safe', 3200, HOT],
  ['approaches', 4200, LOW_BATTERY],
  ['uncertainLead', 1000, NORMAL],
  ['clearRoad', 3200, NORMAL],
  ['slowTraffic', 3200, NORMAL],
  ['dark', 2000, HOT],
  ['glare', 2000, LOW_BATTERY],
  ['rain', 2500, HOT],
  ['tunnel', 7000, HOT],
  ['knockedPhone', 9000, HOT],
  ['noSpeed', 4000, HOT],
  ['stalledFrames', 6500, HOT],
];

/** Each of these takes room from the text. */
const CROWDED_SETTINGS = {cbPalette: true, highContrast: true, soundOn: false};

const DISPLAYS = [
  {phoneName: 'small', fontScale: 1, driveSide: 'left'},
  {phoneName: 'small', fontScale: 2, driveSide: 'right'},
  {phoneName: 'notched', fontScale: 1, driveSide: 'right'},
  {phoneName: 'notched', fontScale: 2, driveSide: 'left'},
] as const;

for (const {phoneName, fontScale, driveSide} of DISPLAYS) {
  test(`no text on Drive clips or overlaps in any language: ${phoneName} phone, text size ${fontScale}`, async ({
    page,
  }) => {
    // Labels then reach their positions without waiting for an animation.
    await page.emulateMedia({reducedMotion: 'reduce'});
    const vehicle = {driveSide, learnedDurationS: 0};
    const drive = await openDrivePreview(page, {
      phoneName,
      hasPicture: false,
      device: {fontScale},
      seed: {settings: CROWDED_SETTINGS, vehicles: [createVehicle(vehicle)]},
    });
    const problems: string[] = [];

    for (const [scene, durationMs, status] of MOMENTS) {
      await drive.updateStatus(status);
      await drive.startDrive(scene, durationMs);
      for (const largeReadout of [true, false]) {
        for (const locale of LANGUAGES) {
          await drive.updateSettings({largeReadout, locale});
          const context = `${locale}, ${scene}${largeReadout ? ', large readout' : ''}`;
          for (const problem of await findTextLayoutProblems(drive.screen)) {
            problems.push(`${context}: ${problem}`);
          }
        }
      }
    }

    expect(problems).toEqual([]);
  });
}

for (const [driveSide, expectedSign] of [
  ['left', -1],
  ['right', 1],
] as const) {
  test(`the gap is on a ${driveSide}-hand driver's side, and the road is not mirrored`, async ({
    page,
  }) => {
    const vehicles = [createVehicle({driveSide})];
    const drive = await openDrivePreview(page, {seed: {vehicles}});
    await drive.startDrive('followingClose', 1500);
    const getLeft = async (locator: Locator) =>
      (await locator.boundingBox())!.x;

    const gapLeft = await getLeft(drive.screen.getByTestId('gap-readout'));
    const stopLeft = await getLeft(drive.screen.getByTestId('stop-button'));
    const leftLaneLabelLeft = await getLeft(drive.screen.getByText(/^17\sm$/));
    const leadLabelLeft = await getLeft(drive.screen.getByText(/^30\sm$/));

    expect(Math.sign(gapLeft - stopLeft)).toBe(expectedSign);
    expect(leftLaneLabelLeft).toBeLessThan(leadLabelLeft);
  });
}

test('holding a finger on the readout mutes without switching views', async ({
  page,
}) => {
  const drive = await openDrivePreview(page);
  await drive.startDrive('safe', 1000);

  await drive.screen.getByTestId('gap-readout').hover({force: true});
  await page.mouse.down();
  await drive.advanceTime(700);
  await page.mouse.up();
  await drive.advanceTime(100);

  await expect(drive.screen.getByLabel('Sound off')).toBeVisible();
  await expect(drive.screen.getByLabel('Camera view')).toBeVisible();
});

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`the gap bar ${isAnimated ? 'moves' : 'stands still'} between samples with reduced motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    const drive = await openDrivePreview(page, {hasPicture: false});
    await drive.startDrive('approaches', 3040);
    const thumb = drive.screen.getByTestId('gap-thumb');
    const initialBox = await thumb.boundingBox();

    await drive.advanceTime(50);

    expect((await thumb.boundingBox())!.x < initialBox!.x).toBe(isAnimated);
  });
}

test('the layout check reports clipped, broken and overlapping text', async ({
  page,
}) => {
  await page.setContent(`
    <main style="width: 300px; height: 200px; font: 20px sans-serif">
      <div style="width: 40px; white-space: nowrap; background: red">Spilling</div>
      <div style="width: 60px; overflow-wrap: anywhere">Unbreakable</div>
      <div>Lower</div><div style="margin-top: -20px">Upper</div>
    </main>`);

  expect(await findTextLayoutProblems(page.locator('main'))).toEqual([
    '"Spilling" is clipped',
    '"Unbreakable" breaks inside a word',
    '"Lower" overlaps "Upper"',
  ]);
});
