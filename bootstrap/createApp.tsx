import '../helpers/locale/polyfills';
import type {ComponentType, ReactNode} from 'react';
import {Appearance} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider as StoreProvider} from 'react-redux';
import {LocaleProvider} from '../helpers/locale/LocaleProvider';
import {createScreenAppearance} from '../helpers/theme/screenAppearance';
import {createTheme} from '../helpers/theme/theme';
import {ThemeProvider} from '../helpers/theme/ThemeProvider';
import {NavigatorContext, ServicesContext} from '../services/context';
import type {Services} from '../services/context';
import type {
  Navigator,
  Route,
  ScreenAppearance,
  ScreenName,
} from '../services/navigator';
import {selectSettings} from '../store/settings';
import {createAppStore} from '../store/store';
import type {AppStore} from '../store/store';
import {SCREENS} from './screens';

interface ScreenRootProps {
  route: Route;
  navigator: Navigator;
}

export interface App {
  store: AppStore;
  /** A screen inside its providers. Every screen is its own React root. */
  ScreenRoot: ComponentType<ScreenRootProps>;
  /** The colours to show until the screen has rendered and set its own. */
  getInitialAppearance(name: ScreenName): ScreenAppearance;
}

export function createApp(services: Services): App {
  const store = createAppStore(services);

  function ScreenRoot({route, navigator}: ScreenRootProps): ReactNode {
    const {Component, layout} = SCREENS[route.name];
    // Route pairs each name with its props, which TypeScript loses in the lookup.
    const RouteComponent = Component as ComponentType<object>;
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <NavigatorContext value={navigator}>
            <StoreProvider store={store}>
              <LocaleProvider>
                <ThemeProvider isAlwaysDark={layout === 'camera'}>
                  <RouteComponent {...route.props} />
                </ThemeProvider>
              </LocaleProvider>
            </StoreProvider>
          </NavigatorContext>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  }

  function getInitialAppearance(name: ScreenName): ScreenAppearance {
    const {layout} = SCREENS[name];
    const {highContrast, cbPalette} = selectSettings(store.getState());
    const theme = createTheme({
      isDark: layout === 'camera' || Appearance.getColorScheme() === 'dark',
      isHighContrast: highContrast,
      isColorBlind: cbPalette,
      fontScale: 1,
    });
    const topBar = layout === 'titled' ? {title: '', backLabel: ''} : null;
    return createScreenAppearance(theme, topBar);
  }

  return {store, ScreenRoot, getInitialAppearance};
}
