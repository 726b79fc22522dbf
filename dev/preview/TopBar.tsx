import {IconOutline} from '@ant-design/icons-react-native';
import type {ReactNode} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {FONT_FAMILIES} from '../../helpers/theme/typography';
import type {PreviewScreen} from './previewNavigation';

interface TopBarProps {
  screen: PreviewScreen;
  statusBarHeight: number;
}

/** The browser's stand-in for the native top bar. */
export function TopBar({screen, statusBarHeight}: TopBarProps): ReactNode {
  if (!screen.appearance?.topBar) {
    return null;
  }
  const {topBar, backgroundColor, textColor, mutedTextColor} =
    screen.appearance;
  return (
    <View style={{backgroundColor, paddingTop: statusBarHeight}}>
      <View style={styles.bar}>
        {screen.presentation === 'pushed' && (
          <Pressable
            role="button"
            aria-label={topBar.backLabel}
            testID="back-button"
            onPress={screen.navigator.close}
            style={styles.backButton}>
            <IconOutline name="left" size={20} color={textColor} />
          </Pressable>
        )}
        <View style={styles.titles}>
          <Text role="heading" style={[styles.title, {color: textColor}]}>
            {topBar.title}
          </Text>
          {topBar.subtitle !== undefined && (
            <Text
              numberOfLines={1}
              style={[styles.subtitle, {color: mutedTextColor}]}>
              {topBar.subtitle}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 54,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 20,
  },
  backButton: {
    width: 44,
    height: 44,
    marginLeft: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  titles: {flex: 1, gap: 2},
  title: {fontFamily: FONT_FAMILIES.semibold, fontSize: 17},
  subtitle: {fontFamily: FONT_FAMILIES.regular, fontSize: 13},
});
