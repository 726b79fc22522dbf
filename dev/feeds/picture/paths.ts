import {projectPoint} from '../../simulation/projection';
import type {RoadPoint} from '../../simulation/projection';
import type {SceneState} from '../../simulation/scene';

const NEAR_RANGE_M = 2.5;

// Dense enough that a bend looks smooth.
const RIBBON_RANGES_M = [
  NEAR_RANGE_M,
  8,
  15,
  25,
  40,
  60,
  90,
  130,
  190,
  280,
  420,
];

export type CrossSectionPoint = Omit<RoadPoint, 'rangeM'>;

/** Returns the SVG path of the polygon through `points`. */
export function tracePolygon(state: SceneState, points: RoadPoint[]): string {
  const coordinates = points.map(point => {
    const {xPx, yPx} = projectPoint(state, point);
    return `${xPx.toFixed(1)} ${yPx.toFixed(1)}`;
  });
  return `M${coordinates.join('L')}Z`;
}

/** Returns the SVG path of a surface that runs along the road between two edges. */
export function traceRibbon(
  state: SceneState,
  firstEdge: CrossSectionPoint,
  secondEdge: CrossSectionPoint,
  rangesM: number[] = RIBBON_RANGES_M,
): string {
  return tracePolygon(state, [
    ...rangesM.map(rangeM => ({...firstEdge, rangeM})),
    ...rangesM.map(rangeM => ({...secondEdge, rangeM})).reverse(),
  ]);
}

/** Returns the SVG path of a strip on the road's surface. */
export function traceStrip(
  state: SceneState,
  centerM: number,
  widthM: number,
  rangesM?: number[],
): string {
  return traceRibbon(
    state,
    {lateralM: centerM - widthM / 2, heightM: 0},
    {lateralM: centerM + widthM / 2, heightM: 0},
    rangesM,
  );
}

export interface RoadsideItem {
  /** Constant for an item while it approaches. */
  index: number;
  rangeM: number;
}

/** Lists the items that stand every `spacingM` along the road, farthest first. */
export function listRoadsideItems(
  odometerM: number,
  spacingM: number,
  itemCount: number,
): RoadsideItem[] {
  const nearestIndex = Math.ceil((odometerM + NEAR_RANGE_M) / spacingM);
  return Array.from({length: itemCount}, (_, offset) => {
    const index = nearestIndex + itemCount - 1 - offset;
    return {index, rangeM: index * spacingM - odometerM};
  });
}

export interface LayerProps {
  state: SceneState;
  /** The distance driven, which positions everything that moves past. */
  odometerM: number;
}
