import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../../helpers/theme/useTheme';
import type {ChipName} from '../session/selectors';

const TARGET_PATH =
  'M12 5a7 7 0 1 0 0 14a7 7 0 1 0 0-14M12 2v5M12 17v5M2 12h5M17 12h5M12 12v.01';

/** Line drawings on a 24-unit grid; the app's icon font has no weather, battery or mute glyph. */
const ICON_PATHS: Record<ChipName | 'muted', string> = {
  dark: 'M10 3.5A9 9 0 1 0 20.5 14A7.5 7.5 0 0 1 10 3.5Z',
  glare:
    'M12 8a4 4 0 1 0 0 8a4 4 0 1 0 0-8M12 2v2M12 20v2M2 12h2M20 12h2M5 5l1.4 1.4M17.6 17.6L19 19M5 19l1.4-1.4M17.6 6.4L19 5',
  rain: 'M7 15a4.2 4.2 0 0 1-.4-8.4a5.6 5.6 0 0 1 10.7 1A3.7 3.7 0 0 1 17 15ZM8 18.5l-1 3M12.5 18.5l-1 3M17 18.5l-1 3',
  tunnel: 'M3 20v-8a9 9 0 0 1 18 0v8ZM8 20v-7a4 4 0 0 1 8 0v7',
  moved:
    'M6.5 8.5l9-2.4a1.5 1.5 0 0 1 1.8 1l1.7 6.4a1.5 1.5 0 0 1-1 1.8l-9.5 2.6a1.5 1.5 0 0 1-1.8-1L5 10.5a1.6 1.6 0 0 1 1.5-2ZM2 7a7 7 0 0 1 5-4M22 17a7 7 0 0 1-5 4',
  noSpeed: 'M5 19a9.5 9.5 0 1 1 14 0M12 13l4-5M9 19h6',
  lowBattery:
    'M4 7h13a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2ZM22 10.5v3M5.5 10.5v3',
  hot: 'M9.5 14V5a2.5 2.5 0 0 1 5 0v9a4.5 4.5 0 1 1-5 0ZM12 10v7.5M18 5h2.5M18 9h2.5',
  learning: TARGET_PATH,
  learningNeedsSpeed: TARGET_PATH,
  learningNeedsVehicles: TARGET_PATH,
  gestureHint: 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18M12 11v5.5M12 7.5v.01',
  muted: 'M3 9.5h3.5L12 5v14l-5.5-4.5H3ZM16 9.5l5 5M21 9.5l-5 5',
};

interface StatusIconProps {
  name: keyof typeof ICON_PATHS;
  size: number;
}

export function StatusIcon({name, size}: StatusIconProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
