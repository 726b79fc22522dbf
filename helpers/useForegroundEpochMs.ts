import {useEffect, useState} from 'react';
import {useServices} from '../services/context';

/** Returns the time of mounting, then of each return to the foreground, when the day may have changed. */
export function useForegroundEpochMs(): number {
  const {clock, device} = useServices();
  const [epochMs, setEpochMs] = useState(() => clock.getEpochMs());
  useEffect(
    () =>
      device.subscribeToForeground(isForeground => {
        if (isForeground) {
          setEpochMs(clock.getEpochMs());
        }
      }),
    [clock, device],
  );
  return epochMs;
}
