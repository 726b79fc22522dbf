import {DeviceEventEmitter} from 'react-native';
import {registerNativeModule} from './system';

function registerSensor(name: string) {
  const sensor = registerNativeModule(name, {
    isRunning: false,
    isAvailable: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    startUpdates() {
      sensor.isRunning = true;
    },
    stopUpdates() {
      sensor.isRunning = false;
    },
    emitSample([x, y, z]: number[]) {
      if (sensor.isRunning) {
        DeviceEventEmitter.emit(name, {x, y, z, timestamp: Date.now()});
      }
    },
  });
  return sensor;
}

export const nativeGravity = registerSensor('RNSensorsGravity');
export const nativeGyroscope = registerSensor('RNSensorsGyroscope');
export const nativeAccelerometer = registerSensor('RNSensorsAccelerometer');
