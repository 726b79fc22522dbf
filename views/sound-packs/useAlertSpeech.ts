import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useLocale} from '../../helpers/locale/useLocale';
import type {AlertSound} from '../../services/audio';
import {messages} from './messages';

/** Returns the voice alert in the app's language. */
export function useAlertSpeech(): NonNullable<AlertSound['speech']> {
  const text = useIntl().formatMessage(messages.spokenPhrase);
  const {speechLanguageTag: languageTag} = useLocale();
  return useMemo(() => ({text, languageTag}), [text, languageTag]);
}
