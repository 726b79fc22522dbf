import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createDevServices} from '../../dev/devServices';
import type {DevOptions, DevServices} from '../../dev/devServices';
import {startApp} from '../../navigation/startApp';
import {advanceTime, simulateDowntime} from './clock';

export {advanceTime, NOW_MS} from './clock';

/** Runs an entry point on react-native-navigation's mock. */
export async function renderEntryPoint(entryPoint: () => void): Promise<void> {
  mockNativeComponents();
  entryPoint();
  await advanceTime();
  render(<ApplicationMock entryPoint={() => {}} />);
  await advanceTime();
}

/** Starts the whole app on stand-ins. `configure` adjusts them before the launch. */
export async function launchApp(
  options: DevOptions = {},
  configure?: (services: DevServices) => void,
): Promise<DevServices> {
  const services = createDevServices({hasPicture: false, ...options});
  configure?.(services);
  await renderEntryPoint(() => startApp(services));
  return services;
}

/** Kills the app, then starts it after downtimeMs on what it had stored. */
export async function relaunchApp(
  services: DevServices,
  options: DevOptions = {},
  downtimeMs = 0,
): Promise<DevServices> {
  const storedItems = services.storage.getItems();
  screen.unmount();
  simulateDowntime(downtimeMs);
  return launchApp({...options, storedItems});
}

/** Queries of the top screen; covered screens stay mounted. */
export function getVisibleScreen() {
  return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Presses the control with this accessible name on the top screen. */
export async function press(name: string | RegExp, role = 'button') {
  await act(async () =>
    fireEvent.press(getVisibleScreen().getByRole(role, {name})),
  );
  await advanceTime();
}

/** Presses the native top bar's back button. */
export async function pressBack() {
  fireEvent.press(getVisibleScreen().getByTestId('back-button'));
  await advanceTime();
}

export async function setForeground(
  services: DevServices,
  isForeground: boolean,
) {
  await act(async () => services.device.setForeground(isForeground));
  await advanceTime();
}
