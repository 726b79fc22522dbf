import type {Message} from '../../helpers/locale/defineScopedMessages';
import type {ProductPeriod} from '../../services/billing';
import {messages} from './messages';

type PeriodMessages = Record<'name' | 'unit' | 'buy' | 'terms', Message>;

export function getPeriodMessages(period: ProductPeriod): PeriodMessages {
  return {
    name: messages[period],
    unit: messages[`${period}Unit`],
    buy: messages[`${period}Buy`],
    terms: messages[`${period}Terms`],
  };
}
