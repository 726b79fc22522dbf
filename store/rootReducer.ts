import {combineSlices} from '@reduxjs/toolkit';
import {checkpointSlice} from './checkpoint';
import {deletedDrivesSlice} from './deletedDrives';
import {drivesSlice} from './drives';
import {entitlementSlice} from './entitlement';
import {settingsSlice} from './settings';
import {storageStatusSlice} from './storageStatus';
import {vehiclesSlice} from './vehicles';

export const rootReducer = combineSlices(
  checkpointSlice,
  deletedDrivesSlice,
  drivesSlice,
  entitlementSlice,
  settingsSlice,
  storageStatusSlice,
  vehiclesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
