import {useState} from 'react';
import type {ReactNode} from 'react';
import {Navigation} from 'react-native-navigation';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createApp} from '../bootstrap/createApp';
import {launchApp} from '../bootstrap/launch';
import {SCREEN_NAMES} from '../bootstrap/screens';
import type {Services} from '../services/context';
import {createNativeNavigation} from './nativeNavigator';
import type {NativeScreenProps} from './nativeNavigator';
import {DEFAULT_OPTIONS} from './options';

export function startApp(services: Services): void {
  const app = createApp(services);
  const navigation = createNativeNavigation(app);

  function NativeScreen({
    componentId,
    route,
    isModalRoot,
  }: NativeScreenProps): ReactNode {
    const [navigator] = useState(() =>
      navigation.createNavigator(componentId, isModalRoot),
    );
    // Without initialMetrics, the insets are only those that the native layout has not applied.
    return (
      <SafeAreaProvider>
        <app.ScreenRoot route={route} navigator={navigator} />
      </SafeAreaProvider>
    );
  }

  SCREEN_NAMES.forEach(name =>
    Navigation.registerComponent(name, () => NativeScreen),
  );
  // Android emits this again whenever it recreates the activity.
  Navigation.events().registerAppLaunchedListener(() => {
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    launchApp(app.store, navigation.setRoot);
  });
}
