import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts';
import Svg, {Line} from 'react-native-svg';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useTheme} from '../../helpers/theme/useTheme';
import type {TrendPoint} from '../../store/trends';
import {BARE_CHART_PROPS} from './ChartFrame';
import {ChartLabel, useLabelHeight} from './ChartLabel';
import {ThresholdLine} from './ThresholdLine';
import {computeAxisTicks, findMeasuredRanges} from './trendLayout';

export const PLOT_HEIGHT = 120;
/** From the plot's left and right edges to the first and last point. */
export const POINT_INSET = 12;
const POINT_RADIUS = 4;
const AREA_OPACITY = 0.18;
const LABEL_MARGIN = 8;

interface TrendPlotProps {
  points: TrendPoint[];
  thresholdS: number;
  width: number;
}

export function computePointSpacing(width: number, pointCount: number): number {
  return (width - 2 * POINT_INSET) / (pointCount - 1);
}

/** The rules, the line and the newest value. The labels of the rules extend to its left. */
export function TrendPlot({
  points,
  thresholdS,
  width,
}: TrendPlotProps): ReactNode {
  const {colors} = useTheme();
  const {formatGap} = useFormatters();
  const labelHeight = useLabelHeight();
  const ticksS = computeAxisTicks(points, thresholdS);
  const minS = ticksS[0];
  const spanS = ticksS[ticksS.length - 1] - minS;
  const computeY = (gapS: number) => PLOT_HEIGHT * (1 - (gapS - minS) / spanS);
  const spacing = computePointSpacing(width, points.length);
  const ranges = findMeasuredRanges(points);
  const newestIndex = ranges[ranges.length - 1].endIndex;
  const data = points.map(({medianGapS}) => ({
    value: (medianGapS ?? minS) - minS,
  }));
  const newestGapS = data[newestIndex].value + minS;
  const computeRuleEnds = (gapS: number) => {
    const y = computeY(gapS) + 0.5;
    return {x1: 0, x2: width, y1: y, y2: y};
  };

  return (
    <View style={styles.plot}>
      <Svg width={width} height={PLOT_HEIGHT + 1} style={styles.rules}>
        {ticksS
          .filter(tickS => tickS !== thresholdS)
          .map(tickS => (
            <Line
              key={tickS}
              {...computeRuleEnds(tickS)}
              stroke={colors.border}
            />
          ))}
        <ThresholdLine {...computeRuleEnds(thresholdS)} />
      </Svg>
      <View style={styles.line}>
        <LineChart
          // LineChart moves its dots but not its line when dataSet changes.
          key={points.map(point => point.medianGapS).join()}
          {...BARE_CHART_PROPS}
          areaChart
          dataSet={ranges.map(range => ({...range, data}))}
          width={width}
          height={PLOT_HEIGHT}
          yAxisExtraHeight={POINT_RADIUS}
          maxValue={spanS}
          spacing={spacing}
          initialSpacing={POINT_INSET}
          thickness={2.5}
          color={colors.text}
          dataPointsColor={colors.text}
          dataPointsRadius={POINT_RADIUS}
          startFillColor={colors.text}
          endFillColor={colors.text}
          startOpacity={AREA_OPACITY}
          endOpacity={0}
        />
      </View>
      {ticksS.map(tickS => (
        <ChartLabel
          key={tickS}
          text={formatGap(tickS, 0).text}
          x={-LABEL_MARGIN}
          top={computeY(tickS) - labelHeight / 2}
          anchor="end"
        />
      ))}
      <ChartLabel
        isStrong
        text={formatGap(newestGapS).value}
        x={POINT_INSET + newestIndex * spacing}
        top={computeY(newestGapS) - labelHeight - LABEL_MARGIN}
        anchor="middle"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: PLOT_HEIGHT},
  rules: {position: 'absolute'},
  line: {marginTop: -POINT_RADIUS},
});
