import type {CameraIntrinsics} from '../vision/types';

export interface Size {
  width: number;
  height: number;
}

/** Maps frame pixels to view points: `viewX = offsetX + scale * frameX`. */
export interface FrameProjection {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Returns the projection of a frame that is scaled to cover the view, and centred. */
export function computeFrameProjection(
  frame: Pick<CameraIntrinsics, 'widthPx' | 'heightPx'>,
  view: Size,
): FrameProjection {
  const scale = Math.max(
    view.width / frame.widthPx,
    view.height / frame.heightPx,
  );
  return {
    scale,
    offsetX: (view.width - scale * frame.widthPx) / 2,
    offsetY: (view.height - scale * frame.heightPx) / 2,
  };
}
