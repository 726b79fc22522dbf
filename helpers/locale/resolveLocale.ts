import type {Day} from 'date-fns';
import {daysInWeek} from 'date-fns/constants';
import {LANGUAGES} from '../../i18n/languages';
import type {Language} from '../../i18n/languages';
import type {Settings} from '../../store/settings';
import {LANGUAGE_CONVENTIONS, REGIONAL_CONVENTIONS} from './conventions';
import type {Conventions} from './conventions';

export interface AppLocale extends Conventions {
  language: Language;
  unitSystem: 'metric' | 'imperial';
  weekStartsOn: Day;
}

function selectEnglish(locale: Intl.Locale): Language {
  return locale.maximize().region === 'US' ? 'en-US' : 'en-GB';
}

function findLanguage(locale: Intl.Locale): Language | undefined {
  if (locale.language === 'en') {
    return selectEnglish(locale);
  }
  if (locale.language === 'zh') {
    return locale.maximize().script === 'Hans' ? 'zh-Hans' : undefined;
  }
  return LANGUAGES.find(language => language === locale.language);
}

/** Returns the first supported language of deviceLocales, else English. */
function resolveDeviceLanguage(deviceLocales: Intl.Locale[]): Language {
  return (
    deviceLocales.map(findLanguage).find(Boolean) ??
    selectEnglish(deviceLocales[0])
  );
}

/** Returns CLDR's first weekday, which CLDR numbers from Monday (1) to Sunday (7). */
function getWeekStart(language: Language, region: string | undefined): Day {
  const {firstDay} = new Intl.Locale(language, {region}).getWeekInfo();
  return (firstDay % daysInWeek) as Day;
}

export function resolveLocale(
  deviceTags: string[],
  settings: Pick<Settings, 'locale' | 'unitSystem'>,
): AppLocale {
  const deviceLocales = deviceTags.map(tag => new Intl.Locale(tag));
  const deviceLanguage = resolveDeviceLanguage(deviceLocales);
  const override = LANGUAGES.find(language => language === settings.locale);
  const language = override ?? deviceLanguage;
  const overrideRegion = override && new Intl.Locale(override).region;

  // A later tag names a fallback language, not where the driver is.
  const region = overrideRegion ?? deviceLocales[0].region;
  const conventions = {
    ...LANGUAGE_CONVENTIONS[language],
    ...REGIONAL_CONVENTIONS[`${new Intl.Locale(language).language}-${region}`],
  };

  const unitLanguage = overrideRegion ? language : deviceLanguage;
  const isUsEnglish = unitLanguage === 'en-US' && (region ?? 'US') === 'US';
  const localeUnitSystem = isUsEnglish ? 'imperial' : 'metric';
  return {
    ...conventions,
    language,
    unitSystem:
      settings.unitSystem === 'auto' ? localeUnitSystem : settings.unitSystem,
    weekStartsOn: getWeekStart(language, region),
  };
}
