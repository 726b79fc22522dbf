import {Children} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {createStyleHook} from '../helpers/theme/useTheme';
import {Card} from './Card';

/** A card with a divider between its children. */
export function RowGroup({children, ...props}: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card} {...props}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {paddingVertical: 0},
  divider: {borderTopWidth: 1, borderTopColor: colors.border},
}));
