import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {ZoneMarker} from '../../../components/ZoneMarker';
import type {Size} from '../../../helpers/frameProjection';
import {useTheme} from '../../../helpers/theme/useTheme';
import {messages} from '../messages';
import {selectBannerState, selectStateColor} from '../session/selectors';
import {useDriveSelector} from '../sessionContext';
import {FittedText} from './FittedText';

const VERTICAL_PADDING = 7;
const MARKER_SPACING = 8;
/** Fractions of the font size. */
const HORIZONTAL_PADDING_RATIO = 0.8;
const MARKER_SIZE_RATIO = 0.85;

interface BannerProps {
  maxSize: Size;
  fontSize: number;
  style?: StyleProp<ViewStyle>;
}

/** The state's words on its colour. */
export function Banner({maxSize, fontSize, style}: BannerProps): ReactNode {
  const intl = useIntl();
  const {colors, isColorBlind} = useTheme();
  const state = useDriveSelector(selectBannerState);
  const color = useDriveSelector(selectStateColor);
  const paddingHorizontal = fontSize * HORIZONTAL_PADDING_RATIO;
  const markerSize = fontSize * MARKER_SIZE_RATIO;
  const markerWidth =
    isColorBlind && color !== 'neutral' ? markerSize + MARKER_SPACING : 0;
  const textBox = {
    width: maxSize.width - 2 * paddingHorizontal - markerWidth,
    height: maxSize.height - 2 * VERTICAL_PADDING,
  };
  return (
    <View
      accessible
      testID="banner"
      style={[
        styles.banner,
        {backgroundColor: colors[color], paddingHorizontal},
        style,
      ]}>
      {color !== 'neutral' && (
        <ZoneMarker zone={color} size={markerSize} color="textInverse" />
      )}
      <FittedText
        isCentered
        text={intl.formatMessage(messages[state])}
        box={textBox}
        fontSize={fontSize}
        color="textInverse"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARKER_SPACING,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: 23,
    pointerEvents: 'none',
  },
});
