import {createEmitter} from '../../helpers/emitter';
import type {MotionReading} from '../../monitor/types';
import type {CameraFailure, CameraService} from '../../services/camera';
import type {Clock} from '../../services/clock';
import type {MotionService} from '../../services/motion';
import type {SpeedService} from '../../services/speed';
import type {Listener, Unsubscribe} from '../../services/subscription';
import {INITIAL_FRAME_CONFIG} from '../../vision/frameConfig';
import type {FrameObservation} from '../../vision/types';

import type {ObserveFrame} from '../recording/frameObserver';
import type {RecordedFrame} from '../recording/recordingSchema';
import {isFrameDue} from '../simulation/frameSchedule';
import {createPlaybackClock} from './playbackClock';

/** The longest real wait for a frame; the rest of a gap in the recording is skipped. */
const MAX_FRAME_WAIT_MS = 200;

export interface SequencePlayer {
  clock: Clock;
  speed: SpeedService;
  motion: MotionService;
  cameraEvents: Omit<CameraService, 'CameraPreview'>;
  /** Emits the number of frames played. */
  subscribeToProgress(listener: Listener<number>): Unsubscribe;
  rewind(): void;
  /** Plays on from the current frame until the end, or until the returned function is called. */
  play(observeFrame: ObserveFrame): () => void;
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Plays frames no faster than they were recorded, on a clock that follows their timestamps. */
export function createSequencePlayer(
  frames: RecordedFrame[],
  realClock: Clock,
): SequencePlayer {
  const clock = createPlaybackClock(realClock);
  const observations = createEmitter<FrameObservation>();
  const failures = createEmitter<CameraFailure>();
  const speeds = createEmitter<number | null>();
  const motions = createEmitter<MotionReading>();
  const progress = createEmitter<number>();
  let config = INITIAL_FRAME_CONFIG;
  let playedCount = 0;

  function emitFrame(
    frame: RecordedFrame,
    observation: FrameObservation | null,
  ): void {
    const {speedMps, pitchDeg, rollDeg, yawRateDegPerS} = frame;
    if (speedMps !== undefined) {
      speeds.emit(speedMps);
    }
    motions.emit({pitchDeg, rollDeg, yawRateDegPerS});
    if (observation) {
      observations.emit({...observation, timestampMs: clock.getMonotonicMs()});
    }
  }

  async function playFrames(
    observeFrame: ObserveFrame,
    signal: AbortSignal,
  ): Promise<void> {
    let lastObservedMs = -Infinity;
    while (playedCount < frames.length && !signal.aborted) {
      const frame = frames[playedCount];
      const intervalMs =
        frame.timestampMs - frames[Math.max(playedCount - 1, 0)].timestampMs;
      const isDue = isFrameDue(frame.timestampMs - lastObservedMs, config);
      const [observation] = await Promise.all([
        isDue ? observeFrame(frame, config) : null,
        waitForDuration(Math.min(intervalMs, MAX_FRAME_WAIT_MS)),
      ]);
      if (signal.aborted) {
        return;
      }
      lastObservedMs = isDue ? frame.timestampMs : lastObservedMs;
      playedCount += 1;
      clock.step(intervalMs);
      emitFrame(frame, observation);
      progress.emit(playedCount);
    }
  }

  return {
    clock,
    speed: {subscribeToSpeed: speeds.subscribe},
    motion: {subscribeToMotion: motions.subscribe},
    cameraEvents: {
      subscribeToObservations: observations.subscribe,
      subscribeToFailures: failures.subscribe,
      setFrameConfig(nextConfig) {
        config = nextConfig;
      },
    },
    subscribeToProgress: progress.subscribe,
    rewind() {
      playedCount = 0;
      config = INITIAL_FRAME_CONFIG;
    },
    play(observeFrame) {
      const controller = new AbortController();
      // A stopped run may still be analysing a frame, and must then leave the clock alone.
      controller.signal.addEventListener('abort', clock.resume);
      clock.step(0);
      playFrames(observeFrame, controller.signal)
        .catch(error => failures.emit({source: 'camera', error}))
        .finally(() => controller.abort());
      return () => controller.abort();
    },
  };
}
