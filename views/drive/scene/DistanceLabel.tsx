import {memo, useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {Size} from '../../../helpers/frameProjection';
import {useFormatters} from '../../../helpers/locale/useFormatters';
import {useTheme} from '../../../helpers/theme/useTheme';
import {clamp} from '../../../monitor/math';
import {ExactText} from '../controls/ExactText';
import {estimateTextWidthEm} from '../layout/textFit';
import {useSelection} from '../useSelection';
import {useLeadColor, useTrackRect} from './trackHooks';
import type {TrackProps} from './trackHooks';

const FONT_SIZES = {lead: 16, other: 13};
const MAX_FONT_SCALE = 1.25;
/** Fractions of the font size. */
const PADDING_RATIO = 0.55;
const HEIGHT_RATIO = 1.7;
/** Has three digits in metres and in feet. */
const WIDEST_DISTANCE_M = 100;

interface LabelMetrics extends Size {
  fontSize: number;
}

/** Returns the room that the lead's label and the other labels need. */
export function useLabelMetrics(): Record<'lead' | 'other', LabelMetrics> {
  const {fontScale} = useTheme();
  const {formatDistance} = useFormatters();
  return useMemo(() => {
    const widthEm = estimateTextWidthEm(formatDistance(WIDEST_DISTANCE_M).text);
    function computeMetrics(baseFontSize: number): LabelMetrics {
      const fontSize = baseFontSize * clamp(fontScale, 1, MAX_FONT_SCALE);
      return {
        fontSize,
        width: fontSize * (widthEm + 2 * PADDING_RATIO),
        height: fontSize * HEIGHT_RATIO,
      };
    }
    return {
      lead: computeMetrics(FONT_SIZES.lead),
      other: computeMetrics(FONT_SIZES.other),
    };
  }, [fontScale, formatDistance]);
}

export const DistanceLabel = memo(function DistanceLabelView(
  props: TrackProps,
): ReactNode {
  const {colors} = useTheme();
  const {formatDistance, roundDistance} = useFormatters();
  const leadColor = useLeadColor(props);
  const {fontSize, ...size} = useLabelMetrics()[leadColor ? 'lead' : 'other'];
  const distanceM = useSelection(props.source, ({vehicles}) =>
    roundDistance(vehicles.get(props.trackId)?.distanceM ?? 0),
  );
  const rect = useTrackRect(props, 'labels');
  const position = useAnimatedStyle(() => ({
    transform: [{translateX: rect.get().left}, {translateY: rect.get().top}],
  }));
  const pill = {
    backgroundColor: colors[leadColor ?? 'overlay'],
    borderRadius: size.height / 2,
    paddingHorizontal: fontSize * PADDING_RATIO,
  };
  return (
    <Animated.View style={[styles.slot, size, position]}>
      <View style={[styles.pill, pill]}>
        <ExactText
          isTabular
          fontSize={fontSize}
          color={leadColor ? 'textInverse' : 'text'}>
          {formatDistance(distanceM).text}
        </ExactText>
      </View>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  slot: {position: 'absolute', left: 0, top: 0, alignItems: 'center'},
  pill: {flex: 1, justifyContent: 'center'},
});
