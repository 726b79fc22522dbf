import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {messages as commonMessages} from '../../components/messages';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useTheme} from '../../helpers/theme/useTheme';
import {LEARNING_DURATION_S} from '../../monitor/heightLearner';
import {useNavigator} from '../../services/context';
import {selectIsPremium} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {selectActiveVehicle, type Vehicle} from '../../store/vehicles';
import {useAddVehicle} from '../vehicles/useAddVehicle';
import {messages} from './messages';

interface CardLinkProps {
  title: string;
  details: string;
  /** Ends the accessible name, when the title does not say what a press does. */
  actionName?: string;
  actionIcon: IconName;
  onPress(): void;
}

function CardLink({
  title,
  details,
  actionName,
  actionIcon,
  onPress,
}: CardLinkProps): ReactNode {
  const {isLargeText} = useTheme();
  return (
    <Touchable
      aria-label={[title, details, actionName].filter(Boolean).join(', ')}
      onPress={onPress}>
      <Card style={styles.card}>
        {!isLargeText && <IconTile name="car" />}
        <View style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        </View>
        <Icon
          name={actionIcon}
          size={actionIcon === 'right' ? 14 : 20}
          color="textMuted"
        />
      </Card>
    </Touchable>
  );
}

function ActiveVehicleCard({vehicle}: {vehicle: Vehicle}): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDate} = useFormatters();
  const navigator = useNavigator();
  const canSwitch = useAppSelector(selectIsPremium);
  const isLearning = vehicle.learnedDurationS < LEARNING_DURATION_S;
  const driveSide = formatMessage(
    commonMessages[`${vehicle.driveSide}HandDrive`],
  );
  return (
    <CardLink
      title={vehicle.name}
      details={formatMessage(
        isLearning ? messages.vehicleLearning : messages.vehicleDetails,
        {driveSide, date: formatDate(vehicle.calibratedAt)},
      )}
      actionName={formatMessage(
        canSwitch ? messages.switchVehicle : messages.manageVehicles,
      )}
      actionIcon={canSwitch ? 'swap' : 'right'}
      onPress={() => navigator.push({name: 'Vehicles'})}
    />
  );
}

export function VehicleCard(): ReactNode {
  const {formatMessage} = useIntl();
  const addVehicle = useAddVehicle();
  const vehicle = useAppSelector(selectActiveVehicle);
  if (vehicle) {
    return <ActiveVehicleCard vehicle={vehicle} />;
  }
  return (
    <CardLink
      title={formatMessage(messages.setUpVehicle)}
      details={formatMessage(messages.setUpVehicleDetails)}
      actionIcon="plus"
      onPress={addVehicle}
    />
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: 12},
  labels: {flex: 1},
});
