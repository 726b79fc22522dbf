import type {Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createDriverSeed} from '../../dev/sampleSeed';
import {createDriveHistory, createPremiumEntitlement} from '../../dev/seeds';
import {
  createHistorySeed,
  NOW_MS,
  openOnFixedDate,
  UNMEASURED_DRIVE,
} from '../support/history';
import {saveThemedScreenshots, test} from '../support/preview';

const sparseDrives = createDriveHistory({driveCount: 14, nowMs: NOW_MS}).filter(
  (_drive, index) => [1, 5, 6, 7, 13].includes(index),
);

const STATES: Record<string, PreviewOptions> = {
  'history-empty': {seed: createDriverSeed()},
  'history-first-drive': {seed: createHistorySeed(1)},
  'history-not-enough-data': {
    seed: createDriverSeed({drives: [UNMEASURED_DRIVE]}),
  },
  'history-empty-weeks': {seed: createDriverSeed({drives: sparseDrives})},
  'history-high-contrast': {
    seed: createHistorySeed(14, {settings: {highContrast: true}}),
  },
  'history-small': {seed: createHistorySeed(14), phoneName: 'small'},
  'history-small-large-text': {
    seed: createHistorySeed(14),
    phoneName: 'small',
    device: {fontScale: 2},
  },
  'history-large-text': {seed: createHistorySeed(14), device: {fontScale: 2}},
};

function openHistory(page: Page, options: PreviewOptions) {
  return openOnFixedDate(page, {
    ...options,
    routes: [{name: 'Home'}, {name: 'History'}],
  });
}

for (const [name, options] of Object.entries(STATES)) {
  test(name, async ({page}) => {
    await openHistory(page, options);
    await saveThemedScreenshots(page, name);
  });
}

test('history on the free tier', async ({page}) => {
  const screen = await openHistory(page, {seed: createHistorySeed(14)});
  await saveThemedScreenshots(page, 'history');
  const deleteButton = screen
    .getByRole('button', {name: /^Delete drive/})
    .last();
  await deleteButton.scrollIntoViewIfNeeded();
  await saveThemedScreenshots(page, 'history-locked');
  await deleteButton.click();
  await saveThemedScreenshots(page, 'history-undo');
});

test('history with Premium', async ({page}) => {
  const screen = await openHistory(page, {
    seed: createHistorySeed(160, {entitlement: createPremiumEntitlement()}),
  });
  await saveThemedScreenshots(page, 'history-premium-weekly');
  await screen.getByRole('radio', {name: 'Monthly'}).click();
  await saveThemedScreenshots(page, 'history-premium-monthly');
});
