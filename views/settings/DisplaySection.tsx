import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Section} from '../../components/forms/Section';
import {SegmentedRow} from '../../components/forms/SegmentedRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {messages} from './messages';
import {useSettings} from './useSettings';

const DISPLAY_MODES = ['largeReadout', 'highContrast', 'cbPalette'] as const;

export function DisplaySection(): ReactNode {
  const {formatMessage} = useIntl();
  const [settings, changeSettings] = useSettings();
  return (
    <Section title={formatMessage(messages.display)}>
      <SegmentedRow
        label={formatMessage(messages.defaultView)}
        segments={[
          {value: 'camera', label: formatMessage(messages.cameraView)},
          {value: 'road', label: formatMessage(messages.roadView)},
        ]}
        selectedValue={settings.defaultView}
        onSelect={defaultView => changeSettings({defaultView})}
      />
      {DISPLAY_MODES.map(mode => (
        <SwitchRow
          key={mode}
          title={formatMessage(messages[mode])}
          isOn={settings[mode]}
          onChange={isOn => changeSettings({[mode]: isOn})}
        />
      ))}
    </Section>
  );
}
