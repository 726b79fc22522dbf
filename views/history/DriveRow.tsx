import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useDescribeMedianGap} from '../../components/charts/MedianGap';
import {Figure} from '../../components/Figure';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {
  joinQuantities,
  MISSING_VALUE,
} from '../../helpers/locale/quantityFormatters';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import {useTheme} from '../../helpers/theme/useTheme';
import {useNavigator} from '../../services/context';
import {deleteDrive} from '../../store/deletedDrives';
import {computeCoverage, type Drive} from '../../store/drives';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

export function DriveRow({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDateTime, formatDuration, formatGap, formatPercent} =
    useFormatters();
  const describeMedianGap = useDescribeMedianGap();
  const navigator = useNavigator();
  const {isLargeText} = useTheme();
  const date = formatDateTime(drive.startedAt);
  const gap = drive.medianGapS === null ? null : formatGap(drive.medianGapS);
  const durationParts = formatDuration(drive.durationS);
  const coverage = formatPercent(computeCoverage(drive));
  const formatDetails = (form: 'text' | 'spokenText') =>
    formatMessage(messages.driveDetails, {
      duration: joinQuantities(durationParts, form),
      coverage,
    });
  return (
    <Touchable
      aria-label={[
        date,
        describeMedianGap(drive.medianGapS),
        formatDetails('spokenText'),
      ].join(', ')}
      onPress={() =>
        navigator.push({name: 'Summary', props: {driveId: drive.id}})
      }
      style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.labels}>
        <Text variant="bodyStrong">{date}</Text>
        <Text variant="caption" color="textMuted">
          {formatDetails('text')}
        </Text>
      </View>
      {gap ? (
        <Figure variant="heading" value={gap.value} unit={gap.unit} />
      ) : (
        <Text color="textMuted">{MISSING_VALUE}</Text>
      )}
    </Touchable>
  );
}

export function LockedDriveRow({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const date = useFormatters().formatDateTime(drive.startedAt);
  const details = formatMessage(messages.locked);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${date}, ${details}`}
        onPress={() => navigator.showModal({name: 'Premium'})}
        style={styles.labels}>
        <View style={styles.lockedTitle}>
          <Icon name="lock" size={16} color="textMuted" />
          <Text
            variant="bodyStrong"
            color="textMuted"
            style={styles.lockedDate}>
            {date}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Touchable>
      <Touchable
        aria-label={formatMessage(messages.deleteLocked, {date})}
        onPress={() => dispatch(deleteDrive(drive.id))}
        style={styles.deleteButton}>
        <Icon name="delete" size={20} color="textMuted" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  column: {gap: 4, paddingVertical: 11},
  labels: {flex: 1, paddingVertical: 11},
  lockedTitle: {flexDirection: 'row', alignItems: 'center', gap: 6},
  lockedDate: {flexShrink: 1},
  deleteButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
