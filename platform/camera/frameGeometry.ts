import type {Frame} from 'react-native-vision-camera';
import type {Size} from '../../helpers/frameProjection';
import type {CameraIntrinsics} from '../../vision/types';

/**
 * The analysed frame is the centred 16:9 part of the camera's picture. The preview
 * shows the same part, so the two agree even when their streams differ in aspect.
 */
export const FRAME_SIZE: Size = {width: 1280, height: 720};

/** Returns the factor that makes `content` cover `container`. */
export function computeCoverScale(content: Size, container: Size): number {
  'worklet';
  return Math.max(
    container.width / content.width,
    container.height / content.height,
  );
}

/** `focalLengthRatio` is the camera's nominal value; iOS attaches a calibrated one to the frame. */
export function computeIntrinsics(
  frame: Frame,
  focalLengthRatio: number,
): CameraIntrinsics {
  'worklet';
  const focalLengthPx =
    frame.cameraIntrinsicMatrix?.[0] ?? focalLengthRatio * frame.width;
  return {
    widthPx: FRAME_SIZE.width,
    heightPx: FRAME_SIZE.height,
    focalLengthPx: focalLengthPx * computeCoverScale(frame, FRAME_SIZE),
    principalXPx: FRAME_SIZE.width / 2,
    principalYPx: FRAME_SIZE.height / 2,
  };
}
