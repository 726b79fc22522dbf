import type {Locale as DateLocale} from 'date-fns';
import {de} from 'date-fns/locale/de';
import {deAT} from 'date-fns/locale/de-AT';
import {enAU} from 'date-fns/locale/en-AU';
import {enCA} from 'date-fns/locale/en-CA';
import {enGB} from 'date-fns/locale/en-GB';
import {enIN} from 'date-fns/locale/en-IN';
import {enNZ} from 'date-fns/locale/en-NZ';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {fr} from 'date-fns/locale/fr';
import {frCA} from 'date-fns/locale/fr-CA';
import {it} from 'date-fns/locale/it';
import {ja} from 'date-fns/locale/ja';
import {ko} from 'date-fns/locale/ko';
import {nl} from 'date-fns/locale/nl';
import {sv} from 'date-fns/locale/sv';
import {tr} from 'date-fns/locale/tr';
import {vi} from 'date-fns/locale/vi';
import {zhCN} from 'date-fns/locale/zh-CN';
import type {Language} from '../../i18n/languages';

export interface Conventions {
  dateLocale: DateLocale;
  /** A date-fns pattern; date-fns has no localised token for a date without its year. */
  dayMonthPattern: string;
  monthYearPattern: string;
  /** Selects number formats and plurals; polyfills.ts loads its data. */
  numberLocaleTag: string;
  /** Selects the text-to-speech voice. */
  speechLanguageTag: string;
}

function createConventions(
  dateLocale: DateLocale,
  numberLocaleTag: string,
  speechLanguageTag: string,
  dayMonthPattern = 'd MMM',
  monthYearPattern = 'MMM y',
): Conventions {
  return {
    dateLocale,
    numberLocaleTag,
    speechLanguageTag,
    dayMonthPattern,
    monthYearPattern,
  };
}

export const LANGUAGE_CONVENTIONS: Record<Language, Conventions> = {
  'en-US': createConventions(enUS, 'en', 'en-US', 'MMM d'),
  'en-GB': createConventions(enGB, 'en-GB', 'en-GB'),
  de: createConventions(de, 'de', 'de-DE', 'd. MMM'),
  es: createConventions(es, 'es', 'es-ES'),
  fr: createConventions(fr, 'fr', 'fr-FR'),
  it: createConventions(it, 'it', 'it-IT'),
  nl: createConventions(nl, 'nl', 'nl-NL'),
  sv: createConventions(sv, 'sv', 'sv-SE'),
  vi: createConventions(vi, 'vi', 'vi-VN', 'd MMM', "'Tháng' M/y"),
  tr: createConventions(tr, 'tr', 'tr-TR'),
  ja: createConventions(ja, 'ja', 'ja-JP', 'M月d日', 'y年M月'),
  ko: createConventions(ko, 'ko', 'ko-KR', 'M월 d일', 'y년 M월'),
  'zh-Hans': createConventions(zhCN, 'zh-Hans', 'zh-CN', 'M月d日', 'y年M月'),
};

const DECIMAL_POINT_SPANISH: Partial<Conventions> = {numberLocaleTag: 'es-MX'};

/** Where a region's dates or decimal separator differ from its language's. */
export const REGIONAL_CONVENTIONS: Record<string, Partial<Conventions>> = {
  'de-AT': {dateLocale: deAT},
  'de-CH': {numberLocaleTag: 'de-CH'},
  'en-AU': {dateLocale: enAU},
  'en-CA': {dateLocale: enCA, dayMonthPattern: 'MMM d'},
  'en-IN': {dateLocale: enIN},
  'en-NZ': {dateLocale: enNZ},
  'es-CU': DECIMAL_POINT_SPANISH,
  'es-DO': DECIMAL_POINT_SPANISH,
  'es-GT': DECIMAL_POINT_SPANISH,
  'es-HN': DECIMAL_POINT_SPANISH,
  'es-MX': DECIMAL_POINT_SPANISH,
  'es-NI': DECIMAL_POINT_SPANISH,
  'es-PA': DECIMAL_POINT_SPANISH,
  'es-PE': DECIMAL_POINT_SPANISH,
  'es-PR': DECIMAL_POINT_SPANISH,
  'es-SV': DECIMAL_POINT_SPANISH,
  'es-US': DECIMAL_POINT_SPANISH,
  'fr-CA': {dateLocale: frCA},
  'it-CH': {numberLocaleTag: 'it-CH'},
};
