import {createDriverSeed} from '../../dev/sampleSeed';
import {
  createDriveHistory,
  createPremiumEntitlement,
  createVehicle,
} from '../../dev/seeds';
import {testOnEveryDisplay} from '../support/displays';

const DOCUMENT_TITLES = {
  safety: 'Safety notice',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
};

testOnEveryDisplay(
  'settings',
  {seed: createDriverSeed(), routes: [{name: 'Home'}, {name: 'Settings'}]},
  async ({page, screen, press, capture}) => {
    const goBack = () => page.getByRole('button', {name: 'Back'}).click();
    await capture('settings');
    await press('Restore purchases');
    await screen.getByRole('button', {name: 'About'}).scrollIntoViewIfNeeded();
    await capture('settings-nothing-to-restore');

    await press(/^Sound pack/);
    await capture('sound-packs');
    await goBack();
    await press('Sound', 'switch');
    await press(/^Sound pack/);
    await capture('sound-packs-sound-off');
    await goBack();
    await press(/^Language/);
    await capture('language');
    await goBack();
    await press(/^Units/);
    await capture('units');
    await goBack();

    await press('About');
    await capture('about');
    for (const [documentId, title] of Object.entries(DOCUMENT_TITLES)) {
      await press(title);
      await capture(`about-${documentId}`);
      await goBack();
    }
    await press(/^Open-source/);
    await press(/^Inter,/);
    await capture('about-licenses');
  },
);

testOnEveryDisplay(
  'vehicles',
  {
    seed: createDriverSeed({
      entitlement: createPremiumEntitlement(),
      vehicles: [
        createVehicle(),
        createVehicle({
          id: 'vehicle-2',
          name: 'Camper van for summer holidays',
          driveSide: 'right',
          isActive: false,
        }),
      ],
      drives: createDriveHistory({driveCount: 12, nowMs: Date.now()}),
    }),
    routes: [{name: 'Home'}, {name: 'Vehicles'}],
  },
  async ({page, press, capture}) => {
    const confirmDeletion = () =>
      page.getByRole('button', {name: 'Delete vehicle'}).click();
    await capture('vehicles');
    await press('Edit: Blue Golf');
    await capture('vehicle-form-edit');
    await press('Close');
    await page.evaluate(() => window.preview.services.billing.expire());
    await capture('vehicles-read-only');
    await press('Delete: Blue Golf');
    await capture('vehicles-delete');
    await confirmDeletion();
    await press(/^Delete: Camper/);
    await confirmDeletion();
    await capture('vehicles-empty');
  },
);
