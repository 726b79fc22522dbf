import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('storageError', {
  title: 'Couldn’t open your\u00a0data',
  unreadable:
    'Gapline couldn’t read your vehicles, drives and settings. Nothing has been changed or deleted.',
  corrupt:
    'Some of your saved data is damaged. Nothing has been changed or deleted.',
  retryFailed: 'That didn’t work. Restart your phone, then open Gapline again.',
  skip: 'Continue without it',
  skipTitle: 'Continue without the damaged data?',
  skipMessage:
    'Some drives, vehicles or settings will be missing. The rest is kept.',
  skipConfirm: 'Continue',
});
