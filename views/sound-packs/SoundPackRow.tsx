import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {RadioRow} from '../../components/forms/RadioRow';
import type {SoundPackId} from '../../services/audio';
import {useNavigator} from '../../services/context';
import {selectCanChooseAlertSound} from '../../store/gates';
import {useAppSelector} from '../../store/hooks';
import {DEFAULT_SETTINGS} from '../../store/settings';
import {useSettings} from '../settings/useSettings';
import {messages} from './messages';
import {PreviewRow} from './PreviewRow';

interface SoundPackRowProps {
  soundPackId: SoundPackId;
  onPreview(): void;
}

export function SoundPackRow({
  soundPackId,
  onPreview,
}: SoundPackRowProps): ReactNode {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const [settings, changeSettings] = useSettings();
  const canChoose = useAppSelector(selectCanChooseAlertSound);
  const isLocked = !canChoose && soundPackId !== DEFAULT_SETTINGS.soundPackId;
  const name = formatMessage(messages[soundPackId]);

  function chooseSoundPack(): void {
    if (isLocked) {
      navigator.showModal({name: 'Premium'});
    } else {
      changeSettings({soundPackId});
      onPreview();
    }
  }

  return (
    <PreviewRow name={name} onPreview={onPreview}>
      <RadioRow
        title={name}
        subtitle={formatMessage(messages[`${soundPackId}Detail`])}
        isSelected={settings.soundPackId === soundPackId}
        isLocked={isLocked}
        onSelect={chooseSoundPack}
      />
    </PreviewRow>
  );
}
