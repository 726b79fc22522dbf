import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DriveTotals} from '../monitor/types';
import type {Drive} from './drives';

export const CHECKPOINT_INTERVAL_MS = 15_000;
export const MAX_AWAY_DURATION_MS = 10 * 60_000;

/** The running drive, with everything that is needed to save it after a kill. */
export interface DriveCheckpoint extends Pick<
  Drive,
  'id' | 'vehicleId' | 'startedAt' | 'thresholdS'
> {
  totals: DriveTotals;
  /** ISO 8601. */
  updatedAt: string;
  /** ISO 8601: when the app entered the background, or null while measuring. */
  pausedAt: string | null;
  /** Keeps Premium in effect until the drive ends. */
  startedAsPremium: boolean;
}

export interface CheckpointRoot {
  checkpoint: DriveCheckpoint | null;
}

export const checkpointSlice = createSlice({
  name: 'checkpoint',
  initialState: null as DriveCheckpoint | null,
  reducers: {
    setCheckpoint: (_state, action: PayloadAction<DriveCheckpoint | null>) =>
      action.payload,
  },
});

export const {setCheckpoint} = checkpointSlice.actions;

export function selectCheckpoint(
  state: CheckpointRoot,
): DriveCheckpoint | null {
  return state.checkpoint;
}

/** True when the running drive has been paused for more than MAX_AWAY_DURATION_MS at nowMs (epoch). */
export function selectIsAwayLimitExceeded(
  {checkpoint}: CheckpointRoot,
  nowMs: number,
): boolean {
  return (
    checkpoint !== null &&
    checkpoint.pausedAt !== null &&
    nowMs - Date.parse(checkpoint.pausedAt) > MAX_AWAY_DURATION_MS
  );
}
