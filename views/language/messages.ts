import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('language', {
  title: 'Language',
  automatic: 'Automatic',
  automaticDetail: 'Follows your phone: {language}',
});
