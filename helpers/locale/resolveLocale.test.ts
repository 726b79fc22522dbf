import './polyfills';
import {resolveLocale} from './resolveLocale';

function resolveTags(deviceTags, settings = {}) {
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
    expect(resolveTags([deviceTag]).language).toBe(expectedLanguage);
  });

  it.each(['pl-PL', 'zh-Hant-TW'])(
    'falls back to English for %s',
    deviceTag => {
      expect(resolveTags([deviceTag]).language).toBe('en-GB');
    },
  );

  it('takes the first supported language of the preference list', () => {
    expect(resolveTags(['ca-ES', 'es-ES', 'en-US']).language).toBe('es');
  });

  it('prefers the override to the device language', () => {
    expect(resolveTags(['de-DE'], {locale: 'ja'}).language).toBe('ja');
  });

  it('ignores an override that names no catalog', () => {
    expect(resolveTags(['de-DE'], {locale: 'xx'}).language).toBe('de');
  });
});

describe('units', () => {
  it('are imperial for English in the US', () => {
    expect(resolveTags(['en-US']).unitSystem).toBe('imperial');
  });

  it.each(['en-GB', 'de-DE', 'pl-PL'])('are metric for %s', deviceTag => {
    expect(resolveTags([deviceTag]).unitSystem).toBe('metric');
  });

  it('are metric when US English is only the fallback language', () => {
    expect(resolveTags(['pl-PL', 'en-US']).unitSystem).toBe('metric');
  });

  it('follow the device when the override names no region', () => {
    expect(resolveTags(['en-US'], {locale: 'de'}).unitSystem).toBe('imperial');
  });

  it('follow the override when it names a region', () => {
    expect(resolveTags(['en-US'], {locale: 'en-GB'}).unitSystem).toBe('metric');
  });

  it('follow the Units setting above all', () => {
    const settings = {locale: 'en-US', unitSystem: 'metric'};
    expect(resolveTags(['en-US'], settings).unitSystem).toBe('metric');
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
  expect(resolveTags([deviceTag]).weekStartsOn).toBe(expectedDay);
});

it('starts the week by the first tag when its language has no catalog', () => {
  expect(resolveTags(['pl-PL', 'en-US']).weekStartsOn).toBe(1);
});
