import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {Row} from '../../components/Row';
import {useLocale} from '../../helpers/locale/useLocale';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {useNavigator} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {selectActiveVehicle} from '../../store/vehicles';
import {messages as languageMessages} from '../language/messages';
import {messages as unitMessages} from '../units/messages';
import {messages as vehicleMessages} from '../vehicles/messages';
import {messages} from './messages';
import {useSettings} from './useSettings';

export function GeneralSection(): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {language} = useLocale();
  const [{locale, unitSystem}] = useSettings();
  const activeVehicle = useAppSelector(selectActiveVehicle);
  return (
    <Section title={formatMessage(messages.general)}>
      <Row
        title={formatMessage(vehicleMessages.title)}
        value={activeVehicle?.name ?? formatMessage(messages.noVehicle)}
        onPress={() => navigator.push({name: 'Vehicles'})}
      />
      <Row
        title={formatMessage(languageMessages.title)}
        value={
          locale === null
            ? formatMessage(languageMessages.automatic)
            : LANGUAGE_NAMES[language]
        }
        onPress={() => navigator.push({name: 'Language'})}
      />
      <Row
        title={formatMessage(unitMessages.title)}
        value={formatMessage(unitMessages[unitSystem])}
        onPress={() => navigator.push({name: 'Units'})}
      />
      <Row
        title={formatMessage(messages.permissions)}
        onPress={() =>
          navigator.showModal({name: 'Permissions', props: {purpose: 'review'}})
        }
      />
    </Section>
  );
}
