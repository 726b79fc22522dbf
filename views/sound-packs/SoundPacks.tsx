import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Footnote} from '../../components/forms/Footnote';
import {Section} from '../../components/forms/Section';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StatusMessage';
import {SOUND_PACK_IDS} from '../../services/audio';
import {useAlertSpeech} from './useAlertSpeech';
import {useSettings} from '../settings/useSettings';
import {messages} from './messages';
import {PreviewRow} from './PreviewRow';
import {SoundPackRow} from './SoundPackRow';
import {useAlertPreview} from './useAlertPreview';

export function SoundPacks(): ReactNode {
  const {formatMessage} = useIntl();
  const [settings, changeSettings] = useSettings();
  const playPreview = useAlertPreview();
  const speech = useAlertSpeech();
  const spokenAlert = formatMessage(messages.spokenAlert);

  const footer = !settings.soundOn && (
    <>
      <StatusMessage kind="info" message={formatMessage(messages.soundOff)} />
      <Button
        label={formatMessage(messages.turnSoundOn)}
        onPress={() => changeSettings({soundOn: true})}
      />
    </>
  );
  return (
    <Screen title={formatMessage(messages.title)} footer={footer}>
      <Section role="radiogroup" title={formatMessage(messages.tones)}>
        {SOUND_PACK_IDS.map(soundPackId => (
          <SoundPackRow
            key={soundPackId}
            soundPackId={soundPackId}
            onPreview={() => playPreview({soundPackId, speech: null})}
          />
        ))}
      </Section>
      <Section title={formatMessage(messages.voice)}>
        <PreviewRow
          name={spokenAlert}
          onPreview={() =>
            playPreview({soundPackId: settings.soundPackId, speech})
          }>
          <Row
            title={spokenAlert}
            subtitle={formatMessage(messages.quotedPhrase, {
              phrase: speech.text,
            })}
          />
        </PreviewRow>
      </Section>
      <Footnote text={formatMessage(messages.footnote)} />
    </Screen>
  );
}
