import {Platform} from 'react-native';
import type {Options} from 'react-native-navigation';
import {SCREENS} from '../bootstrap/screens';
import {FONT_FAMILIES} from '../helpers/theme/typography';
import type {ScreenAppearance, ScreenName} from '../services/navigator';

const TITLE_FONT_SIZE = 17;
const SUBTITLE_FONT_SIZE = 13;

export const DEFAULT_OPTIONS: Options = {
  layout: {orientation: ['portrait']},
  topBar: {elevation: 0, noBorder: true},
};

export function createAppearanceOptions({
  topBar,
  isDark,
  backgroundColor,
  textColor,
  mutedTextColor,
}: ScreenAppearance): Options {
  return {
    layout: {backgroundColor, componentBackgroundColor: backgroundColor},
    statusBar: {style: isDark ? 'light' : 'dark', backgroundColor},
    navigationBar: {backgroundColor},
    topBar: {
      visible: topBar !== null,
      background: {color: backgroundColor},
      title: {
        text: topBar?.title,
        color: textColor,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: TITLE_FONT_SIZE,
      },
      subtitle: {
        text: topBar?.subtitle,
        color: mutedTextColor,
        fontFamily: FONT_FAMILIES.regular,
        fontSize: SUBTITLE_FONT_SIZE,
      },
      backButton: {
        color: textColor,
        // iOS ignores `color` when `displayMode` is set, and its history menu would list the empty titles.
        showTitle: false,
        enableMenu: false,
        accessibilityLabel: topBar?.backLabel,
        testID: 'back-button',
      },
    },
  };
}

export function createScreenOptions(
  name: ScreenName,
  appearance: ScreenAppearance,
): Options {
  const options = createAppearanceOptions(appearance);
  const isCamera = SCREENS[name].layout === 'camera';
  // Android's `landscape` is one direction only.
  const landscape = Platform.OS === 'android' ? 'sensorLandscape' : 'landscape';
  return {
    ...options,
    layout: {
      ...options.layout,
      orientation: [isCamera ? landscape : 'portrait'],
      autoHideHomeIndicator: isCamera,
    },
    // Android insets a screen by each visible system bar.
    statusBar: {...options.statusBar, visible: !isCamera},
    navigationBar: {...options.navigationBar, visible: !isCamera},
  };
}
