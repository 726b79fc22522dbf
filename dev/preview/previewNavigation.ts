import {createEmitter} from '../../helpers/emitter';
import type {
  Navigator,
  Route,
  ScreenAppearance,
} from '../../services/navigator';
import type {Unsubscribe} from '../../services/subscription';

export interface PreviewScreen {
  id: number;
  route: Route;
  navigator: Navigator;
  appearance: ScreenAppearance | null;
  /** How it was opened. Only a pushed screen has a back button. */
  presentation: 'root' | 'pushed' | 'modal';
}

export interface PreviewNavigation {
  /** Every mounted screen, the visible one last. */
  getScreens(): PreviewScreen[];
  subscribe(listener: () => void): Unsubscribe;
  setRoot(...routes: Route[]): void;
}

/** The browser's stand-in for react-native-navigation. */
export function createPreviewNavigation(): PreviewNavigation {
  const changes = createEmitter<void>();
  let screens: PreviewScreen[] = [];
  let nextId = 0;

  function setScreens(nextScreens: PreviewScreen[]): void {
    screens = nextScreens;
    changes.emit();
  }

  function closeFrom(isFirstClosed: (screen: PreviewScreen) => boolean): void {
    const index = screens.findIndex(isFirstClosed);
    if (index > 0) {
      setScreens(screens.slice(0, index));
    }
  }

  function setRoot(...routes: Route[]): void {
    setScreens(
      routes.map((route, index) =>
        createScreen(route, index === 0 ? 'root' : 'pushed'),
      ),
    );
  }

  function createScreen(
    route: Route,
    presentation: PreviewScreen['presentation'],
  ): PreviewScreen {
    const id = nextId++;
    const navigator: Navigator = {
      setRoot,
      push: next => setScreens([...screens, createScreen(next, 'pushed')]),
      showModal: next => setScreens([...screens, createScreen(next, 'modal')]),
      close: () => closeFrom(screen => screen.id === id),
      dismissAllModals: () =>
        closeFrom(screen => screen.presentation === 'modal'),
      setAppearance: appearance =>
        setScreens(
          screens.map(screen =>
            screen.id === id ? {...screen, appearance} : screen,
          ),
        ),
      interceptBack: () => () => {},
    };
    return {id, route, navigator, appearance: null, presentation};
  }

  return {getScreens: () => screens, subscribe: changes.subscribe, setRoot};
}
