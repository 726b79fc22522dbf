import type {Clock} from '../services/clock';
import type {Services} from '../services/context';
import type {PermissionStatus} from '../services/permissions';
import {createBillingFake} from './billing-fake';
import type {BillingFake} from './billing-fake';
import {createSceneFeed} from './feeds/sceneFeed';
import type {SceneFeed} from './feeds/sceneFeed';
import {createStoredItems} from './seeds';
import type {Seed} from './seeds';
import type {Scene} from './simulation/scene';
import {SCENES} from './simulation/scenes';
import type {SceneName} from './simulation/scenes';
import {createAudioStandIn} from './stand-ins/audio';
import type {AudioStandIn} from './stand-ins/audio';
import {createDeviceStandIn} from './stand-ins/device';
import type {DeviceOptions, DeviceStandIn} from './stand-ins/device';
import {createPermissionStandIn} from './stand-ins/permissions';
import type {PermissionStandIn} from './stand-ins/permissions';
import {createMemoryStorage} from './stand-ins/storage';
import type {MemoryStorage} from './stand-ins/storage';

export interface DevOptions {
  /** What storage holds at launch. Without it the app is a fresh install. */
  seed?: Seed;
  /** Raw stored values, which replace the seed's under the same keys. */
  storedItems?: Record<string, string>;
  scene?: SceneName | Scene;
  /** False leaves the camera preview blank. */
  hasPicture?: boolean;
  /** Both are granted by default. */
  permissions?: Partial<PermissionStatus>;
  device?: DeviceOptions;
}

export interface DevServices extends Services {
  audio: AudioStandIn;
  billing: BillingFake;
  device: DeviceStandIn;
  permissions: PermissionStandIn;
  storage: MemoryStorage;
  feed: SceneFeed;
}

const clock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
};

/** Returns a stand-in for every service. */
export function createDevServices({
  seed,
  storedItems,
  scene = 'commute',
  hasPicture,
  permissions: permissionStatus,
  device,
}: DevOptions = {}): DevServices {
  const initialScene = typeof scene === 'string' ? SCENES[scene] : scene;
  const feed = createSceneFeed(clock, initialScene, {hasPicture});
  const permissions = createPermissionStandIn(permissionStatus);
  return {
    audio: createAudioStandIn(clock),
    billing: createBillingFake(clock, seed?.entitlement),
    camera: feed.camera,
    clock,
    device: createDeviceStandIn(device),
    feed,
    motion: feed.motion,
    permissions,
    speed: {
      subscribeToSpeed: listener =>
        feed.speed.subscribeToSpeed(speedMps =>
          listener(permissions.status.location === 'granted' ? speedMps : null),
        ),
    },
    storage: createMemoryStorage({
      ...(seed && createStoredItems(seed)),
      ...storedItems,
    }),
  };
}
