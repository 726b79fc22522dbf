import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Histogram} from '../../components/charts/Histogram';
import {
  MedianGap,
  useDescribeMedianGap,
} from '../../components/charts/MedianGap';
import {Text} from '../../components/Text';
import {SCREEN_MARGIN} from '../../helpers/theme/metrics';
import type {Drive} from '../../store/drives';
import {messages} from './messages';

export function GapCard({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const describeMedianGap = useDescribeMedianGap();
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={describeMedianGap(drive.medianGapS)}>
        <Text variant="label" color="textMuted">
          {formatMessage(messages.medianGap)}
        </Text>
        <MedianGap medianGapS={drive.medianGapS} />
      </View>
      {drive.measuredS > 0 ? (
        <Histogram drive={drive} />
      ) : (
        <Text variant="detail" color="textMuted">
          {formatMessage(messages.notEnoughDataDetails)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SCREEN_MARGIN, gap: 4},
});
