import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('vehicles', {
  title: 'Vehicles',
  calibratedOn: 'Calibrated {date}',
  readOnly: 'Read-only without Premium',
  edit: 'Edit',
  recalibrate: 'Recalibrate',
  delete: 'Delete',
  actionLabel: '{action}: {name}',
  add: 'Add vehicle',
  switchHint: 'Your next drive uses the selected vehicle.',
  emptyTitle: 'No vehicles yet',
  emptyText: 'Add your vehicle to start measuring. Setup takes about a minute.',
  deleteTitle: 'Delete “{name}”?',
  deleteMessage:
    '{driveCount, plural, =0 {It has no drives.} one {Its # drive will be deleted too.} other {Its # drives will be deleted too.}} This can’t be undone.',
  deleteConfirm: 'Delete vehicle',
});
