import type {Day} from 'date-fns';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import type {Drive} from '../../store/drives';

export interface DriveSection {
  key: string;
  /** The local month's first instant, or null for the current week. */
  month: Date | null;
  /** The index of the section's first drive among all drives. */
  firstDriveIndex: number;
  data: Drive[];
}

/** Groups drives, which are newest first, into the current week and then calendar months. */
export function groupDrives(
  drives: Drive[],
  nowMs: number,
  weekStartsOn: Day,
): DriveSection[] {
  let section: DriveSection = {
    key: 'week',
    month: null,
    firstDriveIndex: 0,
    data: [],
  };
  let sectionStartedAt = startOfWeek(nowMs, {weekStartsOn}).toISOString();
  const sections = [section];
  drives.forEach((drive, index) => {
    if (drive.startedAt < sectionStartedAt) {
      const month = startOfMonth(drive.startedAt);
      sectionStartedAt = month.toISOString();
      section = {
        key: sectionStartedAt,
        month,
        firstDriveIndex: index,
        data: [],
      };
      sections.push(section);
    }
    section.data.push(drive);
  });
  return sections.filter(({data}) => data.length > 0);
}
