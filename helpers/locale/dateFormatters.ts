import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import type {IntlShape} from 'react-intl';
import type {Clock} from '../../services/clock';
import {messages} from './messages';
import type {AppLocale} from './resolveLocale';

const DAYS_PER_WEEK = 7;

/** A Date, an ISO 8601 string or milliseconds since the epoch. */
type DateValue = Date | string | number;

export interface DateFormatters {
  /** "30 Nov" */
  formatDayMonth(date: DateValue): string;
  /** "Nov" */
  formatMonth(date: DateValue): string;
  /** "Nov 2026" */
  formatMonthYear(date: DateValue): string;
  /** "30 Nov" in the current year, else "30 Nov 2026". */
  formatDate(date: DateValue): string;
  /** "Today, 08:12", "Friday, 17:40" within a week, else "30 Nov, 09:05". */
  formatDateTime(date: DateValue): string;
}

export function createDateFormatters(
  intl: IntlShape,
  locale: AppLocale,
  clock: Clock,
): DateFormatters {
  function formatPattern(date: DateValue, pattern: string): string {
    return format(date, pattern, {locale: locale.dateLocale});
  }

  /** No-break spaces keep the day on its month's line. */
  function formatDayMonth(date: DateValue): string {
    return formatPattern(date, locale.dayMonthPattern).replace(/ /g, '\u00a0');
  }

  function formatDate(date: DateValue): string {
    const isCurrentYear = isSameYear(date, clock.getEpochMs());
    return isCurrentYear ? formatDayMonth(date) : formatPattern(date, 'PP');
  }

  function formatDay(date: DateValue): string {
    const ageDays = differenceInCalendarDays(clock.getEpochMs(), date);
    if (ageDays === 0) {
      return intl.formatMessage(messages.today);
    }
    if (ageDays === 1) {
      return intl.formatMessage(messages.yesterday);
    }
    if (ageDays > 1 && ageDays < DAYS_PER_WEEK) {
      const weekday = formatPattern(date, 'EEEE');
      return weekday[0].toUpperCase() + weekday.slice(1);
    }
    return formatDate(date);
  }

  return {
    formatDayMonth,
    formatMonth: date => formatPattern(date, 'LLL'),
    formatMonthYear: date => formatPattern(date, locale.monthYearPattern),
    formatDate,
    formatDateTime: date =>
      intl.formatMessage(messages.dayAndTime, {
        day: formatDay(date),
        time: formatPattern(date, 'p'),
      }),
  };
}
