import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('vehicleForm', {
  addTitle: 'Set up your vehicle',
  addSubtitle: 'It takes about a minute. Park, and put the phone in its mount.',
  editTitle: 'Edit vehicle',
  editSubtitle: 'Calibration and drives are kept.',
  name: 'Vehicle name',
  namePlaceholder: 'e.g. Family car',
  nameRequired: 'Enter a name for this vehicle.',
  nameTooLong: 'Use {maxLength, number} characters or fewer.',
  driveSide: 'Steering wheel',
  driveSideHint: 'The gap shows on the driver’s side.',
  continue: 'Continue',
  save: 'Save',
  setUpLater: 'Set up later',
  discardTitle: 'Discard your changes?',
  discardMessage: 'They haven’t been saved yet.',
  discard: 'Discard',
});
