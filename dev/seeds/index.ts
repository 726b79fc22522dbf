export {createDriveHistory} from './driveHistory';
export {
  createCheckpoint,
  createDrive,
  createPremiumEntitlement,
  createTotals,
  createVehicle,
} from './records';
export {createStoredItems, type Seed} from './storedItems';
