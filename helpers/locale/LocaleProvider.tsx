import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {IntlProvider} from 'react-intl';
import {CATALOGS} from '../../i18n/catalogs';
import {useServices} from '../../services/context';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {resolveLocale} from './resolveLocale';
import {LocaleContext} from './useLocale';

export function LocaleProvider({children}: {children: ReactNode}): ReactNode {
  const {device} = useServices();
  const {locale, unitSystem} = useAppSelector(selectSettings);
  const appLocale = useMemo(
    () => resolveLocale(device.getLocaleTags(), {locale, unitSystem}),
    [device, locale, unitSystem],
  );
  return (
    <LocaleContext value={appLocale}>
      <IntlProvider
        locale={appLocale.numberLocaleTag}
        defaultLocale={appLocale.numberLocaleTag}
        messages={CATALOGS[appLocale.language]}>
        {children}
      </IntlProvider>
    </LocaleContext>
  );
}
