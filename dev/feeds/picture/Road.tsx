import type {ReactElement} from 'react';
import {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {LANE_WIDTH_M} from '../../simulation/scene';
import {PALETTES} from './palettes';
import {listRoadsideItems, traceRibbon, traceStrip} from './paths';
import type {LayerProps} from './paths';

export const ROAD_HALF_WIDTH_M = 7;

const EDGE_LINE_OFFSET_M = 1.5 * LANE_WIDTH_M;
const MARKING_WIDTH_M = 0.14;
const DASH_LENGTH_M = 3;
const DASH_SPACING_M = 9;
const POST_SPACING_M = 6;
const SIDES = [-1, 1];

function traceMarkings({state, odometerM}: LayerProps, side: number): string {
  const dashes = listRoadsideItems(odometerM, DASH_SPACING_M, 14).map(
    ({rangeM}) =>
      traceStrip(state, (side * LANE_WIDTH_M) / 2, MARKING_WIDTH_M, [
        rangeM,
        rangeM + DASH_LENGTH_M,
      ]),
  );
  const edgeLine = traceStrip(
    state,
    side * EDGE_LINE_OFFSET_M,
    MARKING_WIDTH_M,
  );
  return dashes.join('') + edgeLine;
}

function traceRail({state}: LayerProps, side: number): string {
  const lateralM = side * ROAD_HALF_WIDTH_M;
  return traceRibbon(
    state,
    {lateralM, heightM: 0.45},
    {lateralM, heightM: 0.72},
  );
}

function tracePosts({state, odometerM}: LayerProps, side: number): string {
  const lateralM = side * ROAD_HALF_WIDTH_M;
  return listRoadsideItems(odometerM, POST_SPACING_M, 16)
    .map(({rangeM}) =>
      traceRibbon(state, {lateralM, heightM: 0}, {lateralM, heightM: 0.6}, [
        rangeM,
        rangeM * 1.015,
      ]),
    )
    .join('');
}

/** Three lanes between guard rails. */
export function Road(props: LayerProps): ReactElement {
  const palette = PALETTES[props.state.environment];
  const traceBothSides = (trace: typeof traceRail) =>
    SIDES.map(side => trace(props, side)).join('');
  return (
    <>
      <Defs>
        <LinearGradient id="sceneAsphalt" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.haze} stopOpacity="0.6" />
          <Stop offset="0.1" stopColor={palette.haze} stopOpacity="0.2" />
          <Stop offset="0.5" stopColor={palette.haze} stopOpacity="0" />
        </LinearGradient>
      </Defs>
      {[palette.asphalt, 'url(#sceneAsphalt)'].map(fill => (
        <Path
          key={fill}
          d={traceStrip(props.state, 0, 2 * ROAD_HALF_WIDTH_M)}
          fill={fill}
        />
      ))}
      <Path
        d={traceBothSides(traceMarkings)}
        fill={palette.marking}
        opacity={0.85}
      />
      <Path d={traceBothSides(tracePosts)} fill={palette.rail} opacity={0.6} />
      <Path d={traceBothSides(traceRail)} fill={palette.rail} />
    </>
  );
}
