import {Platform} from 'react-native';
import type {Options} from 'react-native-navigation';
import {SCREENS} from '../bootstrap/screens';
import {FONT_FAMILIES} from '../helpers/theme/typography';
import type {ScreenAppearance, ScreenName} from '../services/navigator';

const TITLE_FONT_SIZE = 17;
const SUBTITLE_FONT_SIZE = 13;

// Android's `landscape` is one direction only.
const LANDSCAPE = Platform.OS === 'android' ? 'sensorLandscape' : 'landscape';

// A screen sets its title as it renders, so it appears only after that.
const AFTER_RENDER = {waitForRender: true};

export const DEFAULT_OPTIONS: Options = {
  animations: {
    setRoot: AFTER_RENDER,
    push: AFTER_RENDER,
    showModal: AFTER_RENDER,
  },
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
        displayMode: 'minimal',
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
  const isLandscape = SCREENS[name].layout === 'camera';
  return {
    ...options,
    layout: {
      ...options.layout,
      orientation: isLandscape ? [LANDSCAPE] : ['portrait'],
      autoHideHomeIndicator: isLandscape,
    },
    statusBar: {...options.statusBar, visible: !isLandscape},
  };
}
