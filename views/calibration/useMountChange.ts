import {useEffect} from 'react';
import {MAX_ROLL_DEG} from '../../monitor/levelCheck';
import {useServices} from '../../services/context';
import type {Attitude} from './useLevelCheck';

/** Longer than a touch shakes the mount. */
const MIN_CHANGE_DURATION_MS = 1500;

/** Calls `onChange` when the phone stays tilted away from the attitude at which it was levelled. */
export function useMountChange(attitude: Attitude, onChange: () => void): void {
  const {clock, motion} = useServices();
  useEffect(() => {
    let lastMatchMs = clock.getMonotonicMs();
    return motion.subscribeToMotion(({pitchDeg, rollDeg}) => {
      const nowMs = clock.getMonotonicMs();
      const deviationDeg = Math.hypot(
        pitchDeg - attitude.pitchDeg,
        rollDeg - attitude.rollDeg,
      );
      if (deviationDeg <= MAX_ROLL_DEG) {
        lastMatchMs = nowMs;
      } else if (nowMs - lastMatchMs >= MIN_CHANGE_DURATION_MS) {
        onChange();
      }
    });
  }, [clock, motion, attitude, onChange]);
}
