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
import {createTourDriver} from './tourDriver';
import type {InspectState, TourDriver} from './tourDriver';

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

/** A free-tier driver, so that locked drives and a read-only vehicle show. */
function createTourSeed(language: Language): PreviewOptions['seed'] {
  const seed = createHistorySeed(14, {
    settings: {locale: language},
    vehicles: [
      createVehicle(),
      createVehicle({id: 'vehicle-2', name: 'Camper', isActive: false}),
    ],
  });
  return {...seed, drives: [...seed.drives!, INTERRUPTED_DRIVE]};
}

async function visitOnboarding(tour: TourDriver): Promise<void> {
  await tour.open({name: 'SafetyNotice'});
  await tour.inspect('safety-notice');
  await tour.setPermissions({camera: 'granted', location: 'requestable'});
  await tour.open({name: 'Permissions', props: {purpose: 'onboarding'}});
  await tour.inspect('permissions');
  await tour.setPermissions({camera: 'blocked', location: 'approximate'});
  await tour.open({name: 'Permissions', props: {purpose: 'cameraRequired'}});
  await tour.inspect('permissions-blocked');
  await tour.setPermissions(GRANTED);
  await tour.open({name: 'VehicleForm', props: {mode: 'onboarding'}});
  await tour.inspect('vehicle-form');
  await tour.press('vehicleForm.continue');
  await tour.waitForText('vehicleForm.nameRequired');
  await tour.inspect('vehicle-form-name-missing');
  await tour.open({name: 'StorageError'});
  await tour.inspect('storage-error');
}

async function visitDrives(tour: TourDriver): Promise<void> {
  await tour.open(HOME);
  await tour.inspect('home');
  await tour.open({name: 'History'}, HOME);
  await tour.inspect('history');
  await tour.open({name: 'Summary', props: {driveId: LAST_DRIVE.id}}, HOME);
  await tour.inspect('summary');
  const props = {driveId: INTERRUPTED_DRIVE.id, hasPhoneMoved: true};
  await tour.open({name: 'Summary', props}, HOME);
  await tour.inspect('summary-interrupted');
}

async function visitSettings(tour: TourDriver): Promise<void> {
  const screenNames = {
    settings: 'Settings',
    'sound-packs': 'SoundPacks',
    language: 'Language',
    units: 'Units',
    about: 'About',
  } as const;
  for (const [stateName, name] of Object.entries(screenNames)) {
    await tour.open({name}, HOME);
    await tour.inspect(stateName);
  }
  for (const documentId of DOCUMENT_IDS) {
    await tour.open({name: 'LegalDocument', props: {documentId}}, HOME);
    await tour.inspect(`about-${documentId}`);
  }
}

async function visitPremium(tour: TourDriver): Promise<void> {
  await tour.open({name: 'Premium'});
  await tour.waitForText('premium.yearlyTerms');
  await tour.inspect('premium');
  await tour.page.evaluate(
    productId => window.preview.services.billing.setOwnedProduct(productId),
    PRODUCT_IDS.yearly,
  );
  await tour.press('premium.restore');
  await tour.waitForText('premium.unlockedTitle');
  await tour.inspect('premium-unlocked');

  await tour.page.evaluate(() => {
    window.preview.services.billing.expire();
    window.preview.services.billing.setReachable(false);
  });
  await tour.open({name: 'Premium'});
  await tour.waitForText('premium.unreachableTitle');
  await tour.inspect('premium-unreachable');
}

async function visitCalibration(tour: TourDriver): Promise<void> {
  const route: Route = {name: 'Calibration', props: {vehicleId: 'vehicle-1'}};
  await tour.setPermissions({...GRANTED, camera: 'blocked'});
  await tour.open(route);
  await tour.waitForText('calibration.cameraPermissionTitle');
  await tour.inspect('calibration-camera-blocked');

  await tour.setPermissions({...GRANTED, location: 'requestable'});
  await tour.screen.getByText('6°').waitFor();
  await tour.inspect('calibration-level');
  await tour.setScene('parkedLevel');
  await tour.waitForText('calibration.guidesTitle');
  await tour.inspect('calibration-guides');
  await tour.press('calibration.confirm');
  await tour.waitForText('calibration.needsLocation');
  await tour.inspect('calibration-needs-location');
  await tour.setPermissions(GRANTED);
  await tour.screen.getByRole('timer').waitFor();
  await tour.inspect('calibration-learn');

  await tour.setScene('safe');
  await tour.page.clock.runFor(LEARNING_DURATION_MS);
  await tour.waitForText('calibration.learnedTitle');
  await tour.inspect('calibration-complete');
}

/** Deletes both vehicles, and with them every drive. */
async function visitVehicles(tour: TourDriver): Promise<void> {
  await tour.open({name: 'Vehicles'}, HOME);
  await tour.inspect('vehicles');
  await tour.press('vehicles.delete');
  await tour.inspectDialog('vehicles-delete');
  await tour.press('vehicles.deleteConfirm');
  await tour.open(HOME);
  await tour.inspect('home-no-drives');

  await tour.open({name: 'Vehicles'}, HOME);
  await tour.press('vehicles.delete');
  await tour.press('vehicles.deleteConfirm');
  await tour.inspect('vehicles-empty');
  await tour.open(HOME);
  await tour.inspect('home-no-vehicle');
  await tour.open({name: 'History'}, HOME);
  await tour.inspect('history-empty');
}

/** Visits every screen except Drive in one page load, and calls inspectState on each. */
export async function runTour(
  page: Page,
  language: Language,
  display: Pick<PreviewOptions, 'phoneName' | 'device' | 'hasPicture'>,
  inspectState: InspectState,
): Promise<void> {
  await openOnFixedDate(page, {
    ...display,
    seed: createTourSeed(language),
    scene: 'parkedRolled',
  });
  const tour = createTourDriver(page, language, inspectState);
  await visitOnboarding(tour);
  await visitDrives(tour);
  await visitSettings(tour);
  await visitPremium(tour);
  await visitCalibration(tour);
  await visitVehicles(tour);
}
