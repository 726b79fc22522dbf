import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import type {Size} from '../../helpers/frameProjection';
import {CARD_RADIUS} from '../../helpers/theme/metrics';
import {Lane} from './Lane';
import {computeLanePath, computeVehicleRect} from './laneGeometry';
import {LanePath} from './LanePath';
import {VehicleDrawing} from './VehicleDrawing';

const LEAD_SCALE = 0.37;

interface RoadIllustrationProps extends Size {
  /** Centred on the path. */
  children?: ReactNode;
}

/** A still picture of a car at a safe gap, hidden from screen readers. */
export function RoadIllustration({
  width,
  height,
  children,
}: RoadIllustrationProps): ReactNode {
  const lane = {width, height, horizonY: 0};
  const car = computeVehicleRect(lane, 'car', LEAD_SCALE, 0);
  const path = computeLanePath(lane, LEAD_SCALE, 0);
  const shape = useDerivedValue(() => path);
  return (
    <View aria-hidden style={[styles.illustration, {width, height}]}>
      <Lane lane={lane} />
      <LanePath shape={shape} color="safe" />
      <View style={[styles.car, car]}>
        <VehicleDrawing width={car.width} lampColor="safe" />
      </View>
      <View style={[styles.content, {marginTop: path.farY}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {borderRadius: CARD_RADIUS, overflow: 'hidden'},
  car: {position: 'absolute'},
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
