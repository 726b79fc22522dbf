import {memo} from 'react';
import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import type {Environment} from '../../simulation/scene';
import {PALETTES} from './palettes';

const HOOD_EDGE = 'M-300 90Q60 4 640 0Q1220 4 1580 90';
const HOOD_CREASES = 'M400 8Q300 60 190 190M880 8Q980 60 1090 190';

// Multiples of two irrational numbers spread the drops evenly without a visible pattern.
const RAIN_DROPS = Array.from({length: 110}, (_, index) => {
  const xPx = Math.round(((index * 0.7549) % 1) * 1280);
  const yPx = Math.round(((index * 0.5698) % 1) * 640) - 560;
  const lengthPx = 12 + ((index * 7) % 26);
  return `M${xPx} ${yPx}l${-lengthPx / 5} ${lengthPx}`;
}).join('');

interface ForegroundProps {
  environment: Environment;
  hoodRowPx: number;
}

/** Headlights, sun or rain, and the own hood. Coordinates are relative to the hood's edge. */
export const Foreground = memo(({environment, hoodRowPx}: ForegroundProps) => {
  const palette = PALETTES[environment];
  return (
    <G transform={`translate(0 ${hoodRowPx})`}>
      <Defs>
        <RadialGradient id="sceneLight">
          <Stop offset="0.12" stopColor="#FFFFFF" />
          <Stop offset="0.35" stopColor="#FFF1CC" stopOpacity="0.6" />
          <Stop offset="1" stopColor="#FFE3AE" stopOpacity="0" />
        </RadialGradient>
        <LinearGradient id="sceneHood" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.hood} />
          <Stop offset="0.4" stopColor="#070A0F" />
        </LinearGradient>
      </Defs>
      {environment === 'night' && (
        <Ellipse
          cx={640}
          cy={-70}
          rx={560}
          ry={150}
          fill="url(#sceneLight)"
          opacity={0.16}
        />
      )}
      <Path d={`${HOOD_EDGE}V420H-300Z`} fill="url(#sceneHood)" />
      <Path
        d={HOOD_EDGE}
        fill="none"
        stroke={palette.farRidge}
        strokeWidth={2.5}
        opacity={0.55}
      />
      <Path
        d={HOOD_CREASES}
        fill="none"
        stroke={palette.farRidge}
        strokeWidth={2}
        opacity={0.14}
      />
      {environment === 'glare' && (
        <Ellipse cx={780} cy={-310} rx={620} ry={420} fill="url(#sceneLight)" />
      )}
      {environment === 'rain' && (
        <Path
          d={RAIN_DROPS}
          stroke="#DCE6EE"
          strokeWidth={2.5}
          strokeLinecap="round"
          opacity={0.35}
        />
      )}
    </G>
  );
});
