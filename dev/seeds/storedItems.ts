import type {Entitlement} from '../../services/billing';
import type {DriveCheckpoint} from '../../store/checkpoint';
import {findShardId, type Drive, type DriveShards} from '../../store/drives';
import {FREE_ENTITLEMENT} from '../../store/entitlement';
import {encodeValue, splitState} from '../../store/persistence/format';
import {DEFAULT_SETTINGS, type Settings} from '../../store/settings';
import type {Vehicle} from '../../store/vehicles';

export interface Seed {
  /** Overrides of DEFAULT_SETTINGS. */
  settings?: Partial<Settings>;
  vehicles?: Vehicle[];
  drives?: Drive[];
  entitlement?: Entitlement;
  checkpoint?: DriveCheckpoint;
}

function groupIntoShards(drives: Drive[]): DriveShards {
  const shards: DriveShards = {};
  for (const drive of drives) {
    (shards[findShardId(shards, drive)] ??= []).push(drive);
  }
  return shards;
}

/** Returns the keys and values of a storage that holds the seed. */
export function createStoredItems(seed: Seed = {}): Record<string, string> {
  const dataByKey = splitState({
    settings: {...DEFAULT_SETTINGS, ...seed.settings},
    entitlement: seed.entitlement ?? FREE_ENTITLEMENT,
    vehicles: seed.vehicles ?? [],
    drives: groupIntoShards(seed.drives ?? []),
    checkpoint: seed.checkpoint ?? null,
  });
  return Object.fromEntries(
    [...dataByKey].flatMap(([key, data]) =>
      data === null ? [] : [[key, encodeValue(data)]],
    ),
  );
}
