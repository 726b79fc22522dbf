import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../helpers/theme/useTheme';
import {VehicleDrawing} from './road/VehicleDrawing';

const VEHICLE_WIDTH = 64;
const GAP_LINE_WIDTHS = [62, 90, 122];

/** A vehicle ahead on an empty road, for screens that have no drive to show. */
export function EmptyRoadPicture(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      <VehicleDrawing width={VEHICLE_WIDTH} />
      {GAP_LINE_WIDTHS.map(width => (
        <View key={width} style={[styles.gapLine, {width}]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  picture: {alignItems: 'center', gap: 11},
  gapLine: {height: 7, borderRadius: 4, backgroundColor: colors.border},
}));
