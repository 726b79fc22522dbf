import {Platform} from 'react-native';
import {
  accelerometer,
  gravity,
  gyroscope,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import {
  catchError,
  EMPTY,
  filter,
  map,
  scan,
  startWith,
  withLatestFrom,
  type Observable,
} from 'rxjs';
import {toDegrees} from '../monitor/math';
import type {MotionReading} from '../monitor/types';
import type {MotionService} from '../services/motion';

const ATTITUDE_INTERVAL_MS = 50;
const GYROSCOPE_INTERVAL_MS = 20;

/** Weights of a new sample. They average out the mount's vibration over one attitude interval, and over 1 s. */
const GYROSCOPE_SMOOTHING_WEIGHT = 0.3;
const ACCELEROMETER_SMOOTHING_WEIGHT = 0.05;

/** In the phone's axes: x to the right and y to the top in portrait, z out of the screen. */
interface Vector {
  x: number;
  y: number;
  z: number;
}

const ZERO_VECTOR: Vector = {x: 0, y: 0, z: 0};

function smoothSamples(
  samples: Observable<Vector>,
  weight: number,
): Observable<Vector> {
  return samples.pipe(
    scan((mean, sample) => ({
      x: mean.x + weight * (sample.x - mean.x),
      y: mean.y + weight * (sample.y - mean.y),
      z: mean.z + weight * (sample.z - mean.z),
    })),
  );
}

function computeLength({x, y, z}: Vector): number {
  return Math.hypot(x, y, z);
}

/** iOS reports gravity pointing down, in g; Android pointing up, in m/s². */
function computeUpDirection(sample: Vector): Vector {
  const scale = (Platform.OS === 'ios' ? -1 : 1) / computeLength(sample);
  return {x: sample.x * scale, y: sample.y * scale, z: sample.z * scale};
}

/** The rear camera looks along -z. In landscape, x or -x is the top of the picture. */
function computeReading(up: Vector, rotationRadPerS: Vector): MotionReading {
  const topSign = up.x < 0 ? -1 : 1;
  const yawRateRadPerS =
    rotationRadPerS.x * up.x +
    rotationRadPerS.y * up.y +
    rotationRadPerS.z * up.z;
  return {
    pitchDeg: toDegrees(Math.atan2(-up.z, Math.hypot(up.x, up.y))),
    rollDeg: toDegrees(Math.atan2(topSign * up.y, Math.abs(up.x))),
    yawRateDegPerS: toDegrees(yawRateRadPerS),
  };
}

/**
 * The gravity sensor is the system's fusion of accelerometer and gyroscope, which
 * separates braking and bends from tilt. A phone without a gyroscope has none.
 */
function observeUpDirection(): Observable<Vector> {
  return gravity.pipe(
    catchError(() =>
      smoothSamples(accelerometer, ACCELEROMETER_SMOOTHING_WEIGHT),
    ),
    catchError(() => EMPTY),
    filter(sample => computeLength(sample) > 0),
    map(computeUpDirection),
  );
}

function observeRotationRate(): Observable<Vector> {
  return smoothSamples(gyroscope, GYROSCOPE_SMOOTHING_WEIGHT).pipe(
    catchError(() => EMPTY),
    startWith(ZERO_VECTOR),
  );
}

export function createMotionService(): MotionService {
  return {
    subscribeToMotion(listener) {
      setUpdateIntervalForType('gravity', ATTITUDE_INTERVAL_MS);
      setUpdateIntervalForType('accelerometer', ATTITUDE_INTERVAL_MS);
      setUpdateIntervalForType('gyroscope', GYROSCOPE_INTERVAL_MS);
      const subscription = observeUpDirection()
        .pipe(withLatestFrom(observeRotationRate(), computeReading))
        .subscribe(listener);
      return () => subscription.unsubscribe();
    },
  };
}
