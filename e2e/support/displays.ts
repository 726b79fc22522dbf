import type {Locator, Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {
  openPreview,
  saveScreenshot,
  saveThemedScreenshots,
  test,
} from './preview';

const DISPLAYS: Record<string, PreviewOptions> = {
  default: {},
  small: {phoneName: 'small'},
  'large-text': {device: {fontScale: 2}},
  'high-contrast': {phoneName: 'large', seed: {settings: {highContrast: true}}},
};

interface TestContext {
  page: Page;
  screen: Locator;
  /** Presses the visible screen's control with this accessible name. */
  press(
    name: string | RegExp,
    role?: 'button' | 'radio' | 'switch',
  ): Promise<void>;
  capture(name: string): Promise<void>;
}

/** Declares one test per display, each of which runs the same steps. */
export function testOnEveryDisplay(
  title: string,
  options: PreviewOptions,
  runSteps: (context: TestContext) => Promise<void>,
): void {
  for (const [displayName, display] of Object.entries(DISPLAYS)) {
    test(`${title} (${displayName})`, async ({page}) => {
      const settings = {...options.seed?.settings, ...display.seed?.settings};
      const screen = await openPreview(page, {
        ...options,
        ...display,
        seed: {...options.seed, settings},
      });
      await runSteps({
        page,
        screen,
        press: (name, role = 'button') =>
          screen.getByRole(role, {name}).click(),
        capture: name =>
          displayName === 'default'
            ? saveThemedScreenshots(page, name)
            : saveScreenshot(page, `${name}-${displayName}`),
      });
    });
  }
}
