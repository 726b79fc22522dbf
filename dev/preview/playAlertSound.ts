import {Asset} from 'expo-asset';
import type {AlertSound, SoundPackId} from '../../services/audio';

const SOUND_MODULES: Record<SoundPackId, number> = {
  classic: require('../../assets/sounds/alert_classic.wav'),
  chime: require('../../assets/sounds/alert_chime.wav'),
  marimba: require('../../assets/sounds/alert_marimba.wav'),
  sonar: require('../../assets/sounds/alert_sonar.wav'),
};

export function playAlertSound({soundPackId, speech}: AlertSound): void {
  if (speech) {
    const utterance = new SpeechSynthesisUtterance(speech.text);
    utterance.lang = speech.languageTag;
    window.speechSynthesis.speak(utterance);
    return;
  }
  // Browsers refuse playback until the page has been clicked.
  new Audio(Asset.fromModule(SOUND_MODULES[soundPackId]).uri)
    .play()
    .catch(() => {});
}
