import {useId} from 'react';
import type {ReactNode} from 'react';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {ColorName} from '../../helpers/theme/theme';
import {useTheme} from '../../helpers/theme/useTheme';
import type {VehicleLabel} from '../../vision/types';
import {getVehiclePaint} from './vehiclePaints';
import type {VehicleTone} from './vehiclePaints';
import {getVehicleHeight, SHAPE_WIDTH, VEHICLE_SHAPES} from './vehicleShapes';

interface VehicleDrawingProps {
  width: number;
  label?: VehicleLabel;
  tone?: VehicleTone;
  /** Lights the tail lamps. */
  lampColor?: ColorName;
}

/** A vehicle seen from behind. */
export function VehicleDrawing({
  width,
  label = 'car',
  tone = 'lead',
  lampColor,
}: VehicleDrawingProps): ReactNode {
  const theme = useTheme();
  const gradientId = useId();
  const shape = VEHICLE_SHAPES[label];
  const paint = getVehiclePaint(tone, theme);
  const fills = {
    ...paint,
    panel: `url(#${gradientId})`,
    lamp: lampColor ? theme.colors[lampColor] : paint.lamp,
  };
  return (
    <Svg
      width={width}
      height={getVehicleHeight(label, width)}
      viewBox={`0 0 ${SHAPE_WIDTH} ${shape.height}`}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={paint.highlight} />
          <Stop offset={0.7} stopColor={paint.body} />
        </LinearGradient>
      </Defs>
      {shape.layers.map(layer => (
        <Path key={layer.path} d={layer.path} fill={fills[layer.paint]} />
      ))}
    </Svg>
  );
}
