import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Footnote} from '../../components/forms/Footnote';
import {RadioRow} from '../../components/forms/RadioRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {resolveLocale} from '../../helpers/locale/resolveLocale';
import {useServices} from '../../services/context';
import {useSettings} from '../settings/useSettings';
import {messages} from './messages';

const UNIT_SYSTEMS = ['auto', 'metric', 'imperial'] as const;

export function Units(): ReactNode {
  const {formatMessage} = useIntl();
  const {device} = useServices();
  const [settings, changeSettings] = useSettings();
  const title = formatMessage(messages.title);
  const automaticLocale = resolveLocale(device.getLocaleTags(), {
    ...settings,
    unitSystem: 'auto',
  });
  const automaticDetail = formatMessage(messages.automaticDetail, {
    units: formatMessage(messages[automaticLocale.unitSystem]),
  });
  return (
    <Screen title={title}>
      <RowGroup role="radiogroup" aria-label={title}>
        {UNIT_SYSTEMS.map(unitSystem => (
          <RadioRow
            key={unitSystem}
            title={formatMessage(messages[unitSystem])}
            subtitle={unitSystem === 'auto' ? automaticDetail : undefined}
            isSelected={settings.unitSystem === unitSystem}
            onSelect={() => changeSettings({unitSystem})}
          />
        ))}
      </RowGroup>
      <Footnote text={formatMessage(messages.footnote)} />
    </Screen>
  );
}
