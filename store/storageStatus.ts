import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type ReadStatus = 'loading' | 'failed' | 'loaded';

export interface StorageStatus {
  /** Nothing is written before this is `loaded`. */
  readStatus: ReadStatus;
  /** The key whose value failed validation in the last read, if that was the failure. */
  corruptKey: string | null;
  /** The drive that the launch saved from a checkpoint. */
  recoveredDriveId: string | null;
  /** True from a failed write until a retry succeeds. */
  hasWriteFailed: boolean;
}

export interface StorageStatusRoot {
  storageStatus: StorageStatus;
}

const initialState: StorageStatus = {
  readStatus: 'loading',
  corruptKey: null,
  recoveredDriveId: null,
  hasWriteFailed: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    updateStorageStatus(status, action: PayloadAction<Partial<StorageStatus>>) {
      Object.assign(status, action.payload);
    },
  },
});

export const {updateStorageStatus} = storageStatusSlice.actions;

export function selectReadStatus(state: StorageStatusRoot): ReadStatus {
  return state.storageStatus.readStatus;
}

export function selectCorruptKey(state: StorageStatusRoot): string | null {
  return state.storageStatus.corruptKey;
}

export function selectRecoveredDriveId(
  state: StorageStatusRoot,
): string | null {
  return state.storageStatus.recoveredDriveId;
}

export function selectHasWriteFailed(state: StorageStatusRoot): boolean {
  return state.storageStatus.hasWriteFailed;
}
