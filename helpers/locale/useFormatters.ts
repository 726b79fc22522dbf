import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../../services/context';
import {createDateFormatters} from './dateFormatters';
import type {DateFormatters} from './dateFormatters';
import {createQuantityFormatters} from './quantityFormatters';
import type {QuantityFormatters} from './quantityFormatters';
import {useLocale} from './useLocale';

export type Formatters = DateFormatters & QuantityFormatters;

export function useFormatters(): Formatters {
  const intl = useIntl();
  const locale = useLocale();
  const {clock} = useServices();
  return useMemo(
    () => ({
      ...createDateFormatters(intl, locale, clock),
      ...createQuantityFormatters(intl, locale.unitSystem),
    }),
    [intl, locale, clock],
  );
}
