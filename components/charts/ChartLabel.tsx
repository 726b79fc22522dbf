import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../helpers/theme/useTheme';
import {Text} from '../Text';

const FONT_SIZE = 12;
const LINE_HEIGHT = 17;
/** Labels have fixed positions, so larger text would collide. */
const MAX_FONT_SCALE = 1.3;
const BOX_WIDTH = 160;
/** A chart's width, as a multiple of a label's height, from which all its labels fit. */
const MIN_WIDTH_RATIO = 13;

const ANCHORS = {
  start: {offset: 0, alignItems: 'flex-start'},
  middle: {offset: BOX_WIDTH / 2, alignItems: 'center'},
  end: {offset: BOX_WIDTH, alignItems: 'flex-end'},
} as const;

export type LabelAnchor = keyof typeof ANCHORS;

interface ChartLabelProps {
  text: string;
  x: number;
  top: number;
  /** Which part of the text is at x. */
  anchor: LabelAnchor;
  isStrong?: boolean;
}

export function useLabelHeight(): number {
  return Math.ceil(
    LINE_HEIGHT * Math.min(useTheme().fontScale, MAX_FONT_SCALE),
  );
}

export function isChartNarrow(width: number, labelHeight: number): boolean {
  return width < labelHeight * MIN_WIDTH_RATIO;
}

export function ChartLabel({
  text,
  x,
  top,
  anchor,
  isStrong = false,
}: ChartLabelProps): ReactNode {
  const {offset, alignItems} = ANCHORS[anchor];
  return (
    <View style={[styles.box, {top, left: x - offset, alignItems}]}>
      <Text
        isTabular
        fontSize={isStrong ? FONT_SIZE + 2 : FONT_SIZE}
        weight={isStrong ? 'bold' : 'regular'}
        color={isStrong ? 'text' : 'textMuted'}
        maxFontScale={MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {position: 'absolute', width: BOX_WIDTH},
});
