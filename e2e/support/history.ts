import type {Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createDriverSeed} from '../../dev/sampleSeed';
import {createDrive, createDriveHistory} from '../../dev/seeds';
import type {Seed} from '../../dev/seeds';
import {openPreview} from './preview';

export const NOW_MS = Date.parse('2027-01-08T12:00:00Z');

export const LAST_DRIVE = createDrive({
  id: 'last-drive',
  startedAt: '2027-01-08T11:12:00.000Z',
  endedAt: '2027-01-08T11:46:00.000Z',
});

export const UNMEASURED_DRIVE = createDrive({
  ...LAST_DRIVE,
  durationS: 262,
  distanceDrivenM: 900,
  medianGapS: null,
  histogram: new Array(9).fill(0),
  belowThresholdS: 0,
  reliableS: 0,
  measuredS: 0,
});

/** A driver with driveCount drives, of which LAST_DRIVE is the newest. */
export function createHistorySeed(driveCount: number, overrides?: Seed): Seed {
  const earlierDrives = createDriveHistory({driveCount, nowMs: NOW_MS}).slice(
    1,
  );
  return createDriverSeed({
    drives: [LAST_DRIVE, ...earlierDrives],
    ...overrides,
  });
}

/** Opens the preview on a fixed date, so that relative dates are the same in every run. */
export async function openOnFixedDate(page: Page, options: PreviewOptions) {
  await page.clock.setSystemTime(NOW_MS);
  return openPreview(page, options);
}
