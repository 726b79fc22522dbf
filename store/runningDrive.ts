import {nanoid} from '@reduxjs/toolkit';
import type {DriveTotals} from '../monitor/types';
import {selectIsAwayLimitExceeded, setCheckpoint} from './checkpoint';
import type {DriveCheckpoint} from './checkpoint';
import {addDrive, selectDrive, type EndReason} from './drives';
import {selectIsPremium} from './gates';
import type {RootState} from './rootReducer';
import {selectSettings} from './settings';
import {toIsoString, type Thunk} from './thunk';
import {selectActiveVehicle} from './vehicles';

/** Saves the drive before it clears the checkpoint, so a kill in between loses nothing. */
function saveDrive(
  {id, vehicleId, startedAt, thresholdS, ...checkpoint}: DriveCheckpoint,
  endReason: EndReason,
): Thunk<string> {
  return dispatch => {
    const endedAt = checkpoint.pausedAt ?? checkpoint.updatedAt;
    dispatch(
      addDrive({
        id,
        vehicleId,
        startedAt,
        endedAt,
        thresholdS,
        endReason,
        ...checkpoint.totals,
      }),
    );
    dispatch(setCheckpoint(null));
    return id;
  };
}

/** Saves a drive that was never finished. Returns its id, or null when there is none to save. */
export function recoverDrive(): Thunk<string | null, RootState> {
  return (dispatch, getState, {clock}) => {
    const state = getState();
    const {checkpoint} = state;
    if (checkpoint === null) {
      return null;
    }
    const isSaved = selectDrive(state, checkpoint.id) !== undefined;
    if (isSaved || checkpoint.totals.durationS === 0) {
      dispatch(setCheckpoint(null));
      return null;
    }
    const wasAway = selectIsAwayLimitExceeded(state, clock.getEpochMs());
    return dispatch(saveDrive(checkpoint, wasAway ? 'away' : 'interrupted'));
  };
}

/** Starts a drive in the active vehicle from the aggregator's initial totals. */
export function startDrive(totals: DriveTotals): Thunk<void, RootState> {
  return (dispatch, getState, {clock}) => {
    dispatch(recoverDrive());
    const state = getState();
    const vehicle = selectActiveVehicle(state);
    if (!vehicle) {
      throw new Error('startDrive requires an active vehicle');
    }
    const startedAt = toIsoString(clock.getEpochMs());
    dispatch(
      setCheckpoint({
        id: nanoid(),
        vehicleId: vehicle.id,
        startedAt,
        thresholdS: selectSettings(state).thresholdS,
        totals,
        updatedAt: startedAt,
        pausedAt: null,
        startedAsPremium: selectIsPremium(state),
      }),
    );
  };
}

/** Stores the totals so far. A repeated isPaused keeps the time of the first. */
export function checkpointDrive(
  totals: DriveTotals,
  {isPaused}: {isPaused: boolean},
): Thunk<void, RootState> {
  return (dispatch, getState, {clock}) => {
    const {checkpoint} = getState();
    if (checkpoint === null) {
      return;
    }
    const updatedAt = toIsoString(clock.getEpochMs());
    const pausedAt = isPaused ? (checkpoint.pausedAt ?? updatedAt) : null;
    dispatch(setCheckpoint({...checkpoint, totals, updatedAt, pausedAt}));
  };
}

/** Saves the running drive. Returns its id, or null when no drive is running. */
export function finishDrive(
  totals: DriveTotals,
  endReason: EndReason,
): Thunk<string | null, RootState> {
  return (dispatch, getState, {clock}) => {
    const {checkpoint} = getState();
    if (checkpoint === null) {
      return null;
    }
    const updatedAt = toIsoString(clock.getEpochMs());
    return dispatch(saveDrive({...checkpoint, totals, updatedAt}, endReason));
  };
}
