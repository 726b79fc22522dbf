import {useEffect, useState} from 'react';
import {createLevelCheck} from '../../monitor/levelCheck';
import type {LevelStatus} from '../../monitor/levelCheck';
import type {MotionReading} from '../../monitor/types';
import {useServices} from '../../services/context';
import type {CameraIntrinsics} from '../../vision/types';

export type Attitude = NonNullable<LevelStatus['attitude']>;

export type LevelReading = LevelStatus & MotionReading;

/** Returns the latest reading, or null before the first. Pausing restarts the hold. */
export function useLevelCheck(
  intrinsics: CameraIntrinsics | null,
  isActive: boolean,
): LevelReading | null {
  const {clock, motion} = useServices();
  const [reading, setReading] = useState<LevelReading | null>(null);
  useEffect(() => {
    if (intrinsics === null || !isActive) {
      return undefined;
    }
    const levelCheck = createLevelCheck();
    return motion.subscribeToMotion(motionReading =>
      setReading({
        ...motionReading,
        ...levelCheck.update(clock.getMonotonicMs(), motionReading, intrinsics),
      }),
    );
  }, [clock, motion, intrinsics, isActive]);
  return reading;
}
