import type {ReactElement} from 'react';
import {Defs, Path, RadialGradient, Rect, Stop} from 'react-native-svg';
import {PALETTES} from './palettes';
import {listRoadsideItems, traceRibbon} from './paths';
import type {LayerProps} from './paths';
import {ROAD_HALF_WIDTH_M} from './Road';

const LAMP_COLOR = '#FFC46B';
const LAMP_HEIGHT_M = 5;
const LAMP_SPACING_M = 8;
const LAMP_LENGTH_M = 2;

export function Tunnel({state, odometerM}: LayerProps): ReactElement {
  const lamps = listRoadsideItems(odometerM, LAMP_SPACING_M, 22).flatMap(
    ({rangeM}) =>
      [-ROAD_HALF_WIDTH_M / 2, ROAD_HALF_WIDTH_M / 2].map(lateralM =>
        traceRibbon(
          state,
          {lateralM: lateralM - 0.2, heightM: LAMP_HEIGHT_M},
          {lateralM: lateralM + 0.2, heightM: LAMP_HEIGHT_M},
          [rangeM, rangeM + LAMP_LENGTH_M],
        ),
      ),
  );
  return (
    <>
      <Defs>
        <RadialGradient id="sceneTunnel">
          <Stop offset="0" stopColor={PALETTES.tunnel.haze} />
          <Stop offset="1" stopColor={PALETTES.tunnel.zenith} />
        </RadialGradient>
      </Defs>
      <Rect
        x={-300}
        y={-200}
        width={1880}
        height={1080}
        fill="url(#sceneTunnel)"
      />
      <Path d={lamps.join('')} fill={LAMP_COLOR} />
    </>
  );
}
