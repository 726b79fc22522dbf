import {useEffect, type ReactElement} from 'react';
import {createSynchronizable} from 'react-native-worklets';
import {createEmitter} from '../../helpers/emitter';
import type {
  CameraFailure,
  CameraPreviewProps,
  CameraService,
} from '../../services/camera';
import type {Clock} from '../../services/clock';
import {INITIAL_FRAME_CONFIG} from '../../vision/frameConfig';
import type {FrameObservation} from '../../vision/types';
import {SupervisedCamera} from './SupervisedCamera';
import {createPipelineLoader} from './useFramePipeline';

export function createCameraService(clock: Clock): CameraService {
  const observations = createEmitter<FrameObservation>();
  const failures = createEmitter<CameraFailure>();
  const frameConfig = createSynchronizable(INITIAL_FRAME_CONFIG);
  const pipelineLoader = createPipelineLoader();

  function CameraPreview({isActive}: CameraPreviewProps): ReactElement {
    // The next screen must not inherit this one's lead or frame rate.
    useEffect(() => () => frameConfig.setBlocking(INITIAL_FRAME_CONFIG), []);
    return (
      <SupervisedCamera
        isActive={isActive}
        clock={clock}
        pipelineLoader={pipelineLoader}
        frameConfig={frameConfig}
        onObservation={observations.emit}
        onFailure={failures.emit}
      />
    );
  }

  return {
    CameraPreview,
    subscribeToObservations: observations.subscribe,
    subscribeToFailures: failures.subscribe,
    // Worklets caches and freezes each object that it serialises, so it gets a copy.
    setFrameConfig: config =>
      frameConfig.setBlocking({
        ...config,
        leadBox: config.leadBox && [...config.leadBox],
      }),
  };
}
