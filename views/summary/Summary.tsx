import {useState, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {messages as commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {useTodayMs} from '../../helpers/useTodayMs';
import {useNavigator} from '../../services/context';
import type {ScreenProps} from '../../services/navigator';
import {deleteDrive} from '../../store/deletedDrives';
import {selectDrive, type Drive} from '../../store/drives';
import {useAppDispatch, useAppSelector, useAppStore} from '../../store/hooks';
import {selectVehicle} from '../../store/vehicles';
import {EndReasonNotice, RecalibrationNotice} from './DriveNotices';
import {DriveStatistics} from './DriveStatistics';
import {GapCard} from './GapCard';
import {messages} from './messages';

/** Reads the drive once, so that it stays on screen while the screen closes after its deletion. */
function useDriveSnapshot(driveId: string): Drive {
  const store = useAppStore();
  const [drive] = useState(() => selectDrive(store.getState(), driveId));
  if (!drive) {
    throw new Error(`No stored drive has driveId ${driveId}`);
  }
  return drive;
}

export function Summary({
  driveId,
  hasPhoneMoved,
}: ScreenProps['Summary']): ReactNode {
  const {formatMessage} = useIntl();
  const {formatDateTime} = useFormatters();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();
  const drive = useDriveSnapshot(driveId);
  const vehicle = useAppSelector(state =>
    selectVehicle(state, drive.vehicleId),
  );
  // Renders again when "Today" becomes "Yesterday".
  useTodayMs();
  const date = formatDateTime(drive.startedAt);

  function deleteAndClose(): void {
    dispatch(deleteDrive(driveId));
    navigator.close();
  }

  return (
    <Screen
      title={formatMessage(messages.title)}
      subtitle={
        vehicle
          ? formatMessage(messages.subtitle, {date, vehicle: vehicle.name})
          : date
      }
      footer={
        <>
          <Button
            label={formatMessage(commonMessages.done)}
            onPress={navigator.close}
          />
          <Button
            variant="destructive"
            size="small"
            icon="delete"
            label={formatMessage(messages.deleteDrive)}
            onPress={deleteAndClose}
          />
        </>
      }>
      <EndReasonNotice endReason={drive.endReason} />
      {hasPhoneMoved && <RecalibrationNotice drive={drive} />}
      <GapCard drive={drive} />
      <DriveStatistics drive={drive} />
    </Screen>
  );
}
