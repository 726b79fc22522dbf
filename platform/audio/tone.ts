import Sound from 'react-native-sound';
import type {SoundPackId} from '../../services/audio';
import {rejectOnAbort} from './abort';

/** Android never calls back when its player throws while preparing. */
const LOAD_TIMEOUT_MS = 2000;

function loadPlayer(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      reject(new Error(`${fileName} did not load in ${LOAD_TIMEOUT_MS} ms`));
    }, LOAD_TIMEOUT_MS);
    const player: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, error => {
      clearTimeout(timer);
      if (error) {
        reject(error);
      } else if (hasTimedOut) {
        player.release();
      } else {
        resolve(player);
      }
    });
  });
}

/** Resolves when the tone ends. Rejects when it cannot be loaded or `signal` is aborted. */
export async function playTone(
  soundPackId: SoundPackId,
  signal: AbortSignal,
): Promise<void> {
  // Loading activates the iOS audio session, so it finishes before focus is released.
  const player = await loadPlayer(`alert_${soundPackId}.wav`);
  try {
    if (!signal.aborted) {
      await rejectOnAbort(new Promise(resolve => player.play(resolve)), signal);
    }
  } finally {
    // Releasing stops playback. A player that is kept replays on an iOS route change.
    player.release();
  }
}
