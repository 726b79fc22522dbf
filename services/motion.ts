import type {MotionReading} from '../monitor/types';
import type {Listener, Unsubscribe} from './subscription';

export interface MotionService {
  /** Readings describe the rear camera, the same in both landscape directions. */
  subscribeToMotion(listener: Listener<MotionReading>): Unsubscribe;
}
