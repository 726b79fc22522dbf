import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Figure} from '../../components/Figure';
import {StepSlider} from '../../components/forms/StepSlider';
import {Text} from '../../components/Text';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useTheme} from '../../helpers/theme/useTheme';
import {SHORT_GAP_RATIO} from '../../monitor/gapZone';
import {
  MAX_THRESHOLD_S,
  MIN_THRESHOLD_S,
  THRESHOLD_STEP_S,
} from '../../store/settings';
import {messages} from './messages';
import {useSettings} from './useSettings';

export function ThresholdCard(): ReactNode {
  const {formatMessage} = useIntl();
  const {formatGap} = useFormatters();
  const {isLargeText} = useTheme();
  const [{thresholdS, cbPalette}, changeSettings] = useSettings();
  const label = formatMessage(messages.threshold);
  const threshold = formatGap(thresholdS);
  const detail = formatMessage(
    cbPalette ? messages.colorBlindThresholdDetail : messages.thresholdDetail,
    {
      threshold: threshold.text,
      shortGap: formatGap(thresholdS * SHORT_GAP_RATIO).text,
    },
  );
  return (
    <Card style={styles.card}>
      <View accessible style={!isLargeText && styles.header}>
        <View style={!isLargeText && styles.labels}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
        <Figure value={threshold.value} unit={threshold.unit} />
      </View>
      <StepSlider
        label={label}
        decreaseLabel={formatMessage(messages.decreaseThreshold)}
        increaseLabel={formatMessage(messages.increaseThreshold)}
        value={thresholdS}
        valueText={threshold.spokenText}
        minimum={MIN_THRESHOLD_S}
        maximum={MAX_THRESHOLD_S}
        step={THRESHOLD_STEP_S}
        onChange={value => changeSettings({thresholdS: value})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {flex: 1},
});
