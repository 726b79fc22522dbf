import {useFormikContext} from 'formik';
import {useCallback, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {TextField} from '../../components/forms/TextField';
import {Screen} from '../../components/Screen';
import {ScreenHeading} from '../../components/ScreenHeading';
import {useNavigator} from '../../services/context';
import type {ScreenProps} from '../../services/navigator';
import {DriveSideField} from './DriveSideField';
import {messages} from './messages';

interface VehicleFieldsProps {
  mode: ScreenProps['VehicleForm']['mode'];
}

/** The content of VehicleForm. Leaving it with unsaved changes asks first. */
export function VehicleFields({mode}: VehicleFieldsProps): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {dirty, submitForm} = useFormikContext();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const isOnboarding = mode === 'onboarding';
  const [title, subtitle, submitLabel] =
    mode === 'edit'
      ? [messages.editTitle, messages.editSubtitle, messages.save]
      : [messages.addTitle, messages.addSubtitle, messages.continue];

  const exitForm = useCallback(() => {
    setIsConfirmingExit(false);
    if (isOnboarding) {
      navigator.setRoot({name: 'Home'});
    } else {
      // After a purchase, Premium is still open underneath.
      navigator.dismissAllModals();
    }
  }, [isOnboarding, navigator]);

  const requestExit = useCallback(() => {
    Keyboard.dismiss();
    if (dirty) {
      setIsConfirmingExit(true);
    } else {
      exitForm();
    }
  }, [dirty, exitForm]);

  useEffect(
    () => navigator.interceptBack(requestExit),
    [navigator, requestExit],
  );

  const footer = (
    <>
      <Button label={formatMessage(submitLabel)} onPress={submitForm} />
      {isOnboarding && (
        <Button
          variant="plain"
          size="small"
          label={formatMessage(messages.setUpLater)}
          onPress={requestExit}
        />
      )}
    </>
  );
  return (
    <Screen layout="form" footer={footer}>
      <ScreenHeading
        title={formatMessage(title)}
        subtitle={formatMessage(subtitle)}
        onClose={isOnboarding ? undefined : requestExit}
      />
      <TextField
        name="name"
        label={formatMessage(messages.name)}
        placeholder={formatMessage(messages.namePlaceholder)}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DriveSideField />
      {isConfirmingExit && (
        <ConfirmDialog
          title={formatMessage(messages.discardTitle)}
          message={formatMessage(messages.discardMessage)}
          confirmLabel={formatMessage(messages.discard)}
          onConfirm={exitForm}
          onCancel={() => setIsConfirmingExit(false)}
        />
      )}
    </Screen>
  );
}
