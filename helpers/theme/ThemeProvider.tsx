import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {useServices} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {createTheme} from './theme';
import {ThemeContext} from './useTheme';

interface ThemeProviderProps {
  /** Ignores the system's light setting. */
  isAlwaysDark: boolean;
  children: ReactNode;
}

export function ThemeProvider({
  isAlwaysDark,
  children,
}: ThemeProviderProps): ReactNode {
  const isDark = useColorScheme() === 'dark' || isAlwaysDark;
  const fontScale = useServices().device.useFontScale();
  const {highContrast, cbPalette} = useAppSelector(selectSettings);
  const theme = useMemo(
    () =>
      createTheme({
        isDark,
        isHighContrast: highContrast,
        isColorBlind: cbPalette,
        fontScale,
      }),
    [isDark, highContrast, cbPalette, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
