import './polyfills';
import {createIntl} from 'react-intl';
import {CATALOGS} from '../../i18n/catalogs';
import {createDateFormatters} from './dateFormatters';
import {createQuantityFormatters} from './quantityFormatters';
import {resolveLocale} from './resolveLocale';

const WEDNESDAY_NOON = new Date(2027, 0, 13, 12, 0);

function createFormatters(deviceTag = 'en-GB') {
  const locale = resolveLocale([deviceTag], {locale: null, unitSystem: 'auto'});
  const intl = createIntl({
    locale: locale.numberLocaleTag,
    defaultLocale: locale.numberLocaleTag,
    messages: CATALOGS[locale.language],
  });
  const clock = {getEpochMs: () => WEDNESDAY_NOON.getTime()};
  return {
    ...createQuantityFormatters(intl, locale.unitSystem),
    ...createDateFormatters(intl, locale, clock),
  };
}

describe('quantities', () => {
  it.each([
    ['en-GB', '1.5'],
    ['de-DE', '1,5'],
    ['de-CH', '1.5'],
    ['es-ES', '1,5'],
    ['es-MX', '1.5'],
    ['es-PE', '1.5'],
    ['es-AR', '1,5'],
    ['vi-VN', '1,5'],
  ])('uses the decimal separator of %s', (deviceTag, expectedValue) => {
    expect(createFormatters(deviceTag).formatGap(1.5).value).toBe(
      expectedValue,
    );
  });

  it.each([
    ['formatDistance', 'en-GB', 30, '30\u00a0m'],
    ['formatDistance', 'en-US', 30, '98\u00a0ft'],
    ['formatSpeed', 'en-GB', 20, '72\u00a0km/h'],
    ['formatSpeed', 'en-US', 20, '45\u00a0mph'],
    ['formatTripDistance', 'en-GB', 41_600, '41.6\u00a0km'],
    ['formatTripDistance', 'en-US', 41_600, '25.8\u00a0mi'],
  ])('%s in %s converts %d to %s', (name, deviceTag, siValue, expectedText) => {
    expect(createFormatters(deviceTag)[name](siValue).text).toBe(expectedText);
  });

  it('spells out the unit for screen readers', () => {
    expect(createFormatters('de-DE').formatGap(2.4).spokenText).toBe(
      '2,4 Sekunden',
    );
  });

  it.each([
    [42, ['42\u00a0s']],
    [59.6, ['1\u00a0min']],
    [3590, ['1\u00a0h']],
    [4320, ['1\u00a0h', '12\u00a0min']],
  ])('formats a duration of %d s as %j', (durationS, expectedTexts) => {
    const parts = createFormatters().formatDuration(durationS);
    expect(parts.map(part => part.text)).toEqual(expectedTexts);
  });

  it('carries rounded seconds into the minutes of mm:ss', () => {
    expect(createFormatters().formatMinutesAndSeconds(119.7)).toBe('02:00');
  });
});

describe('dates', () => {
  it.each([
    [new Date(2027, 0, 13, 8, 12), 'Today, 08:12'],
    [new Date(2027, 0, 12, 23, 59), 'Yesterday, 23:59'],
    [new Date(2027, 0, 8, 17, 40), 'Friday, 17:40'],
    [new Date(2027, 0, 6, 9, 5), '6\u00a0Jan, 09:05'],
    [new Date(2026, 10, 30, 9, 5), '30 Nov 2026, 09:05'],
  ])('formats %s as "%s"', (date, expectedText) => {
    expect(createFormatters().formatDateTime(date)).toBe(expectedText);
  });

  it.each([
    ['en-US', 'Jan\u00a06'],
    ['de-DE', '6.\u00a0Jan.'],
    ['ja-JP', '1月6日'],
  ])('orders day and month for %s', (deviceTag, expectedText) => {
    const date = new Date(2027, 0, 6);
    expect(createFormatters(deviceTag).formatDayMonth(date)).toBe(expectedText);
  });
});
