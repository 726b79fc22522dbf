import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Icon} from '../Icon';
import {messages} from '../messages';
import {Row} from '../Row';
import {RadioMark} from './RadioMark';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  /** Shows a lock. `onSelect` is still called, so that it can open Premium. */
  isLocked?: boolean;
  onSelect(): void;
}

/** One choice of a list screen; its RowGroup has the role `radiogroup`. */
export function RadioRow({
  title,
  subtitle,
  isSelected,
  isLocked = false,
  onSelect,
}: RadioRowProps): ReactNode {
  const {formatMessage} = useIntl();
  const lockedProps = isLocked && {
    'aria-label': formatMessage(messages.lockedLabel, {label: title}),
    accessory: <Icon name="lock" size={20} color="textMuted" />,
  };
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      title={title}
      subtitle={subtitle}
      accessory={<RadioMark isSelected={isSelected} />}
      onPress={onSelect}
      {...lockedProps}
    />
  );
}
