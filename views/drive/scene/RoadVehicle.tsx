import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {VehicleDrawing} from '../../../components/road/VehicleDrawing';
import {getVehicleHeight} from '../../../components/road/vehicleShapes';
import {useSelection} from '../useSelection';
import {useLeadColor, useTrackRect} from './trackHooks';
import type {TrackProps} from './trackHooks';

/** A vehicle is drawn once at this width, then scaled by a transform. */
const DRAWING_WIDTH = 160;

/** A tracked vehicle on the drawn lane. */
export const RoadVehicle = memo(function RoadVehicleView(
  props: TrackProps,
): ReactNode {
  const leadColor = useLeadColor(props);
  const label = useSelection(
    props.source,
    ({vehicles}) => vehicles.get(props.trackId)?.label ?? 'car',
  );
  const rect = useTrackRect(props, 'vehicles');
  const drawingHeight = getVehicleHeight(label, DRAWING_WIDTH);
  const placement = useAnimatedStyle(() => {
    const {left, top, width, height} = rect.get();
    return {
      // The scale applies about the drawing's centre.
      transform: [
        {translateX: left + (width - DRAWING_WIDTH) / 2},
        {translateY: top + (height - drawingHeight) / 2},
        {scale: width / DRAWING_WIDTH},
      ],
    };
  });
  return (
    <Animated.View
      testID={leadColor ? 'lead-vehicle' : 'vehicle'}
      style={[styles.vehicle, placement]}>
      <VehicleDrawing
        width={DRAWING_WIDTH}
        label={label}
        tone={leadColor ? 'lead' : 'other'}
        lampColor={leadColor && leadColor !== 'neutral' ? leadColor : undefined}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  vehicle: {position: 'absolute', left: 0, top: 0},
});
