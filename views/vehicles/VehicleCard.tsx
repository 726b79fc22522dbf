import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {RadioMark} from '../../components/forms/RadioMark';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {messages as commonMessages} from '../../components/messages';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useTheme} from '../../helpers/theme/useTheme';
import {useNavigator} from '../../services/context';
import {selectIsVehicleReadOnly} from '../../store/gates';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {activateVehicle} from '../../store/vehicles';
import type {Vehicle} from '../../store/vehicles';
import {messages} from './messages';
import {VehicleActions} from './VehicleActions';

interface VehicleCardProps {
  vehicle: Vehicle;
  onDelete(): void;
}

export function VehicleCard({vehicle, onDelete}: VehicleCardProps): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDate} = useFormatters();
  const {isLargeText} = useTheme();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const isReadOnly = useAppSelector(state =>
    selectIsVehicleReadOnly(state, vehicle.id),
  );
  const details = isReadOnly
    ? formatMessage(messages.readOnly)
    : [
        formatMessage(commonMessages[`${vehicle.driveSide}HandDrive`]),
        formatMessage(messages.calibratedOn, {
          date: formatDate(vehicle.calibratedAt),
        }),
      ].join(isLargeText ? '\n' : ' · ');

  function chooseVehicle(): void {
    if (isReadOnly) {
      navigator.showModal({name: 'Premium'});
    } else {
      dispatch(activateVehicle(vehicle.id));
    }
  }

  return (
    <RowGroup>
      <Touchable
        role="radio"
        aria-label={`${vehicle.name}, ${details}`}
        aria-checked={vehicle.isActive}
        onPress={chooseVehicle}
        style={styles.header}>
        {!isLargeText && (
          <IconTile name="car" color={isReadOnly ? 'textMuted' : 'text'} />
        )}
        <View style={styles.labels}>
          <Text variant="bodyStrong" color={isReadOnly ? 'textMuted' : 'text'}>
            {vehicle.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {details}
          </Text>
        </View>
        {isReadOnly ? (
          <Icon name="lock" size={20} color="textMuted" />
        ) : (
          <RadioMark isSelected={vehicle.isActive} />
        )}
      </Touchable>
      <VehicleActions
        vehicle={vehicle}
        isReadOnly={isReadOnly}
        onDelete={onDelete}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 16,
  },
  labels: {flex: 1},
});
