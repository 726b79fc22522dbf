import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {Message} from '../../../helpers/locale/defineScopedMessages';
import {
  MISSING_VALUE,
  type Quantity,
} from '../../../helpers/locale/quantityFormatters';
import {useFormatters} from '../../../helpers/locale/useFormatters';
import {useTheme} from '../../../helpers/theme/useTheme';
import {clamp} from '../../../monitor/math';
import {useDriveLayout} from '../layout/driveLayout';
import {estimateTextWidthEm, fitText} from '../layout/textFit';
import {messages} from '../messages';
import {selectDistanceM, selectSpeedMps} from '../session/selectors';
import type {DriveSnapshot} from '../session/snapshot';
import {useDriveSelector} from '../sessionContext';
import {ExactText} from './ExactText';

const MIN_UNIT_FONT_SIZE = 15;
const UNIT_SIZE_RATIO = 0.38;
const MAX_UNIT_FONT_SCALE = 1.3;
/** Three digits are always provided for, so that a value never shifts its neighbour. */
const WIDTH_EM = estimateTextWidthEm('000');

interface ReadoutProps {
  /** The font size of the digits. */
  fontSize: number;
}

interface QuantityReadoutProps extends ReadoutProps {
  label: Message;
  select(snapshot: DriveSnapshot): number | null;
  round(value: number): number;
  format(value: number): Quantity;
}

function QuantityReadout({
  fontSize,
  label,
  select,
  round,
  format,
}: QuantityReadoutProps): ReactNode {
  const intl = useIntl();
  const {fontScale} = useTheme();
  const {isMirrored} = useDriveLayout();
  const value = useDriveSelector(snapshot => {
    const exactValue = select(snapshot);
    return exactValue === null ? null : round(exactValue);
  });
  const quantity = format(value ?? 0);
  const {unit} = quantity;
  const spokenValue =
    value === null
      ? intl.formatMessage(messages.unavailable)
      : quantity.spokenText;
  const width = fontSize * WIDTH_EM;
  const unitFit = fitText(
    unit,
    {width, height: fontSize},
    Math.max(fontSize * UNIT_SIZE_RATIO, MIN_UNIT_FONT_SIZE) *
      clamp(fontScale, 1, MAX_UNIT_FONT_SCALE),
  );
  return (
    <View
      accessible
      aria-label={intl.formatMessage(label, {value: spokenValue})}
      style={[{width}, isMirrored ? styles.left : styles.right]}>
      <ExactText variant="title" isTabular fontSize={fontSize}>
        {value === null ? MISSING_VALUE : quantity.value}
      </ExactText>
      <ExactText
        weight="semibold"
        color="neutral"
        fontSize={unitFit.fontSize}
        style={styles.unit}>
        {unit}
      </ExactText>
    </View>
  );
}

export function DistanceReadout({fontSize}: ReadoutProps): ReactNode {
  const {formatDistance, roundDistance} = useFormatters();
  return (
    <QuantityReadout
      fontSize={fontSize}
      label={messages.distanceLabel}
      select={selectDistanceM}
      round={roundDistance}
      format={formatDistance}
    />
  );
}

export function SpeedReadout({fontSize}: ReadoutProps): ReactNode {
  const {formatSpeed, roundSpeed} = useFormatters();
  return (
    <QuantityReadout
      fontSize={fontSize}
      label={messages.speedLabel}
      select={selectSpeedMps}
      round={roundSpeed}
      format={formatSpeed}
    />
  );
}

const styles = StyleSheet.create({
  left: {alignItems: 'flex-start'},
  right: {alignItems: 'flex-end'},
  unit: {marginTop: -2},
});
