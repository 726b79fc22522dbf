import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {createStyleHook} from '../../../helpers/theme/useTheme';
import {useAppSelector} from '../../../store/hooks';
import {selectSettings} from '../../../store/settings';
import {messages} from '../messages';
import {createPanelStyle} from './panelStyle';
import {StatusIcon} from './StatusIcon';

export const MUTED_INDICATOR_SIZE = 44;

/** A crossed-out speaker while sound is off; not a button. */
export function MutedIndicator(): ReactNode {
  const intl = useIntl();
  const styles = useStyles();
  const {soundOn} = useAppSelector(selectSettings);
  if (soundOn) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={intl.formatMessage(messages.soundOff)}
      style={styles.indicator}>
      <StatusIcon name="muted" size={24} />
    </View>
  );
}

const useStyles = createStyleHook(theme => ({
  indicator: {
    ...createPanelStyle(theme),
    alignItems: 'center',
    justifyContent: 'center',
    width: MUTED_INDICATOR_SIZE,
    height: MUTED_INDICATOR_SIZE,
    borderRadius: MUTED_INDICATOR_SIZE / 2,
    pointerEvents: 'none',
  },
}));
