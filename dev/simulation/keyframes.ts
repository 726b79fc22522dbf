import {interpolate} from '../../monitor/math';

export type Keyframe = readonly [timeS: number, value: number];

/** Interpolates linearly between `keyframes`, sorted by time, and holds the end values. */
export function interpolateKeyframes(
  keyframes: readonly Keyframe[],
  timeS: number,
): number {
  const endIndex = keyframes.findIndex(([keyTimeS]) => keyTimeS > timeS);
  if (endIndex === 0) {
    return keyframes[0][1];
  }
  if (endIndex === -1) {
    return keyframes[keyframes.length - 1][1];
  }
  const [startS, startValue] = keyframes[endIndex - 1];
  const [endS, endValue] = keyframes[endIndex];
  const progress = (timeS - startS) / (endS - startS);
  return interpolate(startValue, endValue, progress);
}
