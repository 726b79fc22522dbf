import {useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Footnote} from '../../components/forms/Footnote';
import {messages as commonMessages} from '../../components/messages';
import {VehicleDrawing} from '../../components/road/VehicleDrawing';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectCanAddVehicle} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {selectVehicles} from '../../store/vehicles';
import type {Vehicle} from '../../store/vehicles';
import {DeleteVehicleDialog} from './DeleteVehicleDialog';
import {messages} from './messages';
import {useAddVehicle} from './useAddVehicle';
import {VehicleCard} from './VehicleCard';

export function Vehicles(): ReactNode {
  const {formatMessage} = useIntl();
  const vehicles = useAppSelector(selectVehicles);
  const [vehicleToDelete, setVehicleToDelete] = useState<Vehicle | null>(null);
  return (
    <Screen title={formatMessage(messages.title)} footer={<AddVehicleButton />}>
      {vehicles.length === 0 && <NoVehicles />}
      {vehicles.map(vehicle => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          onDelete={() => setVehicleToDelete(vehicle)}
        />
      ))}
      {vehicles.length > 1 && (
        <Footnote text={formatMessage(messages.switchHint)} />
      )}
      {vehicleToDelete && (
        <DeleteVehicleDialog
          vehicle={vehicleToDelete}
          onClose={() => setVehicleToDelete(null)}
        />
      )}
    </Screen>
  );
}

function AddVehicleButton(): ReactNode {
  const {formatMessage} = useIntl();
  const canAddVehicle = useAppSelector(selectCanAddVehicle);
  const addVehicle = useAddVehicle();
  const label = formatMessage(messages.add);
  return (
    <Button
      icon={canAddVehicle ? 'plus' : 'lock'}
      label={label}
      accessibleName={
        canAddVehicle
          ? label
          : formatMessage(commonMessages.lockedLabel, {label})
      }
      onPress={addVehicle}
    />
  );
}

function NoVehicles(): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.empty}>
      <VehicleDrawing width={88} />
      <Text
        role="heading"
        variant="heading"
        isCentered
        style={styles.emptyTitle}>
        {formatMessage(messages.emptyTitle)}
      </Text>
      <Text color="textMuted" isCentered>
        {formatMessage(messages.emptyText)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 20,
  },
  emptyTitle: {paddingTop: 14},
});
