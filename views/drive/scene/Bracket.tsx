import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useTheme} from '../../../helpers/theme/useTheme';
import {useLeadColor, useTrackRect} from './trackHooks';
import type {TrackProps} from './trackHooks';

const LEAD_LINE_WIDTH = 3.5;
const OTHER_LINE_WIDTH = 2;
const HIGH_CONTRAST_EXTRA_WIDTH = 1.5;
/** Keeps the bracket clear of the vehicle that it marks. */
const OUTSET = 3;
const RADIUS = 5;

function createCornerStyles(lineWidth: number): ViewStyle[] {
  const top = {top: 0, borderTopWidth: lineWidth};
  const bottom = {bottom: 0, borderBottomWidth: lineWidth};
  const left = {left: 0, borderLeftWidth: lineWidth};
  const right = {right: 0, borderRightWidth: lineWidth};
  return [
    {...top, ...left, borderTopLeftRadius: RADIUS},
    {...top, ...right, borderTopRightRadius: RADIUS},
    {...bottom, ...left, borderBottomLeftRadius: RADIUS},
    {...bottom, ...right, borderBottomRightRadius: RADIUS},
  ];
}

/** Four corners around a vehicle in the camera image. */
export const Bracket = memo(function BracketView(props: TrackProps): ReactNode {
  const {colors, isHighContrast} = useTheme();
  const leadColor = useLeadColor(props);
  const rect = useTrackRect(props, 'vehicles');
  const frame = useAnimatedStyle(() => {
    const {left, top, width, height} = rect.get();
    return {
      width: width + 2 * OUTSET,
      height: height + 2 * OUTSET,
      transform: [{translateX: left - OUTSET}, {translateY: top - OUTSET}],
    };
  });
  const borderColor = colors[leadColor ?? 'text'];
  const lineWidth =
    (leadColor ? LEAD_LINE_WIDTH : OTHER_LINE_WIDTH) +
    (isHighContrast ? HIGH_CONTRAST_EXTRA_WIDTH : 0);
  return (
    <Animated.View
      testID={leadColor ? 'lead-bracket' : 'bracket'}
      style={[styles.bracket, frame]}>
      {createCornerStyles(lineWidth).map((corner, index) => (
        <View key={index} style={[styles.corner, corner, {borderColor}]} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  bracket: {position: 'absolute', left: 0, top: 0},
  corner: {
    position: 'absolute',
    width: '30%',
    height: '30%',
    maxWidth: 26,
    maxHeight: 26,
  },
});
