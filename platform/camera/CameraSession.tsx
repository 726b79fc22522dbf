import {useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useFrameOutput,
  type CameraDevice,
  type CameraRef,
  type Constraint,
} from 'react-native-vision-camera';
import type {Synchronizable} from 'react-native-worklets';
import {NativeDeviceStatus} from '../../modules/device-status';
import type {Clock} from '../../services/clock';
import type {FrameConfig, FrameObservation} from '../../vision/types';
import {createFocusLock, LOCKED_FOCUS_OPTIONS} from './focusLock';
import {FRAME_SIZE} from './frameGeometry';
import {
  CAMERA_FRAME_RATE_HZ,
  createFrameProcessor,
  type FramePipeline,
  type FrameStage,
} from './frameProcessor';
import {createTimestampMapper} from './timestampMapper';

// Stabilisation crops and shifts the picture, which changes the focal length and the horizon.
const CONSTRAINTS: Constraint[] = [
  {videoStabilizationMode: 'off'},
  {previewStabilizationMode: 'off'},
  {fps: CAMERA_FRAME_RATE_HZ},
];

interface CameraSessionProps {
  device: CameraDevice;
  isActive: boolean;
  clock: Clock;
  pipeline: FramePipeline | null;
  frameConfig: Synchronizable<FrameConfig>;
  /** A new identity of this or the next callback replaces the frame processor and its state. */
  onObservation(observation: FrameObservation): void;
  onStageError(stage: FrameStage, message: string): void;
  onError(error: Error): void;
  onInterruptionChange(isInterrupted: boolean): void;
}

/** One native capture session, in a parent of FRAME_SIZE's aspect. Remounting restarts it. */
export function CameraSession({
  device,
  isActive,
  clock,
  pipeline,
  frameConfig,
  onObservation,
  onStageError,
  onError,
  onInterruptionChange,
}: CameraSessionProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const viewScaleRef = useRef(0);
  const [focalLengthRatio, setFocalLengthRatio] = useState<number | null>(null);
  const [timestampMapper] = useState(() => createTimestampMapper(clock));
  const [focusLock] = useState(() =>
    createFocusLock(async ({x, y}) => {
      const point = {x: x * viewScaleRef.current, y: y * viewScaleRef.current};
      await cameraRef.current?.focusTo(point, LOCKED_FOCUS_OPTIONS);
    }),
  );

  const processFrame = useMemo(() => {
    if (pipeline === null || focalLengthRatio === null) {
      return undefined;
    }
    return createFrameProcessor({
      pipeline,
      focalLengthRatio,
      frameConfig,
      onStageError,
      onObservation(observation) {
        const timestampMs = timestampMapper.mapToMonotonicMs(
          observation.timestampMs,
        );
        onObservation({...observation, timestampMs});
        focusLock.update(timestampMs, frameConfig.getBlocking());
      },
    });
  }, [
    pipeline,
    focalLengthRatio,
    frameConfig,
    onStageError,
    onObservation,
    timestampMapper,
    focusLock,
  ]);

  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.HD_16_9,
    pixelFormat: 'yuv',
    enableCameraMatrixDelivery: true,
    dropFramesWhileBusy: true,
    onFrame: processFrame,
    // Frames that arrive during inference are dropped by design; the default logs each.
    onFrameDropped: () => {},
  });

  const handleStart = () => {
    timestampMapper.reset();
    focusLock.reset();
    onInterruptionChange(false);
  };

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[frameOutput]}
      // The frame's resolution outranks the preview's: resizing by 2 averages every pixel.
      constraints={[...CONSTRAINTS, {resolutionBias: frameOutput}]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default, a SurfaceView, ignores its parents' clipping and opacity.
      implementationMode="compatible"
      onLayout={({nativeEvent}) => {
        viewScaleRef.current = nativeEvent.layout.width / FRAME_SIZE.width;
      }}
      // The library passes an exception from this callback to onError.
      onConfigured={() =>
        setFocalLengthRatio(NativeDeviceStatus.getFocalLengthRatio(device.id))
      }
      onStarted={handleStart}
      onInterruptionStarted={() => onInterruptionChange(true)}
      onInterruptionEnded={handleStart}
      onError={onError}
    />
  );
}
