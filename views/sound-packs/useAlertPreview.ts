import {useEffect} from 'react';
import type {AlertSound} from '../../services/audio';
import {useServices} from '../../services/context';
import {useSettings} from '../settings/useSettings';

/** Returns a function that plays an alert unless sound is off. Leaving the screen stops it. */
export function useAlertPreview(): (sound: AlertSound) => void {
  const {audio} = useServices();
  const [{soundOn}] = useSettings();
  useEffect(
    () => (soundOn ? () => audio.stopAlert() : undefined),
    [audio, soundOn],
  );
  return sound => {
    if (soundOn) {
      audio.playAlert(sound);
    }
  };
}
