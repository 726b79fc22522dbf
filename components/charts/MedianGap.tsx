import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {messages} from './messages';
import {Figure} from '../Figure';
import {Text} from '../Text';

/** Returns a function that gives a drive's median gap as a screen reader says it. */
export function useDescribeMedianGap(): (medianGapS: number | null) => string {
  const {formatMessage} = useIntl();
  const {formatGap} = useFormatters();
  return medianGapS =>
    formatMessage(messages.spokenMedianGap, {
      gap:
        medianGapS === null
          ? formatMessage(messages.notEnoughData)
          : formatGap(medianGapS).spokenText,
    });
}

/** A drive's headline figure, or "Not enough data". */
export function MedianGap({
  medianGapS,
}: {
  medianGapS: number | null;
}): ReactNode {
  const {formatMessage} = useIntl();
  const {formatGap} = useFormatters();
  if (medianGapS === null) {
    return (
      <View style={styles.missing}>
        <Text variant="figure">{formatMessage(messages.notEnoughData)}</Text>
      </View>
    );
  }
  const {value, unit} = formatGap(medianGapS);
  return <Figure variant="headline" value={value} unit={unit} />;
}

const styles = StyleSheet.create({
  missing: {paddingTop: 8, paddingBottom: 4},
});
