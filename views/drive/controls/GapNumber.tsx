import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../../helpers/frameProjection';
import type {Quantity} from '../../../helpers/locale/quantityFormatters';
import type {StateColorName} from '../../../helpers/theme/colors';
import {estimateTextWidthEm, LINE_HEIGHT_RATIO} from '../layout/textFit';
import {ExactText} from './ExactText';

/** Fractions of the digits' font size. */
const UNIT_SIZE_RATIO = 0.3;
const BAND_SIZE_RATIO = 0.25;
const SPACING_RATIO = 0.04;
const DIGIT_HEIGHT_RATIO = 0.73;
/** The digits' height plus room for a decimal comma. */
const INK_HEIGHT_RATIO = 0.88;
/** From the top of a line to the top of its digits, and from its baseline to its bottom. */
const LINE_PADDING_RATIO = (LINE_HEIGHT_RATIO - DIGIT_HEIGHT_RATIO) / 2;
/** Room for the band is always kept, so that the digits keep their size when it appears. */
const BAND_WIDTH_EM = estimateTextWidthEm('±0.0') * BAND_SIZE_RATIO;

interface GapNumberProps {
  gap: Quantity;
  uncertainty: Quantity | null;
  color: StateColorName;
  box: Size;
}

/** Returns margins that trim a line to the height of its digits. */
function trimLine(fontSize: number): {marginVertical: number} {
  return {marginVertical: -fontSize * LINE_PADDING_RATIO};
}

/** The gap, as large as `box` allows, with its unit and its ± band beside it. */
export function GapNumber({
  gap,
  uncertainty,
  color,
  box,
}: GapNumberProps): ReactNode {
  const {value, unit} = gap;
  const widthEm =
    estimateTextWidthEm(value) +
    Math.max(estimateTextWidthEm(unit) * UNIT_SIZE_RATIO, BAND_WIDTH_EM);
  const fontSize = Math.min(box.height / INK_HEIGHT_RATIO, box.width / widthEm);
  const unitSize = fontSize * UNIT_SIZE_RATIO;
  const bandSize = fontSize * BAND_SIZE_RATIO;
  return (
    <View style={[styles.row, {gap: fontSize * SPACING_RATIO}]}>
      <ExactText
        variant="headline"
        isTabular
        color={color}
        fontSize={fontSize}
        style={trimLine(fontSize)}>
        {value}
      </ExactText>
      <View style={styles.suffix}>
        <ExactText color={color} fontSize={unitSize} style={trimLine(unitSize)}>
          {unit}
        </ExactText>
        {uncertainty && (
          <ExactText
            isTabular
            weight="semibold"
            fontSize={bandSize}
            style={trimLine(bandSize)}>
            {`±${uncertainty.value}`}
          </ExactText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  suffix: {flexDirection: 'column-reverse', justifyContent: 'space-between'},
});
