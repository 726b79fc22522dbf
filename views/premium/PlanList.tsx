import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {RadioCard} from '../../components/forms/RadioCard';
import {RadioMark} from '../../components/forms/RadioMark';
import {Text} from '../../components/Text';
import type {Product, ProductPeriod} from '../../services/billing';
import {messages} from './messages';
import {getPeriodMessages} from './periodMessages';

interface PlanListProps {
  products: Product[];
  selectedPeriod: ProductPeriod;
  isDisabled: boolean;
  onSelect(period: ProductPeriod): void;
}

export function PlanList({
  products,
  selectedPeriod,
  isDisabled,
  onSelect,
}: PlanListProps): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(messages.plans)}
      style={styles.list}>
      {products.map(({period, displayPrice}) => {
        const name = formatMessage(getPeriodMessages(period).name);
        const unit = formatMessage(getPeriodMessages(period).unit);
        return (
          <RadioCard
            key={period}
            label={`${name}, ${displayPrice}`}
            isSelected={period === selectedPeriod}
            disabled={isDisabled}
            onPress={() => onSelect(period)}
            style={styles.plan}>
            <RadioMark isSelected={period === selectedPeriod} />
            <View style={styles.labels}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="bodyStrong" isTabular>
                {displayPrice}{' '}
                <Text variant="caption" color="textMuted">
                  {unit}
                </Text>
              </Text>
            </View>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 10},
  plan: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
