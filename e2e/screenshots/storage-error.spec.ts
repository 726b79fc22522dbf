import {openPreview, saveThemedScreenshots, test} from '../support/preview';

test('storage that is corrupt, then unreadable', async ({page}) => {
  const screen = await openPreview(page, {
    storedItems: {'gapline:vehicles': '{"version":1,"da'},
  });
  await saveThemedScreenshots(page, 'storage-corrupt');

  await screen.getByRole('button', {name: 'Continue without it'}).click();
  await saveThemedScreenshots(page, 'storage-corrupt-confirmation');
  await page.getByRole('button', {name: 'Cancel'}).last().click();

  await page.evaluate(() =>
    window.preview.services.storage.setReadsFailing(true),
  );
  await screen.getByRole('button', {name: 'Try again'}).click();
  await screen.getByText(/Restart your phone/).waitFor();
  await saveThemedScreenshots(page, 'storage-unreadable');
});
