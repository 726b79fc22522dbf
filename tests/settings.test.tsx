import {act, fireEvent} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {createPremiumEntitlement} from '../dev/seeds';
import {version} from '../package.json';
import {PRODUCT_IDS} from '../services/billing';
import {advanceTime, launchApp, press, pressBack} from './support/app';
import {expectText, getControl, readStoredSlice} from './support/screenQueries';

const PREMIUM = {entitlement: createPremiumEntitlement()};

async function openSettings(seed = {}) {
  const services = await launchApp({
    seed: createDriverSeed(seed),
    device: {localeTag: 'en-US'},
  });
  await press('Settings');
  return services;
}

async function openSoundPacks(seed = {}) {
  const services = await openSettings(seed);
  await press(/^Sound pack/);
  return services;
}

describe('following gap', () => {
  it('steps by 0.1 s and names both boundaries', async () => {
    await openSettings();
    await press('Lengthen following gap');
    expectText('Amber below 2.1 s, red below 1.3 s');
  });

  it.each([
    [1, 'Shorten following gap'],
    [4, 'Lengthen following gap'],
  ])('at %d s disables "%s"', async (thresholdS, name) => {
    await openSettings({settings: {thresholdS}});
    expect(getControl(name)).toBeDisabled();
  });

  it.each([
    ['increment', '2.1 seconds'],
    ['decrement', '1.9 seconds'],
  ])('follows a screen reader’s %s action', async (actionName, text) => {
    await openSettings();
    const slider = getControl('Following gap', 'adjustable');
    fireEvent(slider, 'accessibilityAction', {nativeEvent: {actionName}});
    expect(slider).toHaveAccessibilityValue({text});
  });

  it('names the color-blind palette’s colors', async () => {
    await openSettings({settings: {cbPalette: true}});
    expectText('Orange below 2.0 s, magenta below 1.2 s');
  });
});

it.each([
  ['Sound', 'switch', {soundOn: false}],
  ['Large readout', 'switch', {largeReadout: true}],
  ['High contrast', 'switch', {highContrast: true}],
  ['Color-blind palette', 'switch', {cbPalette: true}],
  ['Road', 'radio', {defaultView: 'road'}],
  ['Voice', 'radio', {alertStyle: 'voice'}],
])('stores a press of %s', async (name, role, expectedSettings) => {
  const services = await openSettings(PREMIUM);
  await press(name, role);
  expect(readStoredSlice(services, 'settings')).toMatchObject(expectedSettings);
});

describe('voice', () => {
  it('opens Premium on the free tier', async () => {
    await openSettings();
    await press('Voice, needs Premium', 'radio');
    expectText('Gapline Premium');
  });

  it('reverts to the tone on a lapse', async () => {
    const {billing} = await openSettings({
      ...PREMIUM,
      settings: {alertStyle: 'voice'},
    });
    await act(async () => billing.expire());
    expect(getControl('Tone', 'radio')).toBeChecked();
  });

  it('has a preview on the free tier', async () => {
    const {audio} = await openSoundPacks();
    await press('Preview Spoken alert');
    expect(audio.playedAlerts).toMatchObject([
      {speech: {text: 'Closing fast', languageTag: 'en-US'}},
    ]);
  });

  it('is silent when chosen with sound off', async () => {
    const {audio} = await openSettings({
      ...PREMIUM,
      settings: {soundOn: false},
    });
    await press('Voice', 'radio');
    expect(audio.playedAlerts).toEqual([]);
  });
});

describe('sound packs', () => {
  it('previews a locked pack', async () => {
    const {audio} = await openSoundPacks();
    await press('Preview Sonar');
    expect(audio.playedAlerts).toMatchObject([
      {soundPackId: 'sonar', speech: null},
    ]);
  });

  it('opens Premium instead of choosing a locked pack', async () => {
    await openSoundPacks();
    await press('Chime, needs Premium', 'radio');
    expectText('Gapline Premium');
  });

  it('shows the chosen pack in Settings', async () => {
    await openSoundPacks(PREMIUM);
    await press(/^Marimba/, 'radio');
    await pressBack();
    expect(getControl('Sound pack, Marimba')).toBeOnTheScreen();
  });

  it('stops a preview on leaving', async () => {
    const {audio} = await openSoundPacks();
    await press('Preview Classic');
    await pressBack();
    expect(audio.stopCount).toBe(1);
  });

  it('says that sound is off and disables the previews', async () => {
    await openSoundPacks({settings: {soundOn: false}});
    expectText(/^Sound is off/);
    expect(getControl('Preview Classic')).toBeDisabled();
  });

  it('turns sound back on', async () => {
    await openSoundPacks({settings: {soundOn: false}});
    await press('Turn sound on');
    expect(getControl('Preview Classic')).toBeEnabled();
  });
});

it('applies a language at once', async () => {
  await openSettings();
  await press(/^Language/);
  await press('Deutsch', 'radio');
  await pressBack();
  expectText('2,0');
});

it('stores the chosen units', async () => {
  const services = await openSettings();
  await press(/^Units/);
  await press(/^km\/h and m/, 'radio');
  expect(readStoredSlice(services, 'settings').unitSystem).toBe('metric');
});

describe('Restore purchases', () => {
  it('unlocks a purchase made on another phone', async () => {
    const {billing} = await openSettings();
    billing.setOwnedProduct(PRODUCT_IDS.lifetime);
    await press('Restore purchases');
    expectText(/^Your purchase was restored/);
  });

  it('says when there is nothing to restore', async () => {
    await openSettings();
    await press('Restore purchases');
    expectText(/^Nothing to restore/);
  });

  it('keeps Premium when the store is unreachable', async () => {
    const {billing} = await openSettings(PREMIUM);
    billing.setReachable(false);
    await press('Restore purchases');
    expectText(/^Can’t reach the store/);
    expect(getControl('Premium, Unlocked')).toBeOnTheScreen();
  });

  it('times out after 15 s', async () => {
    const {billing} = await openSettings();
    billing.restore = () => new Promise(() => {});
    await press('Restore purchases');
    await advanceTime(15_000);
    expectText(/^Can’t reach the store/);
  });
});

describe('About', () => {
  beforeEach(async () => {
    await openSettings();
    await press('About');
  });

  it('shows the version', () => {
    expectText(`Version ${version}`);
  });

  it.each([
    ['Safety notice', 'It can be wrong'],
    ['Terms of use', 'Premium subscriptions'],
    ['Privacy policy', 'What is stored'],
  ])('opens %s', async (name, expectedHeading) => {
    await press(name);
    expectText(expectedHeading);
  });

  it('expands a license to its text', async () => {
    await press('Open-source licenses');
    await press(/^NanoDet/);
    expectText(/The model was modified/);
  });
});
