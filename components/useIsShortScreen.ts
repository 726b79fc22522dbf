import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 620;

/** True on small phones, where portrait screens give up decoration for content. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
