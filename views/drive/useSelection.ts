import {useEffect, useRef, useSyncExternalStore} from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {shallowEqual} from 'react-redux';
import type {SnapshotSource} from './session/snapshot';

/** Longer than the 10 Hz sample interval, so that motion does not halt between samples. */
const SAMPLE_TIMING = {
  duration: 150,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.System,
};

/** Re-renders only when the selected value is no longer shallowly equal. */
export function useSelection<Snapshot, Value>(
  source: SnapshotSource<Snapshot>,
  select: (snapshot: Snapshot) => Value,
): Value {
  const cache = useRef<{value: Value}>(null);
  return useSyncExternalStore(source.subscribe, () => {
    const value = select(source.getSnapshot());
    if (cache.current === null || !shallowEqual(cache.current.value, value)) {
      cache.current = {value};
    }
    return cache.current.value;
  });
}

/**
 * Animates to each selected value on the UI thread, without a re-render.
 * Selecting null holds the last value. `select` must keep its identity.
 */
export function useAnimatedSelection<
  Snapshot,
  Value extends number | Record<string, number>,
>(
  source: SnapshotSource<Snapshot>,
  select: (snapshot: Snapshot) => Value | null,
  fallback: Value,
): SharedValue<Value> {
  const animated = useSharedValue(select(source.getSnapshot()) ?? fallback);
  useEffect(() => {
    let target: Value | null = null;
    function animateToSelection(): void {
      const value = select(source.getSnapshot());
      if (value !== null && !shallowEqual(target, value)) {
        target = value;
        animated.set(withTiming(value, SAMPLE_TIMING));
      }
    }
    animateToSelection();
    return source.subscribe(animateToSelection);
  }, [animated, select, source]);
  return animated;
}
