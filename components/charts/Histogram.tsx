import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useTheme} from '../../helpers/theme/useTheme';
import {HISTOGRAM_BIN_WIDTH_S} from '../../monitor/driveAggregator';
import type {Drive} from '../../store/drives';
import {ChartFrame} from './ChartFrame';
import {ChartLabel, isChartNarrow, useLabelHeight} from './ChartLabel';
import {HistogramBars, MARKER_ROW_HEIGHT} from './HistogramBars';
import {BAR_SPACING, computeGapX} from './histogramLayout';
import {messages} from './messages';
import {ThresholdLine} from './ThresholdLine';

const COMPACT_BAR_HEIGHT = 64;
const BAR_HEIGHT = 124;
const LABEL_MARGIN = 6;
const TICKS_S = [0, 1, 2, 3];
const SPARSE_TICKS_S = [0, 2];
const LAST_BIN_START_S = 4;

interface HistogramProps {
  /** A drive with measured time. */
  drive: Drive;
}

function useHistogramSummary({histogram, measuredS}: Drive): string {
  const {formatMessage} = useIntl();
  const {formatGap, formatPercent} = useFormatters();
  const sentences = histogram.flatMap((durationS, index) => {
    if (durationS === 0) {
      return [];
    }
    const fromS = index * HISTOGRAM_BIN_WIDTH_S;
    const isLastBin = fromS === LAST_BIN_START_S;
    return formatMessage(
      isLastBin ? messages.lastBinShare : messages.binShare,
      {
        from: formatGap(fromS).spokenText,
        to: formatGap(fromS + HISTOGRAM_BIN_WIDTH_S).spokenText,
        percent: formatPercent(durationS / measuredS),
      },
    );
  });
  return formatMessage(messages.histogramSummary, {bins: sentences.join(' ')});
}

function useMarkerRowHeight(): number {
  return useTheme().isColorBlind ? MARKER_ROW_HEIGHT : 0;
}

/** The bars alone, for a card that opens the full histogram. */
export function CompactHistogram({drive}: HistogramProps): ReactNode {
  return (
    <ChartFrame
      summary={useHistogramSummary(drive)}
      height={COMPACT_BAR_HEIGHT + useMarkerRowHeight()}
      renderChart={width => (
        <HistogramBars
          histogram={drive.histogram}
          thresholdS={drive.thresholdS}
          width={width}
          height={COMPACT_BAR_HEIGHT}
        />
      )}
    />
  );
}

export function Histogram({drive}: HistogramProps): ReactNode {
  const {formatMessage} = useIntl();
  const {formatGap} = useFormatters();
  const labelHeight = useLabelHeight();
  const barsTop = labelHeight + LABEL_MARGIN;
  const baselineY = barsTop + BAR_HEIGHT;
  const ticksTop = baselineY + useMarkerRowHeight() + LABEL_MARGIN;
  const {histogram, thresholdS} = drive;

  function renderChart(width: number): ReactNode {
    const thresholdX = computeGapX(thresholdS, width) - BAR_SPACING / 2;
    const isLabelBefore = thresholdX > width / 2;
    const ticksS = isChartNarrow(width, labelHeight) ? SPARSE_TICKS_S : TICKS_S;
    return (
      <>
        <View style={{marginTop: barsTop}}>
          <HistogramBars
            histogram={histogram}
            thresholdS={thresholdS}
            width={width}
            height={BAR_HEIGHT}
          />
        </View>
        <Svg width={width} height={baselineY} style={StyleSheet.absoluteFill}>
          <ThresholdLine
            x1={thresholdX}
            x2={thresholdX}
            y1={0}
            y2={baselineY}
          />
        </Svg>
        <ChartLabel
          text={formatMessage(messages.threshold, {
            gap: formatGap(thresholdS).text,
          })}
          x={thresholdX + (isLabelBefore ? -LABEL_MARGIN : LABEL_MARGIN)}
          top={0}
          anchor={isLabelBefore ? 'end' : 'start'}
        />
        {ticksS.map(gapS => (
          <ChartLabel
            key={gapS}
            text={formatGap(gapS, 0).value}
            x={computeGapX(gapS, width)}
            top={ticksTop}
            anchor="start"
          />
        ))}
        <ChartLabel
          text={formatMessage(messages.openEndedGap, {
            gap: formatGap(LAST_BIN_START_S, 0).text,
          })}
          x={width}
          top={ticksTop}
          anchor="end"
        />
      </>
    );
  }

  return (
    <ChartFrame
      summary={useHistogramSummary(drive)}
      height={ticksTop + labelHeight}
      renderChart={renderChart}
    />
  );
}
