import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('vehicleForm', {
  addTitle: 'Set up your vehicle',
  addSubtitle: 'It takes about a minute. Park, and put the phone in its mount.',
  editTitle: 'Edit vehicle',
  editSubtitle: 'Its calibration and drives stay as they are.',
  name: 'Vehicle name',
  namePlaceholder: 'For example, Family car',
  nameRequired: 'Enter a name for this vehicle.',
  nameTooLong: 'Use {maxLength, number} characters or fewer.',
  driveSide: 'Steering wheel',
  driveSideHint: 'The gap will show on your side of the screen.',
  continue: 'Continue',
  save: 'Save',
  setUpLater: 'Set up later',
  discardTitle: 'Discard your changes?',
  discardMessage: 'They haven’t been saved yet.',
  discard: 'Discard',
});
