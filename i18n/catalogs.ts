import {de} from './de';
import {enGB} from './en-GB';
import {enUS} from './en-US';
import type {Catalog} from './en-US';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {ja} from './ja';
import {ko} from './ko';
import type {Language} from './languages';
import {nl} from './nl';
import {sv} from './sv';
import {tr} from './tr';
import {vi} from './vi';
import {zhHans} from './zh-Hans';

export const CATALOGS: Record<Language, Catalog> = {
  'en-US': enUS,
  'en-GB': enGB,
  de,
  es,
  fr,
  it,
  nl,
  sv,
  vi,
  tr,
  ja,
  ko,
  'zh-Hans': zhHans,
};
