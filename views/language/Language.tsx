import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {RadioRow} from '../../components/forms/RadioRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {resolveLocale} from '../../helpers/locale/resolveLocale';
import {LANGUAGE_NAMES, LANGUAGES} from '../../i18n/languages';
import {useServices} from '../../services/context';
import {useSettings} from '../settings/useSettings';
import {messages} from './messages';

export function Language(): ReactNode {
  const {formatMessage} = useIntl();
  const {device} = useServices();
  const [settings, changeSettings] = useSettings();
  const title = formatMessage(messages.title);
  const automaticLocale = resolveLocale(device.getLocaleTags(), {
    ...settings,
    locale: null,
  });
  return (
    <Screen title={title}>
      <RowGroup role="radiogroup" aria-label={title}>
        <RadioRow
          title={formatMessage(messages.automatic)}
          subtitle={formatMessage(messages.automaticDetail, {
            language: LANGUAGE_NAMES[automaticLocale.language],
          })}
          isSelected={settings.locale === null}
          onSelect={() => changeSettings({locale: null})}
        />
        {LANGUAGES.map(language => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={settings.locale === language}
            onSelect={() => changeSettings({locale: language})}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
