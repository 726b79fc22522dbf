import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {CARD_PADDING, CARD_RADIUS} from '../helpers/theme/metrics';
import {createStyleHook} from '../helpers/theme/useTheme';

export function Card({style, ...props}: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook(({colors, outline}) => ({
  card: {
    ...outline,
    padding: CARD_PADDING,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
}));
