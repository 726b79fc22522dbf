import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createDriverSeed} from '../../dev/sampleSeed';
import {createPremiumEntitlement, createVehicle} from '../../dev/seeds';
import {
  createHistorySeed,
  openOnFixedDate,
  UNMEASURED_DRIVE,
} from '../support/history';
import {saveThemedScreenshots, test} from '../support/preview';

const STATES: Record<string, PreviewOptions> = {
  home: {seed: createHistorySeed(12)},
  'home-no-vehicle': {seed: createDriverSeed({vehicles: []})},
  'home-no-drives': {
    seed: createDriverSeed({vehicles: [createVehicle({learnedDurationS: 0})]}),
    device: {isCharging: true},
  },
  'home-premium-muted': {
    seed: createDriverSeed({
      drives: [UNMEASURED_DRIVE],
      vehicles: [
        createVehicle({
          name: 'Mercedes-Benz Sprinter 316 CDI',
          driveSide: 'right',
        }),
      ],
      entitlement: createPremiumEntitlement(),
      settings: {soundOn: false},
    }),
  },
  'home-high-contrast-color-blind': {
    seed: createHistorySeed(12, {
      settings: {highContrast: true, cbPalette: true},
    }),
  },
  'home-small-no-drives': {seed: createDriverSeed(), phoneName: 'small'},
  'home-small': {seed: createHistorySeed(12), phoneName: 'small'},
  'home-small-large-text': {
    seed: createHistorySeed(12),
    phoneName: 'small',
    device: {fontScale: 2},
  },
  'home-large-text': {seed: createHistorySeed(12), device: {fontScale: 2}},
};

for (const [name, options] of Object.entries(STATES)) {
  test(name, async ({page}) => {
    await openOnFixedDate(page, options);
    await saveThemedScreenshots(page, name);
  });
}

test('home-write-failed', async ({page}) => {
  const screen = await openOnFixedDate(page, STATES.home);
  await page.evaluate(() =>
    window.preview.services.storage.setWritesFailing(true),
  );
  await screen.getByRole('switch').click();
  await screen.getByRole('alert').waitFor();
  await saveThemedScreenshots(page, 'home-write-failed');
});
