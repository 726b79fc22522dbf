import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('about', {
  title: 'About',
  tagline: 'The time gap to the vehicle ahead, measured on your phone.',
  version: 'Version {version}',
});
