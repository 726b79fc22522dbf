import './polyfills';
import {resolveLocale} from './resolveLocale';

function resolve(deviceTags, settings = {}) {
  return resolveLocale(deviceTags, {
    locale: null,
    unitSystem: 'auto',
    ...settings,
  });
}

describe('language', () => {
  it.each([
    ['en-US', 'en-US'],
    ['en', 'en-US'],
    ['en-AU', 'en-GB'],
    ['de-AT', 'de'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hans-US', 'zh-Hans'],
    ['sv-SE-u-mu-celsius', 'sv'],
  ])('maps the device tag %s to %s', (deviceTag, expectedLanguage) => {
    expect(resolve([deviceTag]).language).toBe(expectedLanguage);
  });

  it.each(['pl-PL', 'zh-Hant-TW'])(
    'falls back to English for %s',
    deviceTag => {
      expect(resolve([deviceTag]).language).toBe('en-GB');
    },
  );

  it('takes the first supported language of the preference list', () => {
    expect(resolve(['ca-ES', 'es-ES', 'en-US']).language).toBe('es');
  });

  it('prefers the override to the device language', () => {
    expect(resolve(['de-DE'], {locale: 'ja'}).language).toBe('ja');
  });

  it('ignores an override that names no catalog', () => {
    expect(resolve(['de-DE'], {locale: 'xx'}).language).toBe('de');
  });
});

describe('units', () => {
  it('are imperial for English in the US', () => {
    expect(resolve(['en-US']).unitSystem).toBe('imperial');
  });

  it.each(['en-GB', 'de-DE', 'pl-PL'])('are metric for %s', deviceTag => {
    expect(resolve([deviceTag]).unitSystem).toBe('metric');
  });

  it('follow the device when the override names no region', () => {
    expect(resolve(['en-US'], {locale: 'de'}).unitSystem).toBe('imperial');
  });

  it('follow the override when it names a region', () => {
    expect(resolve(['en-US'], {locale: 'en-GB'}).unitSystem).toBe('metric');
  });

  it('follow the Units setting above all', () => {
    const settings = {locale: 'en-US', unitSystem: 'metric'};
    expect(resolve(['en-US'], settings).unitSystem).toBe('metric');
  });
});

it.each([
  ['en-US', 0],
  ['en-GB', 1],
  ['es-ES', 1],
  ['es-MX', 0],
  ['ja-JP', 0],
  ['es-CO', 0],
  ['en-ZA', 0],
  ['pt-BR', 0],
  ['de', 1],
])('starts the week in %s on day %d', (deviceTag, expectedDay) => {
  expect(resolve([deviceTag]).weekStartsOn).toBe(expectedDay);
});
