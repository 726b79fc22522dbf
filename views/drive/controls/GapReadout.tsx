import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../../helpers/frameProjection';
import {MISSING_VALUE} from '../../../helpers/locale/quantityFormatters';
import {useFormatters} from '../../../helpers/locale/useFormatters';
import {useDriveLayout} from '../layout/driveLayout';
import {messages} from '../messages';
import {selectGapReading, selectStateColor} from '../session/selectors';
import {useDriveSelector} from '../sessionContext';
import {FittedText} from './FittedText';
import {GapNumber} from './GapNumber';

/** A word's font size as a fraction of the box's height. */
const WORD_SIZE_RATIO = 0.7;

interface GapReadoutProps {
  box: Size;
  /** The vertical position of a word in the box; a number fills the box. */
  alignment: 'flex-start' | 'center';
}

/** The time gap as a number, as a word when a number would not be trustworthy, or as a dash. */
export function GapReadout({box, alignment}: GapReadoutProps): ReactNode {
  const intl = useIntl();
  const {formatGap} = useFormatters();
  const {isMirrored} = useDriveLayout();
  const {gapS, uncertaintyS, coarseGap} = useDriveSelector(selectGapReading);
  const color = useDriveSelector(selectStateColor);
  const gap = gapS === null ? null : formatGap(gapS);
  const uncertainty = uncertaintyS === null ? null : formatGap(uncertaintyS);
  const word = coarseGap && intl.formatMessage(messages[coarseGap]);
  const label = intl.formatMessage(
    uncertainty ? messages.uncertainGapLabel : messages.gapLabel,
    {
      value:
        gap?.spokenText ?? word ?? intl.formatMessage(messages.unavailable),
      uncertainty: uncertainty?.spokenText,
    },
  );
  return (
    <View
      accessible
      aria-label={label}
      testID="gap-readout"
      style={[
        box,
        gap ? styles.number : {justifyContent: alignment},
        isMirrored ? styles.right : styles.left,
      ]}>
      {gap ? (
        <GapNumber
          gap={gap}
          uncertainty={uncertainty}
          color={color}
          box={box}
        />
      ) : (
        <FittedText
          variant="headline"
          text={word ?? MISSING_VALUE}
          box={box}
          fontSize={box.height * WORD_SIZE_RATIO}
          color={color}
          style={isMirrored && styles.rightText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  number: {justifyContent: 'center'},
  left: {alignItems: 'flex-start'},
  right: {alignItems: 'flex-end'},
  rightText: {textAlign: 'right'},
});
