import {useId} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {useTheme} from '../../helpers/theme/useTheme';
import {projectLanePoint} from './laneGeometry';
import type {LaneGeometry} from './laneGeometry';

/** Offsets and widths are in lane widths. */
const ROAD_EDGE_OFFSET = 1.6;
const EDGE_LINE_WIDTH = 0.022;
const DASH_WIDTH = 0.028;
const DASH_COUNT = 9;
/** Dashes repeat at this step of depth, the inverse of the perspective scale. */
const DASH_DEPTH_STEP = 0.62;
const DASH_DEPTH_LENGTH = 0.24;

/** Traces a strip along the road, between two perspective scales. */
function traceStrip(
  lane: LaneGeometry,
  centerOffset: number,
  width: number,
  [nearScale, farScale]: [number, number],
): string {
  const [left, right] = [centerOffset - width / 2, centerOffset + width / 2];
  const corners = [
    projectLanePoint(lane, nearScale, left),
    projectLanePoint(lane, farScale, left),
    projectLanePoint(lane, farScale, right),
    projectLanePoint(lane, nearScale, right),
  ];
  return `M${corners.map(({x, y}) => `${x} ${y}`).join('L')}Z`;
}

function traceDashes(lane: LaneGeometry, centerOffset: number): string {
  return Array.from({length: DASH_COUNT}, (_, index) => {
    const depth = 1 + index * DASH_DEPTH_STEP;
    return traceStrip(lane, centerOffset, DASH_WIDTH, [
      1 / depth,
      1 / (depth + DASH_DEPTH_LENGTH),
    ]);
  }).join('');
}

/** Three lanes that fade toward the horizon. It fills its parent from the top left. */
export function Lane({lane}: {lane: LaneGeometry}): ReactNode {
  const {colors, isDark} = useTheme();
  const gradientId = useId();
  const layers = [
    {
      color: isDark ? colors.surface : colors.surfaceRaised,
      path: traceStrip(lane, 0, 2 * ROAD_EDGE_OFFSET, [1, 0]),
    },
    {
      color: colors.border,
      path:
        traceStrip(lane, -ROAD_EDGE_OFFSET, EDGE_LINE_WIDTH, [1, 0]) +
        traceStrip(lane, ROAD_EDGE_OFFSET, EDGE_LINE_WIDTH, [1, 0]),
    },
    {
      color: colors.textMuted,
      path: traceDashes(lane, -0.5) + traceDashes(lane, 0.5),
    },
  ];
  return (
    <Svg width={lane.width} height={lane.height} style={styles.lane}>
      <Defs>
        {layers.map(({color}, index) => (
          <LinearGradient
            key={index}
            id={gradientId + index}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={lane.horizonY}
            x2={0}
            y2={lane.height}>
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={0.45} stopColor={color} />
          </LinearGradient>
        ))}
      </Defs>
      {layers.map(({path}, index) => (
        <Path key={index} d={path} fill={`url(#${gradientId + index})`} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  lane: {position: 'absolute'},
});
