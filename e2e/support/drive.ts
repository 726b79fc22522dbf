import type {Locator, Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createDriverSeed} from '../../dev/sampleSeed';
import type {SceneName} from '../../dev/simulation/scenes';
import type {DeviceStatus} from '../../services/device';
import type {Settings} from '../../store/settings';
import {openPreview} from './preview';

/** The preview's timers are stepped by the test, so that every run shows the same moment. */
export interface DrivePreview {
  screen: Locator;
  /** Starts a new drive, and plays `scene` for durationMs. */
  startDrive(scene: SceneName, durationMs: number): Promise<void>;
  advanceTime(durationMs: number): Promise<void>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  updateStatus(changes: Partial<DeviceStatus>): Promise<void>;
  toggleView(): Promise<void>;
}

const PAUSE_DELAY_MS = 3_600_000;
/** Enough to draw a change while the scene stays at the same moment. */
const ANIMATION_FRAME_MS = 16;
const GESTURE_MS = 300;

/** Opens the preview with its clock paused. */
export async function openDrivePreview(
  page: Page,
  options: PreviewOptions = {},
): Promise<DrivePreview> {
  await page.clock.install();
  const screen = await openPreview(page, {
    ...options,
    seed: createDriverSeed(options.seed),
    routes: [{name: 'SafetyNotice'}],
  });
  await page.clock.pauseAt(Date.now() + PAUSE_DELAY_MS);
  return {
    screen,
    advanceTime: durationMs => page.clock.runFor(durationMs),
    async startDrive(scene, durationMs) {
      await page.getByLabel('Scene').selectOption(scene, {force: true});
      await page.evaluate(() =>
        window.preview.navigation.setRoot({name: 'Drive'}),
      );
      await screen.getByTestId('drive').waitFor();
      await page.clock.runFor(durationMs);
    },
    async updateSettings(changes) {
      await page.evaluate(payload => {
        window.preview.app.store.dispatch({
          type: 'settings/updateSettings',
          payload,
        });
      }, changes);
      await page.clock.runFor(ANIMATION_FRAME_MS);
    },
    async updateStatus(changes) {
      await page.evaluate(
        status => window.preview.services.device.updateStatus(status),
        changes,
      );
      await page.clock.runFor(ANIMATION_FRAME_MS);
    },
    async toggleView() {
      const box = (await screen.boundingBox())!;
      await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
      await page.clock.runFor(GESTURE_MS);
    },
  };
}
