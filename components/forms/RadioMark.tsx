import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../helpers/theme/useTheme';

const MARK_SIZE = 20;

/** Decorative: the control around it carries the checked state. */
export function RadioMark({isSelected}: {isSelected: boolean}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.mark, isSelected && styles.selected]} />;
}

const useStyles = createStyleHook(({colors}) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  selected: {borderWidth: 6, borderColor: colors.text},
}));
