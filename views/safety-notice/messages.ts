import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('safetyNotice', {
  title: 'An awareness aid,\nnot collision avoidance',
  drivingTitle: 'You do the driving',
  drivingText: 'Gapline never brakes or steers. Keep your eyes on the road.',
  errorsTitle: 'It can be wrong',
  errorsText: 'It misses some vehicles, more often in darkness, glare or rain.',
  privacyTitle: 'Nothing leaves your phone',
  privacyText: 'No account, no recording, no\u00a0tracking.',
  accept: 'Accept',
});
