import {createDriverSeed} from '../dev/sampleSeed';
import {createDriveHistory, createPremiumEntitlement} from '../dev/seeds';
import {
  advanceTime,
  getVisibleScreen,
  launchApp,
  NOW_MS,
  press,
  pressBack,
  relaunchApp,
} from './support/app';
import {expectNoText, expectText} from './support/screenQueries';

const FIRST_APPROACH_MS = 5000;

function launchOnDevice(localeTag, seed = {}, options = {}) {
  return launchApp({
    ...options,
    seed: createDriverSeed(seed),
    device: {localeTag},
  });
}

async function chooseGerman() {
  const services = await launchOnDevice('en-GB');
  await press('Settings');
  await press(/^Language/);
  await press('Deutsch', 'radio');
  return services;
}

describe('the device’s language', () => {
  it.each([
    ['de-AT', 'Noch keine Fahrten'],
    ['vi-VN', 'Chưa có chuyến đi'],
    ['zh-Hans-CN', '还没有行程'],
  ])('is used for %s', async (localeTag, expectedText) => {
    await launchOnDevice(localeTag);
    expectText(expectedText);
  });

  it('falls back to English when it has no catalog', async () => {
    await launchOnDevice('pl-PL');
    expectText('No drives yet');
  });

  it.each([
    [1, '1 Fahrt'],
    [2, '2 Fahrten'],
  ])('selects the plural form for %d', async (driveCount, expectedText) => {
    const drives = createDriveHistory({driveCount, nowMs: NOW_MS});
    await launchOnDevice('de-DE', {drives});
    expectText(expectedText);
  });
});

it.each([
  ['es-ES', /Semana del 11 ene/],
  ['es-CO', /Semana del 10 ene/],
])(
  'starts History’s weeks on the first weekday of %s',
  async (localeTag, expectedName) => {
    const drives = createDriveHistory({driveCount: 4, nowMs: NOW_MS});
    await launchOnDevice(localeTag, {drives});

    await press(/^Historial/);

    expect(getVisibleScreen().getByLabelText(expectedName)).toBeOnTheScreen();
  },
);

describe('the override', () => {
  it('retitles the native top bar at once', async () => {
    await chooseGerman();
    expectText('Sprache');
    expectNoText('Language');
  });

  it('retitles the native top bar of a covered screen', async () => {
    await chooseGerman();
    await pressBack();
    expectText('Einstellungen');
  });

  it('translates a covered screen', async () => {
    await chooseGerman();
    await pressBack();
    expectText('Hoher Kontrast');
  });

  it('survives a restart', async () => {
    await relaunchApp(await chooseGerman());
    expectText('Noch keine Fahrten');
  });

  it('is replaced by the device’s language on Automatic', async () => {
    await chooseGerman();
    await press(/^Automatisch/, 'radio');
    expectText('Language');
  });
});

it('speaks an alert in the app’s language, with that language’s voice', async () => {
  const seed = {
    settings: {alertStyle: 'voice', locale: 'ja'},
    entitlement: createPremiumEntitlement(),
  };
  const {audio} = await launchOnDevice('en-GB', seed, {scene: 'approaches'});

  await press('開始');
  await advanceTime(FIRST_APPROACH_MS);

  expect(audio.playedAlerts).toMatchObject([
    {speech: {text: '前の車に注意', languageTag: 'ja-JP'}},
  ]);
});
