import {createSelector, createSlice, original} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {DriveTotals} from '../monitor/types';
import {deleteVehicle} from './vehicles';

/** A drive is under 700 bytes of JSON, so a shard stays far below the 1 MB limit. */
const MAX_SHARD_DRIVE_COUNT = 250;

export const END_REASONS = [
  'stopped',
  'away',
  'interrupted',
  'cameraError',
  'modelError',
] as const;

export type EndReason = (typeof END_REASONS)[number];

export interface Drive extends DriveTotals {
  id: string;
  vehicleId: string;
  /** ISO 8601 in UTC, so that string order is time order. */
  startedAt: string;
  endedAt: string;
  thresholdS: number;
  endReason: EndReason;
}

/** By shard id: the UTC month ("2027-01"), then "2027-01.2" once that shard is full. */
export type DriveShards = Record<string, Drive[]>;

export interface DrivesRoot {
  drives: DriveShards;
}

/** Returns the id of the first shard of the drive's month that is not full. */
export function findShardId(shards: DriveShards, drive: Drive): string {
  const month = drive.startedAt.slice(0, 'YYYY-MM'.length);
  let shardId = month;
  let shardNumber = 1;
  while (shards[shardId]?.length >= MAX_SHARD_DRIVE_COUNT) {
    shardNumber += 1;
    shardId = `${month}.${shardNumber}`;
  }
  return shardId;
}

/** Unaffected shards keep their identity, so they are not written again. */
function removeDrives(
  shards: DriveShards,
  isRemoved: (drive: Drive) => boolean,
): void {
  // Searching the draft would create a proxy for every drive.
  for (const [shardId, drives] of Object.entries(original(shards) ?? shards)) {
    const remainingDrives = drives.filter(drive => !isRemoved(drive));
    if (remainingDrives.length === 0) {
      delete shards[shardId];
    } else if (remainingDrives.length < drives.length) {
      shards[shardId] = remainingDrives;
    }
  }
}

export const drivesSlice = createSlice({
  name: 'drives',
  initialState: {} as DriveShards,
  reducers: {
    addDrive(shards, {payload: drive}: PayloadAction<Drive>) {
      const shardId = findShardId(shards, drive);
      shards[shardId] ??= [];
      shards[shardId].push(drive);
    },
    removeDrive(shards, {payload: drive}: PayloadAction<Drive>) {
      removeDrives(shards, ({id}) => id === drive.id);
    },
  },
  extraReducers: builder => {
    builder.addCase(deleteVehicle, (shards, {payload: vehicleId}) => {
      removeDrives(shards, drive => drive.vehicleId === vehicleId);
    });
  },
});

export const {addDrive, removeDrive} = drivesSlice.actions;

function compareNewestFirst(first: Drive, second: Drive): number {
  if (first.startedAt === second.startedAt) {
    return 0;
  }
  return first.startedAt > second.startedAt ? -1 : 1;
}

/** Every stored drive, newest first. */
export const selectDrives = createSelector(
  [(state: DrivesRoot) => state.drives],
  shards =>
    Object.keys(shards)
      .sort()
      .flatMap(shardId => shards[shardId])
      .reverse()
      .sort(compareNewestFirst),
);

export const selectDrive = createSelector(
  [selectDrives, (_state: DrivesRoot, driveId: string) => driveId],
  (drives, driveId) => drives.find(({id}) => id === driveId),
);

export function selectLastDrive(state: DrivesRoot): Drive | undefined {
  return selectDrives(state)[0];
}

export function selectDriveCount(state: DrivesRoot): number {
  return selectDrives(state).length;
}

export const selectVehicleDriveCount = createSelector(
  [selectDrives, (_state: DrivesRoot, vehicleId: string) => vehicleId],
  (drives, vehicleId) =>
    drives.filter(drive => drive.vehicleId === vehicleId).length,
);

/** The share of the duration that was measured at high confidence, in 0..1. */
export function computeCoverage({reliableS, durationS}: Drive): number {
  return durationS > 0 ? reliableS / durationS : 0;
}

/** The share of the measured time that was below the threshold, in 0..1. */
export function computeBelowThresholdRatio(drive: Drive): number {
  return drive.measuredS > 0 ? drive.belowThresholdS / drive.measuredS : 0;
}
