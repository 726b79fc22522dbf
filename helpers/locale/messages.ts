import {defineScopedMessages} from './defineScopedMessages';

export const messages = defineScopedMessages('format', {
  secondsUnit: 's',
  minutesUnit: 'min',
  hoursUnit: 'h',
  metersUnit: 'm',
  feetUnit: 'ft',
  kilometersUnit: 'km',
  milesUnit: 'mi',
  kilometersPerHourUnit: 'km/h',
  milesPerHourUnit: 'mph',
  quantity: '{value}\u00a0{unit}',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{day}, {time}',
});
