import {createContext, useContext} from 'react';
import type {AppLocale} from './resolveLocale';

export const LocaleContext = createContext<AppLocale | null>(null);

export function useLocale(): AppLocale {
  const locale = useContext(LocaleContext);
  if (locale === null) {
    throw new Error('useLocale was called outside LocaleProvider');
  }
  return locale;
}
