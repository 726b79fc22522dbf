import {createDriverSeed} from '../dev/sampleSeed';
import {expect, openPreview, test} from './support/preview';

const PAUSE_DELAY_MS = 3_600_000;
const SLIDE_DURATION_MS = 500;

for (const [reducedMotion, isAnimated] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`a switch's thumb ${isAnimated ? 'slides' : 'jumps'} with reduced motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({reducedMotion});
    await page.clock.install();
    const screen = await openPreview(page, {
      seed: createDriverSeed(),
      routes: [{name: 'Settings'}],
    });
    await page.clock.pauseAt(Date.now() + PAUSE_DELAY_MS);
    const row = screen.getByRole('switch', {name: 'Sound', exact: true});
    const thumb = row.locator('[style*="translateX"]');

    await row.dispatchEvent('click');
    await expect(row).not.toBeChecked();
    const initialBox = await thumb.boundingBox();
    await page.clock.runFor(SLIDE_DURATION_MS);
    const finalBox = await thumb.boundingBox();

    expect(finalBox!.x !== initialBox!.x).toBe(isAnimated);
  });
}
