import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {selectVehicleDriveCount} from '../../store/drives';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deleteVehicle} from '../../store/vehicles';
import type {Vehicle} from '../../store/vehicles';
import {messages} from './messages';

interface DeleteVehicleDialogProps {
  vehicle: Vehicle;
  onClose(): void;
}

export function DeleteVehicleDialog({
  vehicle,
  onClose,
}: DeleteVehicleDialogProps): ReactNode {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const driveCount = useAppSelector(state =>
    selectVehicleDriveCount(state, vehicle.id),
  );

  function confirmDeletion(): void {
    onClose();
    dispatch(deleteVehicle(vehicle.id));
  }

  return (
    <ConfirmDialog
      title={formatMessage(messages.deleteTitle, {name: vehicle.name})}
      message={formatMessage(messages.deleteMessage, {driveCount})}
      confirmLabel={formatMessage(messages.deleteConfirm)}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
