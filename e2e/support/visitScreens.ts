import type {Page} from '@playwright/test';
import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createVehicle} from '../../dev/seeds';
import type {Language} from '../../i18n/languages';
import {PRODUCT_IDS} from '../../services/billing';
import type {Route} from '../../services/navigator';
import {
  createHistorySeed,
  LAST_DRIVE,
  openOnFixedDate,
  UNMEASURED_DRIVE,
} from './history';
import {createScreenDriver} from './screenDriver';
import type {InspectState, ScreenDriver} from './screenDriver';

const HOME: Route = {name: 'Home'};
const GRANTED = {camera: 'granted', location: 'granted'} as const;
const DOCUMENT_IDS = ['safety', 'terms', 'privacy', 'licenses'] as const;
const LEARNING_DURATION_MS = 40_000;

const INTERRUPTED_DRIVE = {
  ...UNMEASURED_DRIVE,
  id: 'interrupted-drive',
  startedAt: '2027-01-08T07:00:00.000Z',
  endedAt: '2027-01-08T07:05:00.000Z',
  endReason: 'interrupted',
} as const;

/** A free-tier user, so that locked drives and a read-only vehicle show. */
function createSeed(language: Language): PreviewOptions['seed'] {
  const seed = createHistorySeed(14, {
    settings: {locale: language},
    vehicles: [
      createVehicle(),
      createVehicle({id: 'vehicle-2', name: 'Camper', isActive: false}),
    ],
  });
  return {...seed, drives: [...seed.drives!, INTERRUPTED_DRIVE]};
}

async function visitOnboarding(driver: ScreenDriver): Promise<void> {
  await driver.open({name: 'SafetyNotice'});
  await driver.inspect('safety-notice');
  await driver.setPermissions({camera: 'granted', location: 'requestable'});
  await driver.open({name: 'Permissions', props: {purpose: 'onboarding'}});
  await driver.inspect('permissions');
  await driver.setPermissions({camera: 'blocked', location: 'approximate'});
  await driver.open({name: 'Permissions', props: {purpose: 'cameraRequired'}});
  await driver.inspect('permissions-blocked');
  await driver.setPermissions(GRANTED);
  await driver.open({name: 'VehicleForm', props: {mode: 'onboarding'}});
  await driver.inspect('vehicle-form');
  await driver.press('vehicleForm.continue');
  await driver.waitForText('vehicleForm.nameRequired');
  await driver.inspect('vehicle-form-name-missing');
  await driver.open({name: 'StorageError'});
  await driver.inspect('storage-error');
}

async function visitDrives(driver: ScreenDriver): Promise<void> {
  await driver.open(HOME);
  await driver.inspect('home');
  await driver.open({name: 'History'}, HOME);
  await driver.inspect('history');
  await driver.open({name: 'Summary', props: {driveId: LAST_DRIVE.id}}, HOME);
  await driver.inspect('summary');
  const props = {driveId: INTERRUPTED_DRIVE.id, hasPhoneMoved: true};
  await driver.open({name: 'Summary', props}, HOME);
  await driver.inspect('summary-interrupted');
}

async function visitSettings(driver: ScreenDriver): Promise<void> {
  const screenNames = {
    settings: 'Settings',
    'sound-packs': 'SoundPacks',
    language: 'Language',
    units: 'Units',
    about: 'About',
  } as const;
  for (const [stateName, name] of Object.entries(screenNames)) {
    await driver.open({name}, HOME);
    await driver.inspect(stateName);
  }
  for (const documentId of DOCUMENT_IDS) {
    await driver.open({name: 'LegalDocument', props: {documentId}}, HOME);
    await driver.inspect(`about-${documentId}`);
  }
}

async function visitPremium(driver: ScreenDriver): Promise<void> {
  await driver.open({name: 'Premium'});
  await driver.waitForText('premium.yearlyTerms');
  await driver.inspect('premium');
  await driver.page.evaluate(
    productId => window.preview.services.billing.setOwnedProduct(productId),
    PRODUCT_IDS.yearly,
  );
  await driver.press('premium.restore');
  await driver.waitForText('premium.unlockedTitle');
  await driver.inspect('premium-unlocked');

  await driver.page.evaluate(() => {
    window.preview.services.billing.expire();
    window.preview.services.billing.setReachable(false);
  });
  await driver.open({name: 'Premium'});
  await driver.waitForText('premium.unreachableTitle');
  await driver.inspect('premium-unreachable');
}

async function visitCalibration(driver: ScreenDriver): Promise<void> {
  const route: Route = {name: 'Calibration', props: {vehicleId: 'vehicle-1'}};
  await driver.setPermissions({...GRANTED, camera: 'blocked'});
  await driver.open(route);
  await driver.waitForText('calibration.cameraPermissionTitle');
  await driver.inspect('calibration-camera-blocked');

  await driver.setPermissions({...GRANTED, location: 'requestable'});
  await driver.screen.getByText('6°').waitFor();
  await driver.inspect('calibration-level');
  await driver.setScene('parkedLevel');
  await driver.waitForText('calibration.guidesTitle');
  await driver.inspect('calibration-guides');
  await driver.press('calibration.confirm');
  await driver.waitForText('calibration.needsLocation');
  await driver.inspect('calibration-needs-location');
  await driver.setPermissions(GRANTED);
  await driver.screen.getByRole('timer').waitFor();
  await driver.inspect('calibration-learn');

  await driver.setScene('safe');
  await driver.page.clock.runFor(LEARNING_DURATION_MS);
  await driver.waitForText('calibration.learnedTitle');
  await driver.inspect('calibration-complete');
}

/** Deletes both vehicles, and with them every drive. */
async function visitVehicles(driver: ScreenDriver): Promise<void> {
  await driver.open({name: 'Vehicles'}, HOME);
  await driver.inspect('vehicles');
  await driver.press('vehicles.delete');
  await driver.inspectDialog('vehicles-delete');
  await driver.press('vehicles.deleteConfirm');
  await driver.open(HOME);
  await driver.inspect('home-no-drives');

  await driver.open({name: 'Vehicles'}, HOME);
  await driver.press('vehicles.delete');
  await driver.press('vehicles.deleteConfirm');
  await driver.inspect('vehicles-empty');
  await driver.open(HOME);
  await driver.inspect('home-no-vehicle');
  await driver.open({name: 'History'}, HOME);
  await driver.inspect('history-empty');
}

/** Visits every screen except Drive in one page load, and calls inspectState on each. */
export async function visitScreens(
  page: Page,
  language: Language,
  display: Pick<PreviewOptions, 'phoneName' | 'device' | 'hasPicture'>,
  inspectState: InspectState,
): Promise<void> {
  await openOnFixedDate(page, {
    ...display,
    seed: createSeed(language),
    scene: 'parkedRolled',
  });
  const driver = createScreenDriver(page, language, inspectState);
  await visitOnboarding(driver);
  await visitDrives(driver);
  await visitSettings(driver);
  await visitPremium(driver);
  await visitCalibration(driver);
  await visitVehicles(driver);
}
