import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {messages as commonMessages} from '../../components/messages';
import {Screen} from '../../components/Screen';
import {ScreenHeading} from '../../components/ScreenHeading';
import {useIsShortScreen} from '../../components/useIsShortScreen';
import type {Message} from '../../helpers/locale/defineScopedMessages';
import {usePermissionStatus} from '../../helpers/usePermissionStatus';
import {useNavigator, useServices} from '../../services/context';
import type {ScreenProps} from '../../services/navigator';
import type {PermissionStatus} from '../../services/permissions';
import {useAppSelector} from '../../store/hooks';
import {selectActiveVehicle} from '../../store/vehicles';
import {messages} from './messages';
import {PermissionCard} from './PermissionCard';

function getExitLabel(
  status: PermissionStatus,
  isOnboarding: boolean,
): Message {
  if (status.camera !== 'granted') {
    return messages.notNow;
  }
  if (status.location !== 'granted') {
    return messages.continueWithoutSpeed;
  }
  return isOnboarding ? messages.continue : commonMessages.done;
}

export function Permissions({purpose}: ScreenProps['Permissions']): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {permissions} = useServices();
  const {status, refreshStatus} = usePermissionStatus();
  // On a short screen, a pinned footer would cover the second card's button.
  const isShortScreen = useIsShortScreen();
  // Onboarding runs again when unreadable settings were reset, and vehicles outlive that.
  const hasVehicle = useAppSelector(selectActiveVehicle) !== undefined;
  if (status === null) {
    return <Screen>{null}</Screen>;
  }

  const isOnboarding = purpose === 'onboarding';
  const hasCamera = status.camera === 'granted';
  const hasBoth = hasCamera && status.location === 'granted';
  const [title, subtitle] =
    purpose === 'cameraRequired' && !hasCamera
      ? [messages.cameraRequiredTitle, messages.cameraRequiredSubtitle]
      : [messages.title, messages.subtitle];

  function exitScreen(): void {
    if (!isOnboarding) {
      navigator.close();
    } else if (hasVehicle) {
      navigator.setRoot({name: 'Home'});
    } else {
      navigator.setRoot({name: 'VehicleForm', props: {mode: 'onboarding'}});
    }
  }

  return (
    <Screen
      layout={isShortScreen ? 'form' : 'scroll'}
      footer={
        <Button
          variant={hasBoth ? 'primary' : 'secondary'}
          label={formatMessage(getExitLabel(status, isOnboarding))}
          onPress={exitScreen}
        />
      }>
      <ScreenHeading
        title={formatMessage(title)}
        subtitle={formatMessage(subtitle)}
      />
      <PermissionCard
        permission="camera"
        state={status.camera}
        isPrimary
        onRequest={() => permissions.requestCamera().then(refreshStatus)}
      />
      <PermissionCard
        permission="location"
        state={status.location}
        isPrimary={hasCamera}
        onRequest={() => permissions.requestLocation().then(refreshStatus)}
      />
    </Screen>
  );
}
