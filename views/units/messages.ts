import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('units', {
  title: 'Units',
  auto: 'Automatic',
  metric: 'km/h and m',
  imperial: 'mph and ft',
  automaticDetail: 'Follows your region: {units}',
  footnote: 'The gap is always shown in seconds.',
});
