import {AudioFocus} from '../../modules/audio-focus';
import type {AlertSound, AudioService} from '../../services/audio';
import {isInForeground, subscribeToForeground} from '../foreground';
import {rejectOnAbort} from './abort';
import {speakPhrase} from './speech';
import {playTone} from './tone';

/** Neither library reports the end of playback that a call or a route change interrupts. */
const PLAYBACK_TIMEOUT_MS = 6000;

async function playSound(sound: AlertSound, signal: AbortSignal) {
  if (sound.speech === null) {
    return playTone(sound.soundPackId, signal);
  }
  try {
    await speakPhrase(sound.speech, signal);
  } catch {
    if (!signal.aborted) {
      await playTone(sound.soundPackId, signal);
    }
  }
}

/** The only place that acquires audio focus, and the only place that releases it. */
async function playWithFocus(sound: AlertSound, controller: AbortController) {
  if (controller.signal.aborted || !isInForeground()) {
    return;
  }
  const abortPlayback = () => controller.abort();
  const timer = setTimeout(abortPlayback, PLAYBACK_TIMEOUT_MS);
  const unsubscribeFromForeground = subscribeToForeground(abortPlayback);
  try {
    await rejectOnAbort(AudioFocus.acquire(), controller.signal);
    await playSound(sound, controller.signal);
  } catch {
    // The alert stays visual.
  } finally {
    clearTimeout(timer);
    unsubscribeFromForeground();
    // iOS rejects when a player is still stopping, but deactivates the session all the same.
    AudioFocus.release().catch(() => {});
  }
}

export function createAudioService(): AudioService {
  let currentController: AbortController | null = null;
  let currentPlayback = Promise.resolve();
  return {
    playAlert(sound) {
      currentController?.abort();
      const controller = new AbortController();
      currentController = controller;
      // The replaced alert releases its focus before this one acquires it.
      currentPlayback = currentPlayback.then(() =>
        playWithFocus(sound, controller),
      );
      return currentPlayback;
    },
    stopAlert() {
      currentController?.abort();
    },
  };
}
