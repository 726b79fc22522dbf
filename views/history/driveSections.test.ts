import {createDrive} from '../../dev/seeds';
import {groupDrives} from './driveSections';

const MONDAY = 1;
const NOW_MS = new Date(2027, 0, 13).getTime();

const createDrives = localTimes =>
  localTimes.map(localTime =>
    createDrive({startedAt: new Date(localTime).toISOString()}),
  );

it('groups drives into the current week and then local months', () => {
  const drives = createDrives([
    '2027-01-12T08:00',
    '2027-01-11T00:00',
    '2027-01-10T23:59',
    '2026-11-30T23:59',
  ]);
  expect(groupDrives(drives, NOW_MS, MONDAY)).toMatchObject([
    {month: null, firstDriveIndex: 0, data: drives.slice(0, 2)},
    {month: new Date(2027, 0), firstDriveIndex: 2, data: [drives[2]]},
    {month: new Date(2026, 10), firstDriveIndex: 3, data: [drives[3]]},
  ]);
});

it('has no section for a current week without drives', () => {
  const drives = createDrives(['2027-01-05T08:00']);
  expect(groupDrives(drives, NOW_MS, MONDAY)).toMatchObject([
    {month: new Date(2027, 0)},
  ]);
});
