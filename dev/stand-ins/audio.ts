import {createEmitter} from '../../helpers/emitter';
import type {AlertSound, AudioService} from '../../services/audio';
import type {Clock} from '../../services/clock';
import type {Listener, Unsubscribe} from '../../services/subscription';

export interface PlayedAlert extends AlertSound {
  timestampMs: number;
}

export interface AudioStandIn extends AudioService {
  playedAlerts: PlayedAlert[];
  stopCount: number;
  subscribeToAlerts(listener: Listener<AlertSound>): Unsubscribe;
}

/** Records alerts instead of playing them. */
export function createAudioStandIn(clock: Clock): AudioStandIn {
  const alerts = createEmitter<AlertSound>();
  const audio: AudioStandIn = {
    playedAlerts: [],
    stopCount: 0,
    subscribeToAlerts: alerts.subscribe,
    async playAlert(sound) {
      audio.playedAlerts.push({...sound, timestampMs: clock.getMonotonicMs()});
      alerts.emit(sound);
    },
    stopAlert() {
      audio.stopCount += 1;
    },
  };
  return audio;
}
