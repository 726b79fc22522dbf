import type {ComponentType} from 'react';
import type {FrameConfig, FrameObservation} from '../vision/types';
import type {Listener, Unsubscribe} from './subscription';

export interface CameraPreviewProps {
  /** Frames are captured and analysed only while this is true. */
  isActive: boolean;
}

/** A failure that ends frame analysis. An interruption is not one: frames only stall. */
export interface CameraFailure {
  source: 'camera' | 'model';
  error: Error;
}

export interface CameraService {
  /** Fills its parent with the upright frame, scaled to cover and centred. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Timestamps are on the time base of `Clock.getMonotonicMs`. */
  subscribeToObservations(listener: Listener<FrameObservation>): Unsubscribe;
  subscribeToFailures(listener: Listener<CameraFailure>): Unsubscribe;
  setFrameConfig(config: FrameConfig): void;
}
