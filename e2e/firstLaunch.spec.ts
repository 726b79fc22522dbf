import {expect, openPreview, test} from './support/preview';

const DRIVE_DURATION_MS = 3000;

test('walks from a fresh install through setup, a drive, History and a purchase', async ({
  page,
}) => {
  const screen = await openPreview(page, {
    scene: 'followingClose',
    permissions: {camera: 'requestable', location: 'requestable'},
  });
  const press = (name: string | RegExp) =>
    screen.getByRole('button', {name, exact: true}).click();

  await test.step('safety notice and permissions', async () => {
    await press('Accept');
    await press('Grant: Camera');
    await press(/^Grant: Location/);
    await press('Continue');
  });

  await test.step('vehicle setup', async () => {
    await screen.getByRole('textbox', {name: 'Vehicle name'}).fill('Blue Golf');
    await press('Continue');
    await press('Confirm');
    await press('Finish on my first drive');
    await expect(screen.getByText('Blue Golf')).toBeVisible();
  });

  await test.step('a drive', async () => {
    await press('Start');
    await expect(screen.getByText('Following close')).toBeVisible();
    await page.waitForTimeout(DRIVE_DURATION_MS);
    await press('Stop');
    await expect(screen.getByText(/^1\.[456]$/)).toBeVisible();
    await press('Done');
  });

  await test.step('History', async () => {
    await press('History, 1 drive');
    await expect(screen.getByText(/^Today/)).toBeVisible();
  });

  await test.step('a purchase unlocks monthly trends', async () => {
    await screen.getByRole('radio', {name: 'Monthly, needs Premium'}).click();
    await press(/^Buy/);
    await expect(screen.getByText('Premium is unlocked')).toBeVisible();
    await press('Done');
    const monthly = screen.getByRole('radio', {name: 'Monthly', exact: true});
    await monthly.click();
    await expect(monthly).toBeChecked();
  });
});
