import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {projectPoint, SCENE_CAMERA} from '../../simulation/projection';
import {PALETTES} from './palettes';
import {listRoadsideItems} from './paths';
import type {LayerProps} from './paths';

const SPACING_M = 7;
const TREE_COUNT = 34;
const FADE_IN_DISTANCE_M = 90;
const MIN_OFFSET_M = 13;
const OFFSET_SPREAD_M = 17;
const MIN_HEIGHT_M = 5.5;
const HEIGHT_SPREAD_M = 4;

// A conifer of height 1 that stands on the origin.
const SHADED_HALF = 'M0-1L.11-.72H.06L.18-.44H.11L.25-.12H.025V0H0Z';
const SILHOUETTE = `${SHADED_HALF}M0-1L-.11-.72H-.06L-.18-.44H-.11L-.25-.12H-.025V0H0Z`;

/** Returns a value in 0..1 that looks random and is constant for `index`. */
function hashIndex(index: number, salt: number): number {
  return Math.abs(Math.sin(index * salt) * 1000) % 1;
}

export function Trees({state, odometerM}: LayerProps): ReactElement[] {
  const palette = PALETTES[state.environment];
  return listRoadsideItems(odometerM, SPACING_M, TREE_COUNT).map(
    ({index, rangeM}) => {
      const side = index % 2 === 0 ? -1 : 1;
      const lateralM =
        side * (MIN_OFFSET_M + OFFSET_SPREAD_M * hashIndex(index, 12.9));
      const heightM = MIN_HEIGHT_M + HEIGHT_SPREAD_M * hashIndex(index, 78.2);
      const {xPx, yPx} = projectPoint(state, {lateralM, heightM: 0, rangeM});
      const heightPx = (SCENE_CAMERA.focalLengthPx * heightM) / rangeM;
      return (
        <G
          key={index}
          transform={`translate(${xPx} ${yPx}) scale(${heightPx})`}
          opacity={Math.min(
            1,
            (SPACING_M * TREE_COUNT - rangeM) / FADE_IN_DISTANCE_M,
          )}>
          <Path d={SILHOUETTE} fill={palette.treeLight} />
          <Path d={SHADED_HALF} fill={palette.treeShade} />
        </G>
      );
    },
  );
}
