import {existsSync} from 'node:fs';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {createDriverSeed} from '../dev/sampleSeed';
import {computeFrameProjection} from '../helpers/frameProjection';
import {expect, openPreview, saveScreenshot, test} from './support/preview';

const SEQUENCE_DIRECTORY = path.resolve('../shared/road-data/images/comma2k19');
const FRAME_SIZE = {widthPx: 1164, heightPx: 874};

// In this frame the radar puts the lead at 37.9 m, and the speed is 17.3 m/s.
const CHECKED_FRAME_NUMBER = 421;
const TRUE_GAP_S = 37.9 / 17.3;
const LEAD_CENTER = {xPx: 592, yPx: 395};

function chooseDirectory(page: Page, directory: string): Promise<void> {
  return page.getByLabel('Recorded sequence').setInputFiles(directory);
}

/** Waits in the page, so that the readout and the bracket belong to the same frame. */
function readDriveAtFrame(page: Page, frameNumber: number) {
  return page
    .waitForFunction(
      minFrameNumber => {
        const status = document.querySelector(
          '#controls [role=status]',
        )?.textContent;
        return (
          Number(status?.match(/frame (\d+)/)?.[1]) >= minFrameNumber && {
            gapLabel: document.querySelector('[data-testid=gap-readout]')
              ?.ariaLabel,
            bracket: document
              .querySelector('[data-testid=lead-bracket]')
              ?.getBoundingClientRect()
              .toJSON(),
            view: document
              .querySelector('#phone canvas')
              ?.getBoundingClientRect()
              .toJSON(),
          }
        );
      },
      frameNumber,
      {timeout: 0},
    )
    .then(handle => handle.jsonValue());
}

test('a directory without a sequence is refused with the reason', async ({
  page,
}) => {
  await openPreview(page, {seed: createDriverSeed()});
  await chooseDirectory(page, path.resolve('e2e/support'));
  await expect(page.locator('#controls').getByRole('alert')).toContainText(
    'support has no input.json',
  );
});

test('real footage is measured on Drive and ends in a Summary', async ({
  page,
}) => {
  test.skip(!existsSync(SEQUENCE_DIRECTORY), `${SEQUENCE_DIRECTORY} is absent`);
  test.slow();
  const screen = await openPreview(page, {seed: createDriverSeed()});
  await chooseDirectory(page, SEQUENCE_DIRECTORY);

  const {gapLabel, bracket, view} = await readDriveAtFrame(
    page,
    CHECKED_FRAME_NUMBER,
  );
  await saveScreenshot(page, 'sequence-drive');
  const gapS = Number(gapLabel.match(/^Time gap: ([\d.]+) seconds/)[1]);
  expect(Math.abs(gapS / TRUE_GAP_S - 1)).toBeLessThan(0.15);
  const {scale, offsetX, offsetY} = computeFrameProjection(FRAME_SIZE, view);
  const leadX = view.left + offsetX + scale * LEAD_CENTER.xPx;
  const leadY = view.top + offsetY + scale * LEAD_CENTER.yPx;
  expect(Math.abs(bracket.left + bracket.width / 2 - leadX)).toBeLessThan(
    bracket.width / 2,
  );
  expect(Math.abs(bracket.top + bracket.height / 2 - leadY)).toBeLessThan(
    bracket.height / 2,
  );

  await screen.getByRole('button', {name: 'Stop'}).click();
  await expect(screen.getByText('Median gap')).toBeVisible();
  await expect(screen.getByText('Not enough data')).toBeHidden();
  await saveScreenshot(page, 'sequence-summary');
});
