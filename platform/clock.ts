import type {Clock} from '../services/clock';

export function createClock(): Clock {
  return {
    getMonotonicMs: () => performance.now(),
    getEpochMs: () => Date.now(),
  };
}
