import {freeze} from '@reduxjs/toolkit';
import type {StorageService} from '../../services/storage';
import type {Drive, DriveShards} from '../drives';
import {FREE_ENTITLEMENT} from '../entitlement';
import {DEFAULT_SETTINGS} from '../settings';
import {decodeValue, getSliceKey, SHARD_KEY_PREFIX} from './format';
import type {StoredState} from './format';
import {
  validateCheckpoint,
  validateDrives,
  validateEntitlement,
  validateSettings,
  validateVehicles,
} from './schema';
import type {Validator} from './validation';

async function readData<Data>(
  storage: StorageService,
  key: string,
  validate: Validator,
): Promise<Data | null> {
  const value = await storage.getItem(key);
  return value === null ? null : decodeValue<Data>(key, value, validate);
}

async function readShards(storage: StorageService): Promise<DriveShards> {
  const keys = await storage.getAllKeys();
  const entries = keys
    .filter(key => key.startsWith(SHARD_KEY_PREFIX))
    .map(async key => {
      const drives = await readData<Drive[]>(storage, key, validateDrives);
      // Immer skips a frozen shard; otherwise the first save would visit every drive to freeze it.
      return [
        key.slice(SHARD_KEY_PREFIX.length),
        freeze(drives ?? []),
      ] as const;
    });
  return Object.fromEntries(await Promise.all(entries));
}

/** Rejects when any key cannot be read, and with CorruptValueError when a value is invalid. */
export async function readStoredState(
  storage: StorageService,
): Promise<StoredState> {
  const readSlice = <Name extends Parameters<typeof getSliceKey>[0]>(
    name: Name,
    validate: Validator,
  ) => readData<StoredState[Name]>(storage, getSliceKey(name), validate);

  const [settings, entitlement, vehicles, checkpoint, drives] =
    await Promise.all([
      readSlice('settings', validateSettings),
      readSlice('entitlement', validateEntitlement),
      readSlice('vehicles', validateVehicles),
      readSlice('checkpoint', validateCheckpoint),
      readShards(storage),
    ]);
  return {
    settings: settings ?? DEFAULT_SETTINGS,
    entitlement: entitlement ?? FREE_ENTITLEMENT,
    vehicles: vehicles ?? [],
    checkpoint,
    drives,
  };
}
