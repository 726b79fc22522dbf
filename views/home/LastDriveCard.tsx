import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {CompactHistogram} from '../../components/charts/Histogram';
import {
  MedianGap,
  useDescribeMedianGap,
} from '../../components/charts/MedianGap';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {joinQuantities} from '../../helpers/locale/quantityFormatters';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {SCREEN_MARGIN} from '../../helpers/theme/metrics';
import {useTodayMs} from '../../helpers/useTodayMs';
import {useNavigator} from '../../services/context';
import type {Drive} from '../../store/drives';
import {messages} from './messages';

interface LastDriveCardProps {
  drive: Drive;
  hasHistogram: boolean;
}

export function LastDriveCard({
  drive,
  hasHistogram,
}: LastDriveCardProps): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDateTime, formatDuration} = useFormatters();
  const describeMedianGap = useDescribeMedianGap();
  const navigator = useNavigator();
  // Renders again when "Today" becomes "Yesterday".
  useTodayMs();
  const title = formatMessage(messages.lastDrive, {
    date: formatDateTime(drive.startedAt),
  });
  const duration = joinQuantities(formatDuration(drive.durationS), 'text');
  return (
    <Touchable
      aria-label={`${title}, ${describeMedianGap(drive.medianGapS)}`}
      onPress={() =>
        navigator.push({name: 'Summary', props: {driveId: drive.id}})
      }>
      <Card aria-hidden style={styles.card}>
        <View style={styles.header}>
          <Text variant="label" color="textMuted" style={styles.title}>
            {title}
          </Text>
          <Icon name="right" size={14} color="textMuted" />
        </View>
        <MedianGap medianGapS={drive.medianGapS} />
        {drive.measuredS > 0 && (
          <>
            <Text fontSize={15} color="textMuted">
              {formatMessage(messages.medianGapOver, {duration})}
            </Text>
            {hasHistogram && (
              <View style={styles.histogram}>
                <CompactHistogram drive={drive} />
              </View>
            )}
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {padding: SCREEN_MARGIN},
  header: {flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 6},
  title: {flex: 1},
  histogram: {marginTop: 12},
});
