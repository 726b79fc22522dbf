import {BackHandler} from 'react-native';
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

  function setRoot(...routes: Route[]): void {
    const children = routes.map(route => createLayout(route));
    Navigation.setRoot({root: {stack: {children}}});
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
    let isOpeningScreen = false;

    // A second tap during the transition would open the screen twice.
    async function openOnce(openScreen: () => Promise<string>): Promise<void> {
      if (isOpeningScreen) {
        return;
      }
      isOpeningScreen = true;
      try {
        await openScreen();
      } finally {
        isOpeningScreen = false;
      }
    }

    return {
      setRoot,
      push: route =>
        openOnce(() => Navigation.push(componentId, createLayout(route))),
      showModal: route => openOnce(() => showModal(route)),
      close: () =>
        isModalRoot
          ? Navigation.dismissModal(componentId)
          : Navigation.pop(componentId),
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
