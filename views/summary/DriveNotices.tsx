import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {CARD_GAP} from '../../helpers/theme/metrics';
import {useNavigator} from '../../services/context';
import {MAX_AWAY_DURATION_MS} from '../../store/checkpoint';
import type {Drive, EndReason} from '../../store/drives';
import {selectIsVehicleReadOnly} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {selectVehicle} from '../../store/vehicles';
import {useCameraGuard} from '../permissions/useCameraGuard';
import {messages} from './messages';

const MAX_AWAY_DURATION_MIN = MAX_AWAY_DURATION_MS / 60_000;

const END_REASON_ICONS = {
  away: 'clock-circle',
  interrupted: 'info-circle',
  cameraError: 'camera',
  modelError: 'warning',
} satisfies Record<Exclude<EndReason, 'stopped'>, IconName>;

interface NoticeProps {
  icon: IconName;
  title: string;
  details: string;
  children?: ReactNode;
}

function Notice({icon, title, details, children}: NoticeProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.message}>
        <Icon name={icon} />
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="textMuted">
            {details}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** Says why a drive ended, unless it was by Stop. */
export function EndReasonNotice({
  endReason,
}: {
  endReason: EndReason;
}): ReactNode {
  const {formatMessage} = useIntl();
  if (endReason === 'stopped') {
    return null;
  }
  return (
    <Notice
      icon={END_REASON_ICONS[endReason]}
      title={formatMessage(messages[`${endReason}Title`])}
      details={formatMessage(messages[`${endReason}Details`], {
        minutes: MAX_AWAY_DURATION_MIN,
      })}
    />
  );
}

/** Offers recalibration until the vehicle has been calibrated after the drive. */
export function RecalibrationNotice({drive}: {drive: Drive}): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const runWithCamera = useCameraGuard();
  const {vehicleId} = drive;
  const vehicle = useAppSelector(state => selectVehicle(state, vehicleId));
  const isReadOnly = useAppSelector(state =>
    selectIsVehicleReadOnly(state, vehicleId),
  );
  if (!vehicle || isReadOnly || vehicle.calibratedAt > drive.endedAt) {
    return null;
  }
  return (
    <Notice
      icon="aim"
      title={formatMessage(messages.movedTitle)}
      details={formatMessage(messages.movedDetails)}>
      <Button
        variant="secondary"
        size="small"
        label={formatMessage(messages.recalibrate)}
        onPress={() =>
          runWithCamera(() =>
            navigator.showModal({name: 'Calibration', props: {vehicleId}}),
          )
        }
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  card: {gap: CARD_GAP},
  message: {flexDirection: 'row', gap: CARD_GAP},
  labels: {flex: 1, gap: 2},
});
