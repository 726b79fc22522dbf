import {defineScopedMessages} from '../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('common', {
  appName: 'Gapline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  retry: 'Try again',
  openSettings: 'Open Settings',
  lockedLabel: '{label}, needs Premium',
  leftHandDrive: 'Left-hand drive',
  rightHandDrive: 'Right-hand drive',
  driveDeleted: 'Drive deleted',
  undo: 'Undo',
  saveFailed:
    'Your latest changes aren’t saved yet. Gapline keeps trying. Check that your phone has free space.',
});
