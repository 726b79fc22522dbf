import {useCallback} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, updateSettings} from '../../store/settings';
import type {Settings} from '../../store/settings';

/** Returns the settings in effect, and a function that changes some of them. */
export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const dispatch = useAppDispatch();
  const changeSettings = useCallback(
    (changes: Partial<Settings>) => {
      dispatch(updateSettings(changes));
    },
    [dispatch],
  );
  return [useAppSelector(selectSettings), changeSettings];
}
