import {BackHandler, Keyboard} from 'react-native';
import {
  Navigation,
  OptionsModalPresentationStyle,
} from 'react-native-navigation';
import type {Layout} from 'react-native-navigation';
import type {App} from '../bootstrap/createApp';
import type {Navigator, Route} from '../services/navigator';
import {createAppearanceOptions, createScreenOptions} from './options';

/** What react-native-navigation passes to every screen. */
export interface NativeScreenProps {
  componentId: string;
  route: Route;
  isModalRoot: boolean;
}

export interface NativeNavigation {
  setRoot: Navigator['setRoot'];
  createNavigator(componentId: string, isModalRoot: boolean): Navigator;
}

/**
 * Returns a function that runs one transition at a time and drops the others. A double
 * tap would otherwise open a screen twice, pop two screens or start two drives.
 */
function createTransitionRunner() {
  let isRunning = false;
  return async (startTransition: () => Promise<string>): Promise<void> => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    // Android keeps the keyboard open, and insets the next screen by it.
    Keyboard.dismiss();
    try {
      await startTransition();
    } finally {
      isRunning = false;
    }
  };
}

export function createNativeNavigation(app: App): NativeNavigation {
  let visibleComponentId: string | null = null;
  Navigation.events().registerComponentDidAppearListener(({componentId}) => {
    visibleComponentId = componentId;
  });

  function createLayout(route: Route, isModalRoot = false): Layout {
    const appearance = app.getInitialAppearance(route.name);
    return {
      component: {
        name: route.name,
        passProps: {route, isModalRoot},
        options: createScreenOptions(route.name, appearance),
      },
    };
  }

  function setRoot(...routes: Route[]): Promise<string> {
    const children = routes.map(route => createLayout(route));
    return Navigation.setRoot({root: {stack: {children}}});
  }

  function showModal(route: Route): Promise<string> {
    return Navigation.showModal({
      stack: {
        children: [createLayout(route, true)],
        options: {
          modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
        },
      },
    });
  }

  function createNavigator(
    componentId: string,
    isModalRoot: boolean,
  ): Navigator {
    const runTransition = createTransitionRunner();
    return {
      setRoot: (...routes) => runTransition(() => setRoot(...routes)),
      push: route =>
        runTransition(() => Navigation.push(componentId, createLayout(route))),
      showModal: route => runTransition(() => showModal(route)),
      close: () =>
        runTransition(() =>
          isModalRoot
            ? Navigation.dismissModal(componentId)
            : Navigation.pop(componentId),
        ),
      dismissAllModals: () => Navigation.dismissAllModals(),
      setAppearance: appearance =>
        Navigation.mergeOptions(
          componentId,
          createAppearanceOptions(appearance),
        ),
      interceptBack(onBack) {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            const isVisible = visibleComponentId === componentId;
            if (isVisible) {
              onBack();
            }
            return isVisible;
          },
        );
        return () => subscription.remove();
      },
    };
  }

  return {setRoot, createNavigator};
}
