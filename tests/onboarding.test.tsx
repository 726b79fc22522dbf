import {act} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {
  advanceTime,
  getVisibleScreen,
  launchApp,
  press,
  relaunchApp,
} from './support/app';
import {expectNoText, expectText, getControl} from './support/screenQueries';

const NOTICE_TITLE = /^An awareness aid/;
const NOT_ASKED = {camera: 'requestable', location: 'requestable'};

async function openPermissions(permissions) {
  const services = await launchApp({permissions});
  await press('Accept');
  return services;
}

describe('safety notice', () => {
  it('acceptance 1: a fresh install shows only the notice until Accept, and History is then empty', async () => {
    await launchApp();
    expectText(NOTICE_TITLE);
    expect(getVisibleScreen().getAllByRole('button')).toEqual([
      getControl('Accept'),
    ]);

    await press('Accept');
    await press('Continue');
    await press('Set up later');
    await press(/^History/);
    expectText('No drives yet — tap Start on Home.');
  });

  it('shows again after a restart without Accept', async () => {
    await relaunchApp(await launchApp());
    expectText(NOTICE_TITLE);
  });

  it('does not show again after Accept', async () => {
    await relaunchApp(await openPermissions({}));
    expect(getControl('Start')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('prompts for nothing until Grant is pressed', async () => {
    const {permissions} = await openPermissions(NOT_ASKED);
    expect(permissions.status).toEqual(NOT_ASKED);
  });

  it('requests only the permission whose Grant was pressed', async () => {
    const {permissions} = await openPermissions(NOT_ASKED);
    await press('Grant: Camera');
    expect(permissions.status).toEqual({
      camera: 'granted',
      location: 'requestable',
    });
  });

  it('shows both as granted after both prompts', async () => {
    await openPermissions(NOT_ASKED);
    await press('Grant: Camera');
    await press(/^Grant: Location/);
    expect(getVisibleScreen().getAllByText('Granted')).toHaveLength(2);
  });

  it('shows the blocked state when the camera prompt is refused', async () => {
    const {permissions} = await openPermissions(NOT_ASKED);
    permissions.promptAnswers.camera = 'blocked';
    await press('Grant: Camera');
    expectText('Blocked');
  });

  it('opens the system settings from the blocked state', async () => {
    const {permissions} = await openPermissions({camera: 'blocked'});
    await press('Open Settings: Camera');
    expect(permissions.openSettingsCount).toBe(1);
  });

  it('reads the permissions again on returning to the foreground', async () => {
    const {device, permissions} = await openPermissions({camera: 'blocked'});
    permissions.status.camera = 'granted';
    act(() => device.setForeground(true));
    await advanceTime();
    expectNoText('Blocked');
  });

  it('continues to setup when location is denied', async () => {
    await openPermissions({location: 'blocked'});
    expectText('Not allowed');
    await press('Continue without speed');
    expectText('Set up your vehicle');
  });

  it('skips vehicle setup when a vehicle is already stored', async () => {
    await launchApp({
      seed: createDriverSeed({settings: {disclaimerAccepted: false}}),
    });
    await press('Accept');
    await press('Continue');
    expectText('Blue Golf');
  });

  it('says that approximate location gives no speed', async () => {
    await openPermissions({location: 'approximate'});
    expectText(/^Speed needs precise location/);
  });

  it('returns to Home from the modal that Start opens', async () => {
    await launchApp({
      seed: createDriverSeed(),
      permissions: {camera: 'blocked'},
    });
    await press('Start');
    await press('Not now');
    expect(getControl('Start')).toBeOnTheScreen();
  });

  it('grants a skipped permission from Settings', async () => {
    const {permissions} = await launchApp({
      seed: createDriverSeed(),
      permissions: {location: 'requestable'},
    });
    await press('Settings');
    await press('Permissions');
    await press(/^Grant: Location/);
    expect(permissions.status.location).toBe('granted');
  });
});
