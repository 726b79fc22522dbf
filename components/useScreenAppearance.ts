import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {createScreenAppearance} from '../helpers/theme/screenAppearance';
import {useTheme} from '../helpers/theme/useTheme';
import {useNavigator} from '../services/context';
import {messages} from './messages';

/** Keeps the native top bar in the current theme and language; no title hides it. */
export function useScreenAppearance(title?: string, subtitle?: string): void {
  const navigator = useNavigator();
  const theme = useTheme();
  const backLabel = useIntl().formatMessage(messages.back);
  useEffect(() => {
    const topBar = title === undefined ? null : {title, subtitle, backLabel};
    navigator.setAppearance(createScreenAppearance(theme, topBar));
  }, [navigator, theme, title, subtitle, backLabel]);
}
