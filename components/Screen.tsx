import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, SCREEN_MARGIN} from '../helpers/theme/metrics';
import {createStyleHook, useTheme} from '../helpers/theme/useTheme';
import {StoreNotices} from './StoreNotices';
import {useScreenAppearance} from './useScreenAppearance';

interface ScreenProps {
  /** Shown in the native top bar. */
  title?: string;
  subtitle?: string;
  /** The screen's actions, at the bottom. */
  footer?: ReactNode;
  /**
   * `scroll` pins the footer under scrolling content, unless text is large.
   * `form` scrolls the footer too, so that the keyboard cannot cover it.
   * `list` leaves scrolling and margins to the children.
   */
  layout?: 'scroll' | 'form' | 'list';
  children: ReactNode;
}

/** The frame of every portrait screen. */
export function Screen({
  title,
  subtitle,
  footer,
  layout = 'scroll',
  children,
}: ScreenProps): ReactNode {
  useScreenAppearance(title, subtitle);
  const insets = useSafeAreaInsets();
  const {isLargeText} = useTheme();
  const styles = useStyles();
  const isFooterScrolled =
    layout === 'form' || (layout === 'scroll' && isLargeText);
  const padding = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, footer ? SCREEN_MARGIN : 0),
  };
  return (
    <View style={[styles.screen, padding]}>
      {layout === 'list' ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
          {footer && isFooterScrolled && (
            <View style={styles.scrolledFooter}>{footer}</View>
          )}
        </ScrollView>
      )}
      <StoreNotices />
      {footer && !isFooterScrolled && (
        <View style={styles.pinnedFooter}>{footer}</View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  list: {flex: 1},
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: CARD_GAP,
  },
  scrolledFooter: {gap: 8, marginTop: 'auto', paddingTop: 8},
  pinnedFooter: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
}));
