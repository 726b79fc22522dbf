import {AppState} from 'react-native';
import type {Listener, Unsubscribe} from '../services/subscription';

/** iOS's `inactive` state (a call banner, Control Centre) counts as the foreground. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Emits false on entering the background and true on returning. */
export function subscribeToForeground(
  listener: Listener<boolean>,
): Unsubscribe {
  let wasInForeground = isInForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (isInForeground() !== wasInForeground) {
      wasInForeground = !wasInForeground;
      listener(wasInForeground);
    }
  });
  return () => subscription.remove();
}
