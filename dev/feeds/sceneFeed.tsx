import {useEffect, useState} from 'react';
import {createEmitter} from '../../helpers/emitter';
import type {
  CameraFailure,
  CameraPreviewProps,
  CameraService,
} from '../../services/camera';
import type {Clock} from '../../services/clock';
import type {MotionService} from '../../services/motion';
import type {SpeedService} from '../../services/speed';
import type {Unsubscribe} from '../../services/subscription';
import {INITIAL_FRAME_CONFIG} from '../../vision/frameConfig';
import type {FrameObservation} from '../../vision/types';
import {isFrameDue} from '../simulation/frameSchedule';
import type {Scene, SceneState} from '../simulation/scene';
import {
  simulateMotion,
  simulateObservation,
  simulateSpeed,
} from '../simulation/sensors';
import type {LayerProps} from './picture/paths';
import {ScenePicture} from './picture/ScenePicture';

const FRAME_TICK_MS = 100;
const MOTION_INTERVAL_MS = 100;
const SPEED_INTERVAL_MS = 1000;

export interface SceneFeed {
  camera: CameraService;
  speed: SpeedService;
  motion: MotionService;
  /** Plays `scene` from its start. */
  setScene(scene: Scene): void;
  emitFailure(failure: CameraFailure): void;
}

export interface SceneFeedOptions {
  /** False leaves CameraPreview blank, which keeps long test drives fast. */
  hasPicture?: boolean;
}

/** Calls `callback` on the next turn of the event loop, then every `intervalMs`. */
function startPolling(callback: () => void, intervalMs: number): Unsubscribe {
  const timeout = setTimeout(callback, 0);
  const interval = setInterval(callback, intervalMs);
  return () => {
    clearTimeout(timeout);
    clearInterval(interval);
  };
}

/** Plays a scene as the camera, speed and motion services. Mounting CameraPreview restarts it. */
export function createSceneFeed(
  clock: Clock,
  initialScene: Scene,
  {hasPicture = true}: SceneFeedOptions = {},
): SceneFeed {
  const observations = createEmitter<FrameObservation>();
  const failures = createEmitter<CameraFailure>();
  let scene = initialScene;
  let startMs = clock.getMonotonicMs();
  let frameConfig = INITIAL_FRAME_CONFIG;
  let lastFrameMs = -Infinity;

  function restartScene(): void {
    startMs = clock.getMonotonicMs();
  }

  function getState(): SceneState {
    return scene((clock.getMonotonicMs() - startMs) / 1000);
  }

  function emitFrameIfDue(state: SceneState): void {
    const nowMs = clock.getMonotonicMs();
    if (!isFrameDue(nowMs - lastFrameMs, frameConfig)) {
      return;
    }
    const observation = simulateObservation(state, nowMs, {
      config: frameConfig,
    });
    if (observation) {
      lastFrameMs = nowMs;
      observations.emit(observation);
    }
  }

  function CameraPreview({isActive}: CameraPreviewProps) {
    const [picture, setPicture] = useState<LayerProps | null>(null);
    useEffect(() => {
      restartScene();
      return () => {
        frameConfig = INITIAL_FRAME_CONFIG;
      };
    }, []);
    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      return startPolling(() => {
        const state = getState();
        emitFrameIfDue(state);
        if (hasPicture && state.hasFrames) {
          const stepM = (state.speedMps * FRAME_TICK_MS) / 1000;
          setPicture(previous => ({
            state,
            odometerM: (previous?.odometerM ?? 0) + stepM,
          }));
        }
      }, FRAME_TICK_MS);
    }, [isActive]);
    return picture && <ScenePicture {...picture} />;
  }

  return {
    camera: {
      CameraPreview,
      subscribeToObservations: observations.subscribe,
      subscribeToFailures: failures.subscribe,
      setFrameConfig(config) {
        frameConfig = config;
      },
    },
    speed: {
      subscribeToSpeed: listener =>
        startPolling(
          () => listener(simulateSpeed(getState())),
          SPEED_INTERVAL_MS,
        ),
    },
    motion: {
      subscribeToMotion: listener =>
        startPolling(
          () => listener(simulateMotion(getState())),
          MOTION_INTERVAL_MS,
        ),
    },
    setScene(nextScene) {
      scene = nextScene;
      restartScene();
    },
    emitFailure: failures.emit,
  };
}
