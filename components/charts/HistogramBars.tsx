import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import {useTheme} from '../../helpers/theme/useTheme';
import {ZoneMarker} from '../ZoneMarker';
import {BARE_CHART_PROPS} from './ChartFrame';
import {BAR_SPACING, classifyBin, computeBarWidth} from './histogramLayout';

export const MARKER_ROW_HEIGHT = 18;
const MIN_BAR_HEIGHT = 3;
const TOP_RADIUS = 6;
const BOTTOM_RADIUS = 2;

interface HistogramBarsProps {
  histogram: number[];
  thresholdS: number;
  width: number;
  height: number;
}

/** The bars, and under them the shape markers of the colour-blind palette. */
export function HistogramBars({
  histogram,
  thresholdS,
  width,
  height,
}: HistogramBarsProps): ReactNode {
  const {colors, isColorBlind} = useTheme();
  const barWidth = computeBarWidth(width);
  const maxDurationS = Math.max(...histogram);
  const minDurationS = (maxDurationS * MIN_BAR_HEIGHT) / height;
  const zones = histogram.map((_durationS, index) =>
    classifyBin(index, thresholdS),
  );
  const bars = histogram.map((durationS, index) => ({
    value: Math.max(durationS, minDurationS),
    frontColor: durationS > 0 ? colors[zones[index]] : colors.border,
  }));
  return (
    <>
      <View style={{height}}>
        <BarChart
          {...BARE_CHART_PROPS}
          disablePress
          data={bars}
          width={width}
          height={height}
          maxValue={maxDurationS}
          barWidth={barWidth}
          spacing={BAR_SPACING}
          initialSpacing={0}
          barBorderTopLeftRadius={TOP_RADIUS}
          barBorderTopRightRadius={TOP_RADIUS}
          barBorderBottomLeftRadius={BOTTOM_RADIUS}
          barBorderBottomRightRadius={BOTTOM_RADIUS}
        />
      </View>
      {isColorBlind && (
        <View style={styles.markers}>
          {zones.map((zone, index) => (
            <ZoneMarker key={index} zone={zone} size={11} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  markers: {
    height: MARKER_ROW_HEIGHT,
    marginHorizontal: -BAR_SPACING / 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
  },
});
