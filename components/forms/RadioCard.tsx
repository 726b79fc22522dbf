import type {ReactNode} from 'react';
import {CARD_PADDING, CARD_RADIUS} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {Touchable} from '../Touchable';
import type {TouchableProps} from '../Touchable';

const BORDER_WIDTH = 2;

interface RadioCardProps extends TouchableProps {
  /** The accessible name. */
  label: string;
  isSelected: boolean;
}

/** A choice drawn as a card, outlined while it is selected. */
export function RadioCard({
  label,
  isSelected,
  style,
  ...props
}: RadioCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  card: {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    ...outline,
    padding: CARD_PADDING - BORDER_WIDTH,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.text},
}));
