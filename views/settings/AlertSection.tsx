import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Row} from '../../components/Row';
import {useNavigator} from '../../services/context';
import {selectCanChooseAlertSound} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import type {Settings} from '../../store/settings';
import {useAlertSpeech} from '../sound-packs/useAlertSpeech';
import {messages as soundPackMessages} from '../sound-packs/messages';
import {useAlertPreview} from '../sound-packs/useAlertPreview';
import {messages} from './messages';
import {useSettings} from './useSettings';

export function AlertSection(): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const [settings, changeSettings] = useSettings();
  const isVoiceLocked = !useAppSelector(selectCanChooseAlertSound);
  const playPreview = useAlertPreview();
  const speech = useAlertSpeech();

  function chooseAlertStyle(alertStyle: Settings['alertStyle']): void {
    if (alertStyle === 'voice' && isVoiceLocked) {
      navigator.showModal({name: 'Premium'});
      return;
    }
    changeSettings({alertStyle});
    playPreview({
      soundPackId: settings.soundPackId,
      speech: alertStyle === 'voice' ? speech : null,
    });
  }

  return (
    <Section title={formatMessage(messages.alerts)}>
      <SwitchRow
        title={formatMessage(messages.sound)}
        isOn={settings.soundOn}
        onChange={soundOn => changeSettings({soundOn})}
      />
      <SegmentedRow
        label={formatMessage(messages.alertStyle)}
        segments={[
          {value: 'tone', label: formatMessage(messages.tone)},
          {
            value: 'voice',
            label: formatMessage(messages.voice),
            isLocked: isVoiceLocked,
          },
        ]}
        selectedValue={settings.alertStyle}
        onSelect={chooseAlertStyle}
      />
      <Row
        title={formatMessage(soundPackMessages.title)}
        value={formatMessage(soundPackMessages[settings.soundPackId])}
        onPress={() => navigator.push({name: 'SoundPacks'})}
      />
    </Section>
  );
}
