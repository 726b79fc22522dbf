import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../helpers/theme/useTheme';
import type {VehicleDetails} from '../../services/navigator';

const WIDTH = 140;
const HEIGHT = 96;
const MIRROR_TRANSFORM = `translate(${WIDTH} 0) scale(-1 1)`;

const WINDSHIELD_PATH =
  'M27 5Q70 0 113 5Q119 6 121 12L133 50Q70 41 7 50L19 12Q21 6 27 5Z';
const ROAD_PATH = 'M65 21 44 45M75 21 96 45';
const REAR_MIRROR_PATH = 'M70 3V9M63 11H77';
const DASHBOARD_PATH =
  'M7 50Q70 41 133 50Q138 52 138 58V70Q138 78 130 78H10Q2 78 2 70V58Q2 52 7 50Z';
const GLOVE_BOX_PATH = 'M101 61H125M109 68H117';
const SPOKES_PATH = 'M12 67Q33 61 54 67M33 68V90';

interface DashboardDrawingProps {
  driveSide: VehicleDetails['driveSide'];
  isSelected: boolean;
}

/** The view from the front seats, with the steering wheel on driveSide. */
export function DashboardDrawing({
  driveSide,
  isSelected,
}: DashboardDrawingProps): ReactNode {
  const {colors} = useTheme();
  const wheelColor = isSelected ? colors.text : colors.textMuted;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <G
          transform={driveSide === 'right' ? MIRROR_TRANSFORM : undefined}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d={WINDSHIELD_PATH} fill={colors.background} />
          <Path d={ROAD_PATH} strokeDasharray="6 5" />
          <Path d={REAR_MIRROR_PATH} strokeWidth={4} />
          <Path d={DASHBOARD_PATH} fill={colors.surfaceRaised} />
          <Path d={GLOVE_BOX_PATH} />
          <Rect
            x={59}
            y={39}
            width={22}
            height={12}
            rx={3}
            fill={colors.surface}
            stroke={wheelColor}
          />
          <Circle cx={33} cy={69} r={22} stroke={wheelColor} strokeWidth={5} />
          <Path d={SPOKES_PATH} stroke={wheelColor} strokeWidth={4} />
          <Circle cx={33} cy={68} r={7} fill={wheelColor} stroke="none" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: '100%', maxWidth: 170, aspectRatio: WIDTH / HEIGHT},
});
