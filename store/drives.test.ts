import {createDrive, createDriveHistory} from '../dev/seeds';
import {loadStore, NOW_MS} from '../tests/support/store';
import {
  addDrive,
  computeBelowThresholdRatio,
  computeCoverage,
  selectDrives,
  selectVehicleDriveCount,
} from './drives';

it('lists drives newest first, whatever order they were saved in', async () => {
  const drives = createDriveHistory({driveCount: 30, nowMs: NOW_MS});
  const {store} = await loadStore({seed: {drives: drives.slice(0, 15)}});
  drives
    .slice(15)
    .reverse()
    .forEach(drive => store.dispatch(addDrive(drive)));
  expect(selectDrives(store.getState())).toEqual(drives);
});

it('counts the drives of one vehicle', async () => {
  const drives = ['car', 'van', 'car'].map((vehicleId, index) =>
    createDrive({id: `drive-${index}`, vehicleId}),
  );
  const {store} = await loadStore({seed: {drives}});
  expect(selectVehicleDriveCount(store.getState(), 'car')).toBe(2);
});

it('computes coverage as a share of the duration', () => {
  const drive = createDrive({reliableS: 30, measuredS: 60, durationS: 120});
  expect(computeCoverage(drive)).toBe(0.25);
});

it('computes the time below the threshold as a share of the measured time', () => {
  const drive = createDrive({
    belowThresholdS: 30,
    measuredS: 60,
    durationS: 120,
  });
  expect(computeBelowThresholdRatio(drive)).toBe(0.5);
});

it.each([computeCoverage, computeBelowThresholdRatio])(
  '%p returns 0 for a drive without duration',
  computeRatio => {
    const drive = createDrive({
      durationS: 0,
      measuredS: 0,
      reliableS: 0,
      belowThresholdS: 0,
    });
    expect(computeRatio(drive)).toBe(0);
  },
);
