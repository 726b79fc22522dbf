import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('charts', {
  notEnoughData: 'Not enough data',
  spokenMedianGap: 'Median gap: {gap}',
  threshold: 'Your {gap}',
  openEndedGap: '{gap}+',
  histogramSummary: 'Share of measured time at each gap. {bins}',
  binShare: '{from} to {to}: {percent}.',
  lastBinShare: '{from} or more: {percent}.',
  weeklySummary: 'Median gap for each week. {points}',
  monthlySummary: 'Median gap for each month. {points}',
  week: 'Week of {date}',
  pointGap: '{period}: {gap}.',
  pointWithoutGap: '{period}: no data.',
  noPoints: 'No measured drives in this period',
});
