import {useLayoutEffect, useSyncExternalStore} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type {App} from '../../bootstrap/createApp';
import {SCREENS} from '../../bootstrap/screens';
import {getPhoneGeometry} from './phones';
import type {PhoneGeometry, PhoneName} from './phones';
import type {PreviewNavigation, PreviewScreen} from './previewNavigation';
import {TopBar} from './TopBar';

interface PhoneFrameProps {
  app: App;
  navigation: PreviewNavigation;
  phoneName: PhoneName;
}

function getScreenGeometry(
  phoneName: PhoneName,
  screen: PreviewScreen,
): PhoneGeometry {
  const isLandscape = SCREENS[screen.route.name].layout === 'camera';
  return getPhoneGeometry(phoneName, isLandscape);
}

export function PhoneFrame({
  app,
  navigation,
  phoneName,
}: PhoneFrameProps): ReactNode {
  const screens = useSyncExternalStore(
    navigation.subscribe,
    navigation.getScreens,
  );
  const visibleScreen = screens[screens.length - 1];
  const {frame, radius} = getScreenGeometry(phoneName, visibleScreen);

  useLayoutEffect(() => {
    const {style} = document.body;
    style.setProperty('--phone-width', `${frame.width}px`);
    style.setProperty('--phone-height', `${frame.height}px`);
    style.setProperty('--phone-radius', `${radius}px`);
  }, [frame.width, frame.height, radius]);

  return (
    <main id="phone">
      {screens.map(screen => {
        const geometry = getScreenGeometry(phoneName, screen);
        const {insets} = geometry;
        const isVisible = screen === visibleScreen;
        return (
          <View
            key={screen.id}
            testID={isVisible ? 'visible-screen' : undefined}
            style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
            <TopBar screen={screen} statusBarHeight={insets.top} />
            <SafeAreaFrameContext value={geometry.frame}>
              <SafeAreaInsetsContext
                value={
                  screen.appearance?.topBar ? {...insets, top: 0} : insets
                }>
                <app.ScreenRoot
                  route={screen.route}
                  navigator={screen.navigator}
                />
              </SafeAreaInsetsContext>
            </SafeAreaFrameContext>
          </View>
        );
      })}
    </main>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
