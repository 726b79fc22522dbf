import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {messages as commonMessages} from '../../components/messages';
import type {PermissionState} from '../../helpers/usePermissionStatus';
import {useServices} from '../../services/context';
import {messages} from './messages';

const REQUEST_MESSAGES = {
  camera: messages.allowCamera,
  location: messages.allowLocation,
};

interface PermissionButtonProps extends PermissionState {
  name: keyof typeof REQUEST_MESSAGES;
}

/** Shows the system's prompt, or its Settings app when only that can grant the permission. */
export function PermissionButton({
  name,
  status,
  refreshStatus,
}: PermissionButtonProps): ReactNode {
  const {formatMessage} = useIntl();
  const {permissions} = useServices();
  const isRequestable = status?.[name] === 'requestable';

  async function requestPermission(): Promise<void> {
    await (name === 'camera'
      ? permissions.requestCamera()
      : permissions.requestLocation());
    await refreshStatus();
  }

  return (
    <Button
      size="small"
      label={formatMessage(
        isRequestable ? REQUEST_MESSAGES[name] : commonMessages.openSettings,
      )}
      onPress={
        isRequestable ? requestPermission : () => permissions.openSettings()
      }
    />
  );
}
