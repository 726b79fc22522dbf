import type {Services} from '../services/context';
import {createAudioService} from './audio/audioService';
import {createBillingService} from './billing';
import {createCameraService} from './camera/cameraService';
import {createClock} from './clock';
import {createDeviceService} from './device';
import {createMotionService} from './motion';
import {createPermissionService} from './permissions';
import {createSpeedService} from './speed';
import {createStorageService} from './storage';

export function createPhoneServices(): Services {
  const clock = createClock();
  return {
    audio: createAudioService(),
    billing: createBillingService(clock),
    camera: createCameraService(clock),
    clock,
    device: createDeviceService(),
    motion: createMotionService(),
    permissions: createPermissionService(),
    speed: createSpeedService(),
    storage: createStorageService(),
  };
}
