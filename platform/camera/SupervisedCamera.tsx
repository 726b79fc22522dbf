import {
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {useWindowDimensions} from 'react-native';
import {useCameraDevice} from 'react-native-vision-camera';
import type {Synchronizable} from 'react-native-worklets';
import type {CameraFailure} from '../../services/camera';
import type {Clock} from '../../services/clock';
import type {FrameConfig, FrameObservation} from '../../vision/types';
import {isInForeground, subscribeToForeground} from '../foreground';
import {CameraSession} from './CameraSession';
import {CoverBox} from './CoverBox';
import type {FrameStage} from './frameProcessor';
import {createFrameWatchdog} from './frameWatchdog';
import {useFramePipeline, type PipelineLoader} from './useFramePipeline';

interface SupervisedCameraProps {
  isActive: boolean;
  clock: Clock;
  pipelineLoader: PipelineLoader;
  frameConfig: Synchronizable<FrameConfig>;
  onObservation(observation: FrameObservation): void;
  /** Called at most once; the camera then stays off until it is remounted. */
  onFailure(failure: CameraFailure): void;
}

/** Runs the rear camera while the app is in the foreground, and restarts it when it stalls. */
export function SupervisedCamera({
  isActive,
  clock,
  pipelineLoader,
  frameConfig,
  onObservation,
  onFailure,
}: SupervisedCameraProps): ReactElement {
  const device = useCameraDevice('back');
  const {width, height} = useWindowDimensions();
  const isForeground = useSyncExternalStore(
    subscribeToForeground,
    isInForeground,
  );
  const [restartCount, setRestartCount] = useState(0);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const recordFailure = useCallback(
    (next: CameraFailure) => setFailure(first => first ?? next),
    [],
  );
  const [watchdog] = useState(() =>
    createFrameWatchdog(
      () => setRestartCount(count => count + 1),
      error => recordFailure({source: 'camera', error}),
    ),
  );
  const {pipeline, handleStageError} = useFramePipeline(
    pipelineLoader,
    recordFailure,
  );
  const isRunning = isActive && isForeground && failure === null;
  const isExpectingFrames = isRunning && pipeline !== null && !isInterrupted;

  // A frame in progress when the camera stops is discarded, with any error that stopping caused.
  const isRunningRef = useRef(false);
  useEffect(() => {
    isRunningRef.current = isRunning;
    setIsInterrupted(false);
    return () => {
      isRunningRef.current = false;
    };
  }, [isRunning]);

  useEffect(() => {
    if (isExpectingFrames) {
      watchdog.start();
    }
    return watchdog.stop;
  }, [isExpectingFrames, watchdog]);

  useEffect(() => {
    if (failure) {
      onFailure(failure);
    }
  }, [failure, onFailure]);

  const handleObservation = useCallback(
    (observation: FrameObservation) => {
      if (isRunningRef.current) {
        watchdog.recordFrame();
        onObservation(observation);
      }
    },
    [watchdog, onObservation],
  );

  const handleRunningStageError = useCallback(
    (stage: FrameStage, message: string) => {
      if (isRunningRef.current) {
        handleStageError(stage, message);
      }
    },
    [handleStageError],
  );

  const handleError = (error: Error) => {
    setIsInterrupted(false);
    watchdog.recordError(error);
  };

  // On iOS the library notices a rotation of the phone, but not one that the app requests.
  const sessionKey = `${width > height ? 'landscape' : 'portrait'}-${restartCount}`;

  return (
    <CoverBox>
      {device && (
        <CameraSession
          key={sessionKey}
          device={device}
          isActive={isRunning}
          clock={clock}
          pipeline={pipeline}
          frameConfig={frameConfig}
          onObservation={handleObservation}
          onStageError={handleRunningStageError}
          onError={handleError}
          onInterruptionChange={setIsInterrupted}
        />
      )}
    </CoverBox>
  );
}
