import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ColorName} from '../helpers/theme/theme';
import {useTheme} from '../helpers/theme/useTheme';
import type {GapZone} from '../monitor/types';

const CIRCLE_PATH = 'M6 1a5 5 0 1 0 0 10A5 5 0 1 0 6 1Z';
const TRIANGLE_PATH = 'M6 0.8 11.8 11H0.2Z';
const DIAMOND_PATH = 'M6 0 12 6 6 12 0 6Z';

const ZONE_PATHS: Record<GapZone, string> = {
  safe: CIRCLE_PATH,
  followingClose: TRIANGLE_PATH,
  closingFast: DIAMOND_PATH,
};

interface ZoneMarkerProps {
  zone: GapZone;
  size?: number;
  color?: ColorName;
}

/** The shape that accompanies a zone's colour; nothing outside the colour-blind palette. */
export function ZoneMarker({
  zone,
  size = 12,
  color = zone,
}: ZoneMarkerProps): ReactNode {
  const {colors, isColorBlind} = useTheme();
  if (!isColorBlind) {
    return null;
  }
  return (
    <View testID={`zone-marker-${zone}`}>
      <Svg width={size} height={size} viewBox="0 0 12 12">
        <Path d={ZONE_PATHS[zone]} fill={colors[color]} />
      </Svg>
    </View>
  );
}
