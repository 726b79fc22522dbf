import {memo} from 'react';
import {
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import type {Palette} from './palettes';

const FAR_RIDGE =
  'M-300 0V-58l130-34 90 30 120-52 70 26 110-48 62 34 48-14 96 58 70-20 86 44 90-16 84-36 58 18 104-62 54 30 62-44 96 66 80-26 110 48 160-30V0Z';
const NEAR_RIDGE =
  'M-300 0V-50C-120-96 60-84 220-52S480-10 620-8 860-22 1010-50s360-50 570-6V0Z';
const CLOUDS = [
  {cx: 210, cy: -205, rx: 230, ry: 24},
  {cx: 350, cy: -178, rx: 170, ry: 15},
  {cx: 720, cy: -120, rx: 190, ry: 13},
  {cx: 1040, cy: -232, rx: 250, ry: 26},
  {cx: 1160, cy: -196, rx: 160, ry: 14},
];

interface BackdropProps {
  palette: Palette;
  horizonRowPx: number;
}

/** Sky, ridges and ground, drawn wider than the frame so that roll uncovers no corner. */
export const Backdrop = memo(({palette, horizonRowPx}: BackdropProps) => (
  <G transform={`translate(0 ${horizonRowPx})`}>
    <Defs>
      <LinearGradient id="sceneSky" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0.6" stopColor={palette.zenith} />
        <Stop offset="1" stopColor={palette.haze} />
      </LinearGradient>
      <LinearGradient id="sceneGround" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={palette.nearRidge} />
        <Stop offset="0.05" stopColor={palette.grass} />
        <Stop offset="0.4" stopColor={palette.treeShade} />
      </LinearGradient>
      <LinearGradient id="sceneRidge" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={palette.farRidge} />
        <Stop offset="1" stopColor={palette.farRidge} stopOpacity="0.35" />
      </LinearGradient>
      <RadialGradient id="sceneCloud">
        <Stop offset="0" stopColor={palette.cloud} stopOpacity="0.6" />
        <Stop offset="1" stopColor={palette.cloud} stopOpacity="0" />
      </RadialGradient>
    </Defs>
    <Rect x={-300} y={-900} width={1880} height={901} fill="url(#sceneSky)" />
    {CLOUDS.map(cloud => (
      <Ellipse key={cloud.cx} {...cloud} fill="url(#sceneCloud)" />
    ))}
    <Path d={FAR_RIDGE} fill="url(#sceneRidge)" />
    <Path d={NEAR_RIDGE} fill={palette.nearRidge} />
    <Rect x={-300} y={-1} width={1880} height={900} fill="url(#sceneGround)" />
  </G>
));
