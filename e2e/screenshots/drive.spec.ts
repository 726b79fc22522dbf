import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createVehicle} from '../../dev/seeds';
import type {SceneName} from '../../dev/simulation/scenes';
import {openDrivePreview} from '../support/drive';
import {saveScreenshot, test} from '../support/preview';

type Moment = [name: string, scene: SceneName, durationMs: number];

const STATES: Moment[] = [
  ['starting', 'safe', 0],
  ['safe', 'safe', 2500],
  ['following-close', 'followingClose', 2500],
  ['closing-fast', 'approaches', 4500],
  ['uncertain', 'uncertainLead', 1500],
  ['clear-road', 'clearRoad', 1500],
  ['slow-traffic', 'slowTraffic', 1500],
];

const ISSUES: Moment[] = [
  ['dark', 'dark', 2000],
  ['glare', 'glare', 2000],
  ['rain', 'rain', 2500],
  ['tunnel', 'tunnel', 7000],
  ['moved', 'knockedPhone', 9000],
  ['no-speed', 'noSpeed', 4000],
  ['stalled', 'stalledFrames', 6500],
];

const DISPLAYS: Record<string, PreviewOptions> = {
  mirrored: {
    seed: {
      vehicles: [createVehicle({driveSide: 'right'})],
    },
  },
  'color-blind': {seed: {settings: {cbPalette: true}}},
  'high-contrast': {seed: {settings: {highContrast: true}}},
  'high-contrast-color-blind': {
    seed: {settings: {highContrast: true, cbPalette: true}},
  },
  small: {phoneName: 'small'},
  large: {phoneName: 'large', device: {localeTag: 'en-US'}},
  'large-text': {device: {fontScale: 2}},
  'small-large-text': {phoneName: 'small', device: {fontScale: 2}},
  'small-de': {phoneName: 'small', device: {localeTag: 'de-DE'}},
  vi: {device: {localeTag: 'vi-VN'}},
  ja: {device: {localeTag: 'ja-JP'}},
};

test('drive states in both views', async ({page}) => {
  const drive = await openDrivePreview(page);
  for (const [name, scene, durationMs] of STATES) {
    await drive.startDrive(scene, durationMs);
    await saveScreenshot(page, `drive-${name}-camera`);
    if (durationMs > 0) {
      await drive.toggleView();
      await saveScreenshot(page, `drive-${name}-road`);
    }
  }
});

test('drive issues', async ({page}) => {
  const drive = await openDrivePreview(page);
  for (const [name, scene, durationMs] of ISSUES) {
    await drive.startDrive(scene, durationMs);
    await saveScreenshot(page, `drive-issue-${name}`);
  }
});

test('drive while learning, hot, low on battery and muted', async ({page}) => {
  const vehicle = createVehicle({learnedDurationS: 0});
  const drive = await openDrivePreview(page, {seed: {vehicles: [vehicle]}});
  await drive.startDrive('safe', 3500);
  await saveScreenshot(page, 'drive-learning');
  await drive.updateStatus({isHot: true, batteryLevel: 0.07});
  await drive.updateSettings({soundOn: false});
  await saveScreenshot(page, 'drive-hot-low-battery-muted');
});

for (const [display, options] of Object.entries(DISPLAYS)) {
  test(`drive, ${display}`, async ({page}) => {
    const drive = await openDrivePreview(page, options);
    const capture = (name: string) =>
      saveScreenshot(page, `drive-${display}-${name}`);

    await drive.startDrive('safe', 1500);
    await capture('camera');
    await drive.startDrive('approaches', 4200);
    await drive.toggleView();
    await capture('road');
    await drive.updateSettings({largeReadout: true});
    await capture('large-readout');

    await drive.updateStatus({isHot: true});
    await drive.updateSettings({soundOn: false});
    await drive.startDrive('dark', 2000);
    await capture('large-readout-word');
    await drive.updateSettings({largeReadout: false});
    await capture('word');
  });
}
