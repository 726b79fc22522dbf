import type {Listener, Unsubscribe} from './subscription';

export interface SpeedService {
  /**
   * Emits metres per second at about 1 Hz, or null for an update without a
   * usable speed. Emits no number without precise location permission.
   */
  subscribeToSpeed(listener: Listener<number | null>): Unsubscribe;
}
