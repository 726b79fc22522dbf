import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {Text} from '../../components/Text';
import {computeFrameProjection} from '../../helpers/frameProjection';
import {useTheme} from '../../helpers/theme/useTheme';
import {computeHorizonRow} from '../../monitor/cameraGeometry';
import {HORIZON_MAX_Y, HORIZON_MIN_Y} from '../../monitor/levelCheck';
import {clamp} from '../../monitor/math';
import type {CameraIntrinsics} from '../../vision/types';
import {messages} from './messages';
import {ProgressRing, READING_TRANSITION} from './ProgressRing';
import {useCalibrationLayout} from './useCalibrationLayout';
import type {LevelReading} from './useLevelCheck';

const DIAL_SIZE = 80;
const LINE_MARGIN = 28;

interface LevelIndicatorProps {
  intrinsics: CameraIntrinsics;
  reading: LevelReading;
}

/** The band in which the horizon must lie, and the horizon as gravity gives it. */
export function LevelIndicator({
  intrinsics,
  reading,
}: LevelIndicatorProps): ReactNode {
  const intl = useIntl();
  const {colors} = useTheme();
  const layout = useCalibrationLayout();
  const {width, height} = layout;
  const {scale, offsetY} = computeFrameProjection(intrinsics, layout);
  const bandTop = offsetY + scale * intrinsics.heightPx * HORIZON_MIN_Y;
  const bandBottom = offsetY + scale * intrinsics.heightPx * HORIZON_MAX_Y;
  const {rollDeg, pitchDeg} = reading;
  const dialTop = clamp(
    offsetY + scale * computeHorizonRow(intrinsics, pitchDeg) - DIAL_SIZE / 2,
    0,
    height - DIAL_SIZE,
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: withTiming(dialTop, READING_TRANSITION)}],
  }));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: withTiming(`${-rollDeg}deg`, READING_TRANSITION)}],
  }));
  const hasError = reading.rollError !== null || reading.pitchError !== null;
  const lineStyle = [
    styles.line,
    {backgroundColor: hasError ? colors.warning : colors.success},
  ];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z`}
          fill={colors.background}
          opacity={0.2}
        />
        <Path
          d={`M0 0H${width}V${bandTop}H0ZM0 ${bandBottom}H${width}V${height}H0Z`}
          fill={colors.background}
          opacity={0.5}
        />
        <Path
          d={`M0 ${bandTop}H${width}M0 ${bandBottom}H${width}`}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeDasharray={[6, 6]}
          opacity={0.7}
        />
      </Svg>
      <Animated.View
        style={[
          styles.horizon,
          {right: layout.sideMargin, width: layout.imageAreaWidth},
          positionStyle,
        ]}>
        <Animated.View style={[styles.lines, rotationStyle]}>
          <View style={lineStyle} />
          <View style={lineStyle} />
        </Animated.View>
        <ProgressRing
          progress={reading.holdProgress}
          size={DIAL_SIZE}
          strokeWidth={5}
          color="success">
          <Text variant="figure" isTabular maxFontScale={1}>
            {intl.formatMessage(messages.degrees, {
              value: Math.round(Math.abs(rollDeg)),
            })}
          </Text>
        </ProgressRing>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  horizon: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lines: {
    position: 'absolute',
    left: LINE_MARGIN,
    right: LINE_MARGIN,
    flexDirection: 'row',
    gap: DIAL_SIZE + 12,
  },
  line: {flex: 1, height: 5, borderRadius: 3},
});
