import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {useFormatters} from '../../helpers/locale/useFormatters';
import {MIN_LEARNING_SPEED_MPS} from '../../monitor/heightLearner';
import {messages} from './messages';
import type {ChipName} from './session/selectors';

/** Returns a function that gives a chip's text. */
export function useChipText(): (chip: ChipName) => string {
  const intl = useIntl();
  const {formatSpeed} = useFormatters();
  return useCallback(
    chip =>
      intl.formatMessage(messages[chip], {
        speed: formatSpeed(MIN_LEARNING_SPEED_MPS).text,
      }),
    [intl, formatSpeed],
  );
}
