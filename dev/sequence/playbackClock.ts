import type {Clock} from '../../services/clock';

/** A clock that playback can take over, so that slow inference costs no monotonic time. */
export interface PlaybackClock extends Clock {
  /** Stops monotonic time, if it is running, and moves it on by durationMs. */
  step(durationMs: number): void;
  /** Lets monotonic time run again from its current value. */
  resume(): void;
}

export function createPlaybackClock(realClock: Clock): PlaybackClock {
  let offsetMs = 0;
  let stoppedMs: number | null = null;

  function getMonotonicMs(): number {
    return stoppedMs ?? realClock.getMonotonicMs() + offsetMs;
  }

  return {
    getMonotonicMs,
    getEpochMs: realClock.getEpochMs,
    step(durationMs) {
      stoppedMs = getMonotonicMs() + Math.max(durationMs, 0);
    },
    resume() {
      offsetMs = getMonotonicMs() - realClock.getMonotonicMs();
      stoppedMs = null;
    },
  };
}
