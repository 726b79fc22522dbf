import {addDays, startOfDay} from 'date-fns';
import {useEffect, useState} from 'react';
import {useServices} from '../services/context';

/** Returns the first instant of the local day, and renders again when the day changes. */
export function useTodayMs(): number {
  const {clock, device} = useServices();
  const [todayMs, setTodayMs] = useState(() =>
    startOfDay(clock.getEpochMs()).getTime(),
  );

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout> | undefined;

    function refreshDay(): void {
      const nowMs = clock.getEpochMs();
      const today = startOfDay(nowMs);
      setTodayMs(today.getTime());
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        refreshDay,
        addDays(today, 1).getTime() - nowMs,
      );
    }

    refreshDay();
    // Timers stand still in the background.
    const unsubscribe = device.subscribeToForeground(refreshDay);
    return () => {
      unsubscribe();
      clearTimeout(midnightTimer);
    };
  }, [clock, device]);

  return todayMs;
}
