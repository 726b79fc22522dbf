import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('home', {
  sound: 'Alert sound',
  soundOff: 'Sound is off. Alerts are visual only.',
  vehicleDetails: '{driveSide} · Calibrated {date}',
  // The camera's height is learned while driving.
  vehicleLearning: '{driveSide} · Still learning',
  switchVehicle: 'Switch vehicle',
  manageVehicles: 'Manage vehicles',
  setUpVehicle: 'Set up your vehicle',
  setUpVehicleDetails: 'About a minute, while\u00a0parked',
  lastDrive: 'Last drive · {date}',
  medianGapOver: 'Median gap over {duration}',
  noDrives: 'No drives yet',
  noDrivesDetails: 'Mount your phone facing the road, then tap Start.',
  history: 'History',
  driveCount: '{count, plural, one {# drive} other {# drives}}',
  settings: 'Settings',
  premium: 'Premium',
  premiumActive: 'Active',
  plugIn: 'Plug in for best results',
  start: 'Start',
});
