import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {Calibration, LearningProgress} from '../monitor/types';
import type {VehicleDetails} from '../services/navigator';
import {toIsoString, type Thunk} from './thunk';

export const MAX_VEHICLE_NAME_LENGTH = 30;

export interface Vehicle extends Calibration, VehicleDetails {
  id: string;
  /** ISO 8601. */
  calibratedAt: string;
  /** True for exactly one vehicle, unless there is none. */
  isActive: boolean;
}

export interface VehiclesRoot {
  vehicles: Vehicle[];
}

type LearnedHeight = Pick<
  LearningProgress,
  'cameraHeightM' | 'learnedDurationS'
>;

function markActive(vehicles: Vehicle[], vehicleId: string): void {
  for (const vehicle of vehicles) {
    vehicle.isActive = vehicle.id === vehicleId;
  }
}

export const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState: [] as Vehicle[],
  reducers: {
    appendVehicle(vehicles, {payload}: PayloadAction<Vehicle>) {
      vehicles.push(payload);
      markActive(vehicles, payload.id);
    },
    updateVehicle(
      vehicles,
      {payload}: PayloadAction<Pick<Vehicle, 'id'> & Partial<Vehicle>>,
    ) {
      const vehicle = vehicles.find(({id}) => id === payload.id);
      if (vehicle) {
        Object.assign(vehicle, payload);
      }
    },
    activateVehicle(vehicles, {payload: vehicleId}: PayloadAction<string>) {
      if (vehicles.some(({id}) => id === vehicleId)) {
        markActive(vehicles, vehicleId);
      }
    },
    /** The drives slice deletes the vehicle's drives on the same action. */
    deleteVehicle(vehicles, {payload: vehicleId}: PayloadAction<string>) {
      const index = vehicles.findIndex(({id}) => id === vehicleId);
      if (index === -1) {
        return;
      }
      const [deleted] = vehicles.splice(index, 1);
      if (deleted.isActive && vehicles.length > 0) {
        vehicles[0].isActive = true;
      }
    },
  },
});

const {appendVehicle, updateVehicle} = vehiclesSlice.actions;

export const {activateVehicle, deleteVehicle} = vehiclesSlice.actions;

type UpdateVehicleAction = ReturnType<typeof updateVehicle>;

function normalizeDetails({name, driveSide}: VehicleDetails): VehicleDetails {
  return {name: name.trim(), driveSide};
}

/** Saves a vehicle as the active one and returns its id. */
export function addVehicle(
  details: VehicleDetails,
  calibration: Calibration,
): Thunk<string> {
  return (dispatch, _getState, {clock}) => {
    const id = nanoid();
    dispatch(
      appendVehicle({
        ...calibration,
        ...normalizeDetails(details),
        id,
        calibratedAt: toIsoString(clock.getEpochMs()),
        isActive: true,
      }),
    );
    return id;
  };
}

export function editVehicle(
  id: string,
  details: VehicleDetails,
): UpdateVehicleAction {
  return updateVehicle({...normalizeDetails(details), id});
}

export function recalibrateVehicle(
  id: string,
  calibration: Calibration,
): Thunk {
  return (dispatch, _getState, {clock}) => {
    const calibratedAt = toIsoString(clock.getEpochMs());
    dispatch(updateVehicle({...calibration, id, calibratedAt}));
  };
}

export function saveLearningProgress(
  id: string,
  {cameraHeightM, learnedDurationS}: LearnedHeight,
): UpdateVehicleAction {
  return updateVehicle({id, cameraHeightM, learnedDurationS});
}

export function selectVehicles(state: VehiclesRoot): Vehicle[] {
  return state.vehicles;
}

export function selectActiveVehicle(state: VehiclesRoot): Vehicle | undefined {
  return state.vehicles.find(vehicle => vehicle.isActive);
}

export function selectVehicle(
  state: VehiclesRoot,
  vehicleId: string,
): Vehicle | undefined {
  return state.vehicles.find(({id}) => id === vehicleId);
}
