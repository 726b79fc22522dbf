import type {Locator, Page} from '@playwright/test';
import {createDriverSeed} from '../dev/sampleSeed';
import {MAX_THRESHOLD_S, MIN_THRESHOLD_S} from '../store/settings';
import {expect, openPreview, test} from './support/preview';

function openSettings(page: Page): Promise<Locator> {
  return openPreview(page, {
    seed: createDriverSeed(),
    routes: [{name: 'Settings'}],
  });
}

async function dragThumb(slider: Locator, fromS: number, toS: number) {
  const {mouse} = slider.page();
  const box = (await slider.boundingBox())!;
  const y = box.y + box.height / 2;
  const computeX = (thresholdS: number) =>
    box.x +
    (box.width * (thresholdS - MIN_THRESHOLD_S)) /
      (MAX_THRESHOLD_S - MIN_THRESHOLD_S);
  await mouse.move(computeX(fromS), y);
  await mouse.down();
  await mouse.move(computeX(toS), y, {steps: 20});
  await mouse.up();
}

test('a drag past the end sets the longest gap', async ({page}) => {
  const slider = (await openSettings(page)).getByRole('slider');
  await dragThumb(slider, 2, 4.5);
  await expect(slider).toHaveAttribute('aria-valuetext', '4.0 seconds');
});

test('a dragged value survives a change of layout', async ({page}) => {
  const screen = await openSettings(page);
  const slider = screen.getByRole('slider');
  await dragThumb(slider, 2, 0.5);
  await screen.getByRole('button', {name: 'Lengthen following gap'}).click();
  const highContrast = screen.getByRole('switch', {name: 'High contrast'});
  await highContrast.click();
  await expect(highContrast).toBeChecked();
  await expect(slider).toHaveAttribute('aria-valuetext', '1.1 seconds');
});
