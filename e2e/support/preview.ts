import path from 'node:path';
import {expect, test as baseTest} from '@playwright/test';
import type {Locator, Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';

export {expect};

/** Fails a test whose page throws. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Opens the preview and returns the visible screen. `options.scene` must be a name. */
export async function openPreview(
  page: Page,
  options: PreviewOptions,
): Promise<Locator> {
  // Without Metro's sockets, a file saved during the run cannot reload the page.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.addInitScript(previewOptions => {
    window.previewOptions = previewOptions;
  }, options);
  await page.goto('/');
  const screen = page.getByTestId('visible-screen');
  await screen.waitFor();
  return screen;
}

export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page
    .locator('#phone')
    .screenshot({path: path.join('screenshots', `${name}.png`)});
}

/** Writes screenshots/NAME-dark.png and screenshots/NAME-light.png. */
export async function saveThemedScreenshots(
  page: Page,
  name: string,
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({colorScheme});
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
}
