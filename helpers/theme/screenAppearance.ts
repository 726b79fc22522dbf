import type {ScreenAppearance} from '../../services/navigator';
import type {Theme} from './theme';

export function createScreenAppearance(
  theme: Theme,
  topBar: ScreenAppearance['topBar'],
): ScreenAppearance {
  return {
    topBar,
    isDark: theme.isDark,
    backgroundColor: theme.colors.background,
    textColor: theme.colors.text,
    mutedTextColor: theme.colors.textMuted,
  };
}
