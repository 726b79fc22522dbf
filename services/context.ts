import {createContext, useContext} from 'react';
import type {AudioService} from './audio';
import type {BillingService} from './billing';
import type {CameraService} from './camera';
import type {Clock} from './clock';
import type {DeviceService} from './device';
import type {MotionService} from './motion';
import type {Navigator} from './navigator';
import type {PermissionService} from './permissions';
import type {SpeedService} from './speed';
import type {StorageService} from './storage';

export interface Services {
  audio: AudioService;
  billing: BillingService;
  camera: CameraService;
  clock: Clock;
  device: DeviceService;
  motion: MotionService;
  permissions: PermissionService;
  speed: SpeedService;
  storage: StorageService;
}

export const ServicesContext = createContext<Services | null>(null);

export const NavigatorContext = createContext<Navigator | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useNavigator(): Navigator {
  const navigator = useContext(NavigatorContext);
  if (navigator === null) {
    throw new Error('useNavigator was called outside NavigatorContext');
  }
  return navigator;
}
