import {useCallback, useEffect, useState} from 'react';
import type {TfliteModel} from 'react-native-fast-tflite';
import type {Resizer} from 'react-native-vision-camera-resizer';
import type {CameraFailure} from '../../services/camera';
import {createGpuResizer} from './bandReader';
import {loadCpuModel, loadFastestModel} from './detectorModel';
import type {FramePipeline, FrameStage} from './frameProcessor';

/** Loads each native object once per launch: a delegate takes seconds to compile the model. */
export interface PipelineLoader {
  loadFastestModel(): Promise<TfliteModel>;
  loadCpuModel(): Promise<TfliteModel>;
  loadResizer(): Promise<Resizer | null>;
}

function cacheSuccess<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let cachedValue: Promise<Value> | null = null;
  return () => {
    cachedValue ??= load().catch(error => {
      cachedValue = null;
      throw error;
    });
    return cachedValue;
  };
}

export function createPipelineLoader(): PipelineLoader {
  return {
    loadFastestModel: cacheSuccess(loadFastestModel),
    loadCpuModel: cacheSuccess(loadCpuModel),
    loadResizer: cacheSuccess(createGpuResizer),
  };
}

/**
 * Returns the pipeline, or null while it loads. A delegate or resizer that loads may
 * still throw on a frame: `handleStageError` then moves that stage to the CPU.
 */
export function useFramePipeline(
  loader: PipelineLoader,
  onFailure: (failure: CameraFailure) => void,
): {
  pipeline: FramePipeline | null;
  handleStageError(stage: FrameStage, message: string): void;
} {
  const [pipeline, setPipeline] = useState<FramePipeline | null>(null);
  const [hasDelegateFailed, setHasDelegateFailed] = useState(false);
  const [hasResizerFailed, setHasResizerFailed] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    Promise.all([
      hasDelegateFailed ? loader.loadCpuModel() : loader.loadFastestModel(),
      hasResizerFailed ? null : loader.loadResizer(),
    ]).then(
      ([model, resizer]) => isCurrent && setPipeline({model, resizer}),
      error => isCurrent && onFailure({source: 'model', error}),
    );
    return () => {
      isCurrent = false;
      setPipeline(null);
    };
  }, [loader, hasDelegateFailed, hasResizerFailed, onFailure]);

  const handleStageError = useCallback(
    (stage: FrameStage, message: string) => {
      if (stage === 'resize' && pipeline?.resizer) {
        setHasResizerFailed(true);
      } else if (stage === 'inference' && pipeline?.model.delegates.length) {
        setHasDelegateFailed(true);
      } else {
        onFailure({
          source: stage === 'resize' ? 'camera' : 'model',
          error: new Error(`Frame ${stage} failed: ${message}`),
        });
      }
    },
    [pipeline, onFailure],
  );

  return {pipeline, handleStageError};
}
