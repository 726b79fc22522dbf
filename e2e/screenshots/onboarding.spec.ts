import type {Page} from '@playwright/test';
import {createDriverSeed} from '../../dev/sampleSeed';
import type {PermissionStatus} from '../../services/permissions';
import {testOnEveryDisplay} from '../support/displays';

async function returnFromSystemSettings(page: Page, status: PermissionStatus) {
  await page.evaluate(nextStatus => {
    window.preview.services.permissions.status = nextStatus;
    window.preview.services.device.setForeground(true);
  }, status);
}

testOnEveryDisplay(
  'first launch',
  {permissions: {camera: 'requestable', location: 'requestable'}},
  async ({page, screen, press, capture}) => {
    await capture('safety-notice');
    await press('Accept');
    await screen.getByText('Two permissions').waitFor();
    await capture('permissions-not-asked');
    await press('Grant: Camera');
    await capture('permissions-camera-granted');
    await returnFromSystemSettings(page, {
      camera: 'granted',
      location: 'blocked',
    });
    await capture('permissions-location-denied');
    await returnFromSystemSettings(page, {
      camera: 'granted',
      location: 'approximate',
    });
    await capture('permissions-location-approximate');
    await returnFromSystemSettings(page, {
      camera: 'granted',
      location: 'granted',
    });
    await capture('permissions-granted');

    await press('Continue');
    await capture('vehicle-form');
    await press('Continue');
    await screen.getByRole('alert').scrollIntoViewIfNeeded();
    await capture('vehicle-form-name-missing');
    await screen
      .getByRole('textbox')
      .fill('The very long name of our family car');
    await capture('vehicle-form-name-too-long');
    await screen.getByRole('textbox').fill('Blue Golf');
    await press('Left-hand drive', 'radio');
    await capture('vehicle-form-filled');
    await press('Set up later');
    await page.getByText('Discard your changes?').waitFor();
    await capture('vehicle-form-discard');
  },
);

testOnEveryDisplay(
  'blocked camera',
  {seed: createDriverSeed(), permissions: {camera: 'blocked'}},
  async ({screen, press, capture}) => {
    await press(/^Start$/);
    await screen.getByText('Camera needed').waitFor();
    await capture('permissions-camera-blocked');
  },
);
