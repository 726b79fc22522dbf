import type {Locator, Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createDriverSeed} from '../../dev/sampleSeed';
import {expect, openPreview, saveScreenshot, test} from '../support/preview';

const VARIANTS: Record<string, PreviewOptions> = {
  notched: {},
  small: {phoneName: 'small'},
  large: {phoneName: 'large'},
  'large-text': {device: {fontScale: 2}},
  'small-large-text': {phoneName: 'small', device: {fontScale: 2}},
  'high-contrast': {seed: createDriverSeed({settings: {highContrast: true}})},
};

function openCalibration(
  page: Page,
  options: PreviewOptions,
): Promise<Locator> {
  return openPreview(page, {
    seed: createDriverSeed(),
    routes: [
      {
        name: 'Calibration',
        props: {details: {name: 'Blue Golf', driveSide: 'left'}},
      },
    ],
    ...options,
  });
}

/** Confirms the hood and lane step. Its button is found by position, in any language. */
async function confirmGuides(screen: Locator): Promise<void> {
  await screen.getByRole('checkbox').waitFor();
  await screen.getByRole('button').first().click();
}

for (const [variant, options] of Object.entries(VARIANTS)) {
  test(`calibration steps, ${variant}`, async ({page}) => {
    const screen = await openCalibration(page, {
      ...options,
      scene: 'parkedRolled',
    });
    await screen.getByText('6°').waitFor();
    await saveScreenshot(page, `calibration-level-${variant}`);

    await page.getByLabel('Scene').selectOption('parkedLevel');
    await screen.getByRole('checkbox').waitFor();
    await saveScreenshot(page, `calibration-guides-${variant}`);

    await confirmGuides(screen);
    await screen.getByRole('timer').waitFor();
    await saveScreenshot(page, `calibration-learn-needs-speed-${variant}`);
  });
}

test('calibration while holding level', async ({page}) => {
  const screen = await openCalibration(page, {scene: 'parkedRolled'});
  await page.getByLabel('Scene').selectOption('parkedLevel');
  await screen.getByText('0°').waitFor();
  await page.waitForTimeout(1200);
  await saveScreenshot(page, 'calibration-level-holding');
});

test('calibration with the lane left of centre and no hood', async ({page}) => {
  const screen = await openCalibration(page, {scene: 'parkedLevel'});
  const handle = screen.getByRole('slider', {name: /lane/});
  await handle.hover();
  const {x, y} = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x - 50, y, {steps: 8});
  await page.mouse.up();
  await expect(handle).toHaveAttribute(
    'aria-valuetext',
    /^4[12]% from the left/,
  );
  await screen.getByRole('checkbox').click();
  await saveScreenshot(page, 'calibration-guides-no-hood');
});

test('calibration while learning, and complete', async ({page}) => {
  const screen = await openCalibration(page, {scene: 'safe'});
  await confirmGuides(screen);
  await screen.getByRole('timer').getByText(/^1\d$/).waitFor();
  await saveScreenshot(page, 'calibration-learn');
  await screen.getByRole('timer').waitFor({state: 'hidden'});
  await saveScreenshot(page, 'calibration-learn-complete');
});

test('calibration without location', async ({page}) => {
  const screen = await openCalibration(page, {
    scene: 'parkedLevel',
    permissions: {location: 'blocked'},
  });
  await confirmGuides(screen);
  await screen.getByRole('button', {name: 'Open Settings'}).waitFor();
  await saveScreenshot(page, 'calibration-learn-needs-location');
});

test('calibration without camera permission', async ({page}) => {
  const screen = await openCalibration(page, {
    permissions: {camera: 'blocked'},
  });
  await screen.getByText('Camera access is off').waitFor();
  await saveScreenshot(page, 'calibration-camera-blocked');
});

test('calibration after a camera failure', async ({page}) => {
  const screen = await openCalibration(page, {scene: 'parkedRolled'});
  await screen.getByText('6°').waitFor();
  await page.evaluate(() =>
    window.preview.services.feed.emitFailure({
      source: 'camera',
      error: new Error('Camera in use'),
    }),
  );
  await screen.getByText('The camera stopped').waitFor();
  await saveScreenshot(page, 'calibration-camera-failure');
});
