import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {addDrive, removeDrive, selectDrive} from './drives';
import type {Drive, DrivesRoot} from './drives';
import type {Thunk} from './thunk';
import {deleteVehicle} from './vehicles';

const UNDO_TIMEOUT_MS = 5000;

/** The drives whose deletion can still be undone, most recent last. Never stored. */
export interface DeletedDrivesRoot {
  deletedDrives: Drive[];
}

function excludeDrive(drives: Drive[], action: PayloadAction<Drive>): Drive[] {
  return drives.filter(({id}) => id !== action.payload.id);
}

export const deletedDrivesSlice = createSlice({
  name: 'deletedDrives',
  initialState: [] as Drive[],
  reducers: {expireUndo: excludeDrive},
  extraReducers: builder => {
    builder
      .addCase(removeDrive, (drives, {payload}) => [...drives, payload])
      .addCase(addDrive, excludeDrive)
      .addCase(deleteVehicle, (drives, {payload: vehicleId}) =>
        drives.filter(drive => drive.vehicleId !== vehicleId),
      );
  },
});

const {expireUndo} = deletedDrivesSlice.actions;

/** Deletes at once, and keeps the drive in memory for UNDO_TIMEOUT_MS. */
export function deleteDrive(
  driveId: string,
): Thunk<void, DrivesRoot & DeletedDrivesRoot> {
  return (dispatch, getState) => {
    const drive = selectDrive(getState(), driveId);
    if (!drive) {
      return;
    }
    // The copy identifies this deletion, so its timer cannot expire a later one of the same drive.
    const deletedDrive = {...drive};
    dispatch(removeDrive(deletedDrive));
    setTimeout(() => {
      if (getState().deletedDrives.includes(deletedDrive)) {
        dispatch(expireUndo(deletedDrive));
      }
    }, UNDO_TIMEOUT_MS);
  };
}

/** Restores the most recently deleted drive. */
export function undoDeleteDrive(): Thunk<void, DeletedDrivesRoot> {
  return (dispatch, getState) => {
    const drive = selectUndoableDrive(getState());
    if (drive) {
      dispatch(addDrive(drive));
    }
  };
}

export function selectUndoableDrive(
  state: DeletedDrivesRoot,
): Drive | undefined {
  return state.deletedDrives[state.deletedDrives.length - 1];
}
