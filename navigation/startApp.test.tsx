import {act} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {advanceTime, getVisibleScreen} from '../tests/support/app';
import {loadStoredDrives, startDrive} from '../tests/support/drive';

/** Android emits the launch event again for the new activity. */
async function recreateActivityDuringDrive() {
  const registerListener = jest.spyOn(
    // Each launch replaces the registry's instance.
    Object.getPrototypeOf(Navigation.events()),
    'registerAppLaunchedListener',
  );
  const services = await startDrive({});
  const [emitAppLaunched] = registerListener.mock.lastCall;
  await act(async () => emitAppLaunched());
  await advanceTime();
  return services;
}

describe('activity recreation during a drive', () => {
  it('returns to Home', async () => {
    await recreateActivityDuringDrive();
    expect(
      getVisibleScreen().getByRole('button', {name: 'Start'}),
    ).toBeTruthy();
  });

  it('saves the drive once, as interrupted', async () => {
    const services = await recreateActivityDuringDrive();
    expect(await loadStoredDrives(services)).toMatchObject([
      {endReason: 'interrupted'},
    ]);
  });
});
