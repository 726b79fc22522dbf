import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/** The props that reduce a gifted-charts chart to its marks, with the origin at its bottom left. */
export const BARE_CHART_PROPS = {
  disableScroll: true,
  hideAxesAndRules: true,
  endSpacing: 0,
  xAxisThickness: 0,
  yAxisThickness: 0,
  yAxisLabelWidth: 0,
  yAxisExtraHeight: 0,
};

interface ChartFrameProps {
  /** What a screen reader says instead of the chart's parts. */
  summary: string;
  height: number;
  renderChart(width: number): ReactNode;
}

/** Measures the width for a chart and presents it as one image. */
export function ChartFrame({
  summary,
  height,
  renderChart,
}: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{height}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={styles.content}>
        {width > 0 && renderChart(width)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, pointerEvents: 'none'},
});
