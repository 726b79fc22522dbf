import {useId} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import type {DerivedValue} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {StateColorName} from '../../helpers/theme/colors';
import {useTheme} from '../../helpers/theme/useTheme';
import type {PathShape} from './laneGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LanePathProps {
  shape: DerivedValue<PathShape>;
  color: StateColorName;
}

/** The coloured path to the lead vehicle. It fills its parent. */
export function LanePath({shape, color}: LanePathProps): ReactNode {
  const {colors, isHighContrast} = useTheme();
  const areaGradientId = useId();
  const edgeGradientId = useId();
  const areaProps = useAnimatedProps(() => {
    const {farLeft, farRight, farY, nearLeft, nearRight, nearY} = shape.get();
    return {
      d: `M${nearLeft} ${nearY}L${farLeft} ${farY}H${farRight}L${nearRight} ${nearY}Z`,
    };
  });
  const edgeProps = useAnimatedProps(() => {
    const {farLeft, farRight, farY, nearLeft, nearRight, nearY} = shape.get();
    return {
      d: `M${nearLeft} ${nearY}L${farLeft} ${farY}M${farRight} ${farY}L${nearRight} ${nearY}`,
    };
  });
  return (
    <Svg width="100%" height="100%" style={styles.path}>
      <Defs>
        <LinearGradient id={areaGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[color]} stopOpacity={0.62} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0.1} />
        </LinearGradient>
        <LinearGradient id={edgeGradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.6} stopColor={colors[color]} />
          <Stop offset={1} stopColor={colors[color]} stopOpacity={0.25} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        animatedProps={areaProps}
        fill={`url(#${areaGradientId})`}
      />
      <AnimatedPath
        animatedProps={edgeProps}
        fill="none"
        stroke={`url(#${edgeGradientId})`}
        strokeWidth={isHighContrast ? 4 : 2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  path: {position: 'absolute'},
});
