import type {Day} from 'date-fns';
import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {CARD_GAP} from '../../helpers/theme/metrics';
import {useNavigator} from '../../services/context';
import {selectCanViewMonthlyTrend} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {selectMonthlyTrend, selectWeeklyTrend} from '../../store/trends';
import type {TrendPeriod} from '../../store/trends';
import {messages} from './messages';
import {PagedTrend} from './PagedTrend';

interface TrendCardProps {
  nowMs: number;
  weekStartsOn: Day;
}

export function TrendCard({nowMs, weekStartsOn}: TrendCardProps): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const canViewMonthly = useAppSelector(selectCanViewMonthlyTrend);
  const [requestedPeriod, setRequestedPeriod] = useState<TrendPeriod>('week');
  const period = canViewMonthly ? requestedPeriod : 'week';
  const points = useAppSelector(state =>
    period === 'week'
      ? selectWeeklyTrend(state, nowMs, weekStartsOn)
      : selectMonthlyTrend(state, nowMs),
  );

  function requestPeriod(newPeriod: TrendPeriod): void {
    setRequestedPeriod(newPeriod);
    if (newPeriod === 'month' && !canViewMonthly) {
      navigator.showModal({name: 'Premium'});
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {formatMessage(messages.medianGap)}
        </Text>
        <SegmentedControl<TrendPeriod>
          label={formatMessage(messages.trendPeriod)}
          segments={[
            {value: 'week', label: formatMessage(messages.weekly)},
            {
              value: 'month',
              label: formatMessage(messages.monthly),
              isLocked: !canViewMonthly,
            },
          ]}
          selectedValue={period}
          onSelect={requestPeriod}
        />
      </View>
      <PagedTrend key={period} points={points} period={period} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: CARD_GAP},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    marginBottom: 6,
  },
});
