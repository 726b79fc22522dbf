import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import type {ColorName} from '../../helpers/theme/theme';
import {applyOpacity} from '../../helpers/theme/theme';
import {useTheme} from '../../helpers/theme/useTheme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Bridges the interval between two sensor readings. */
export const READING_TRANSITION = {duration: 120, easing: Easing.linear};

interface ProgressRingProps {
  /** In 0..1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  children,
}: ProgressRingProps): ReactNode {
  const {colors} = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
  };
  const circumference = 2 * Math.PI * circle.r;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(
      circumference * (1 - progress),
      READING_TRANSITION,
    ),
  }));
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle
          {...circle}
          fill={colors.overlay}
          stroke={applyOpacity(colors.text, 0.18)}
        />
        <AnimatedCircle
          {...circle}
          animatedProps={arcProps}
          fill="none"
          stroke={colors[color]}
          strokeDasharray={[circumference, circumference]}
          strokeLinecap="round"
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  // The arc starts at the top.
  drawing: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
