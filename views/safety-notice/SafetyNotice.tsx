import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useNavigator} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import {updateSettings} from '../../store/settings';
import {messages} from './messages';
import {SafetyPoints} from './SafetyPoints';

export function SafetyNotice(): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const dispatch = useAppDispatch();

  function acceptNotice(): void {
    dispatch(updateSettings({disclaimerAccepted: true}));
    navigator.setRoot({name: 'Permissions', props: {purpose: 'onboarding'}});
  }

  return (
    <Screen
      footer={
        <Button label={formatMessage(messages.accept)} onPress={acceptNotice} />
      }>
      <SafetyPoints />
    </Screen>
  );
}
