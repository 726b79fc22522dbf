import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('history', {
  title: 'History',
  empty: 'No drives yet — tap Start on Home.',
  medianGap: 'Median gap',
  trendPeriod: 'Trend period',
  weekly: 'Weekly',
  monthly: 'Monthly',
  earlier: 'Show earlier',
  later: 'Show later',
  range: '{from} – {to}',
  thisWeek: 'This week',
  driveDetails: '{duration} · {coverage} reliable',
  locked: 'Kept on your phone · Unlock with Premium',
  deleteLocked: 'Delete drive: {date}',
});
