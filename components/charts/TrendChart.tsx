import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../helpers/locale/useFormatters';
import type {TrendPeriod, TrendPoint} from '../../store/trends';
import {Text} from '../Text';
import {ChartFrame} from './ChartFrame';
import {ChartLabel, isChartNarrow, useLabelHeight} from './ChartLabel';
import {messages} from './messages';
import {
  computePointSpacing,
  PLOT_HEIGHT,
  POINT_INSET,
  TrendPlot,
} from './TrendPlot';

const DATE_MARGIN = 8;
/** The width of the rules' labels, in label heights: a base, plus a share per character of the unit. */
const AXIS_BASE_RATIO = 1.4;
const AXIS_CHARACTER_RATIO = 0.35;

interface TrendChartProps {
  /** At least two, oldest first. */
  points: TrendPoint[];
  period: TrendPeriod;
  thresholdS: number;
}

function useTrendSummary(points: TrendPoint[], period: TrendPeriod): string {
  const {formatMessage} = useIntl();
  const {formatDate, formatGap, formatMonthYear} = useFormatters();
  const sentences = points.map(({startMs, medianGapS}) => {
    const periodName =
      period === 'week'
        ? formatMessage(messages.week, {date: formatDate(startMs)})
        : formatMonthYear(startMs);
    return medianGapS === null
      ? formatMessage(messages.pointWithoutGap, {period: periodName})
      : formatMessage(messages.pointGap, {
          period: periodName,
          gap: formatGap(medianGapS).spokenText,
        });
  });
  return formatMessage(
    period === 'week' ? messages.weeklySummary : messages.monthlySummary,
    {points: sentences.join(' ')},
  );
}

export function TrendChart({
  points,
  period,
  thresholdS,
}: TrendChartProps): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDayMonth, formatGap, formatMonth} = useFormatters();
  const summary = useTrendSummary(points, period);
  const labelHeight = useLabelHeight();
  const datesTop = PLOT_HEIGHT + DATE_MARGIN;
  const height = datesTop + 2 * labelHeight;

  if (points.every(({medianGapS}) => medianGapS === null)) {
    return (
      <View style={[styles.empty, {minHeight: height}]}>
        <Text variant="detail" color="textMuted" isCentered>
          {formatMessage(messages.noPoints)}
        </Text>
      </View>
    );
  }

  function renderChart(frameWidth: number): ReactNode {
    const axisWidth =
      labelHeight *
      (AXIS_BASE_RATIO +
        AXIS_CHARACTER_RATIO * formatGap(thresholdS).unit.length);
    const width = frameWidth - axisWidth;
    const middleIndex = Math.floor((points.length - 1) / 2);
    const middleX =
      POINT_INSET + middleIndex * computePointSpacing(width, points.length);
    const formatPeriod = period === 'week' ? formatDayMonth : formatMonth;
    const getDateProps = (index: number) => ({
      text: formatPeriod(points[index].startMs),
      top: datesTop,
    });
    return (
      <View style={{marginLeft: axisWidth, marginTop: labelHeight}}>
        <TrendPlot points={points} thresholdS={thresholdS} width={width} />
        <ChartLabel {...getDateProps(0)} x={0} anchor="start" />
        {!isChartNarrow(width, labelHeight) && (
          <ChartLabel
            {...getDateProps(middleIndex)}
            x={middleX}
            anchor="middle"
          />
        )}
        <ChartLabel
          {...getDateProps(points.length - 1)}
          x={width}
          anchor="end"
        />
      </View>
    );
  }

  return (
    <ChartFrame summary={summary} height={height} renderChart={renderChart} />
  );
}

const styles = StyleSheet.create({
  empty: {justifyContent: 'center'},
});
