import {monitorDrive} from '../dev/simulation/monitorDrive';
import {SCENES} from '../dev/simulation/scenes';

it('reads 1.5 s, amber and silent, behind a car at 30 m and 20 m/s', () => {
  const drive = monitorDrive(SCENES.followingClose, {durationS: 20});
