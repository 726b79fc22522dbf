import {
  Accuracy,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
} from 'expo-location';
import type {SpeedService} from '../services/speed';
import type {Listener, Unsubscribe} from '../services/subscription';
import {subscribeToForeground} from './foreground';
import {getLocationPermission} from './permissions';

/** A fix less accurate than this comes from Wi-Fi or cell towers, which measure no speed. */
const MAX_SATELLITE_ACCURACY_M = 15;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would otherwise cover the Drive screen with a dialog about network location.
  mayShowUserSettingsDialog: false,
};

/** Reads no coordinate. An unknown speed is -1 on iOS, and 0 on Android. */
function readSpeedMps(location: LocationObject): number | null {
  const {speed, accuracy} = location.coords;
  if (speed === null || !Number.isFinite(speed) || speed < 0) {
    return null;
  }
  const isSatelliteFix =
    accuracy !== null && accuracy > 0 && accuracy <= MAX_SATELLITE_ACCURACY_M;
  return speed > 0 || isSatelliteFix ? speed : null;
}

async function startLocationUpdates(
  listener: Listener<number | null>,
): Promise<LocationSubscription> {
  const permission = await getLocationPermission();
  if (permission !== 'granted') {
    throw new Error(
      `Expected precise location, but permission is ${permission}`,
    );
  }
  return watchPositionAsync(
    WATCH_OPTIONS,
    location => listener(readSpeedMps(location)),
    () => listener(null),
  );
}

function watchSpeed(listener: Listener<number | null>): Unsubscribe {
  let isStopped = false;
  const emitSpeed = (speedMps: number | null) => {
    if (!isStopped) {
      listener(speedMps);
    }
  };
  const pendingSubscription = startLocationUpdates(emitSpeed).catch(() => {
    emitSpeed(null);
    return null;
  });
  return () => {
    isStopped = true;
    pendingSubscription.then(subscription => subscription?.remove());
  };
}

export function createSpeedService(): SpeedService {
  return {
    subscribeToSpeed(listener) {
      let stopWatching: Unsubscribe | null = watchSpeed(listener);
      // The permission may change in the background, and on iOS an error ends the updates.
      const unsubscribeFromForeground = subscribeToForeground(isForeground => {
        stopWatching?.();
        stopWatching = isForeground ? watchSpeed(listener) : null;
      });
      return () => {
        unsubscribeFromForeground();
        stopWatching?.();
      };
    },
  };
}
