import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../helpers/theme/metrics';
import type {ColorName} from '../helpers/theme/theme';
import {createStyleHook} from '../helpers/theme/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
}

export function IconTile({name, color}: IconTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={name} color={color} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  tile: {
    ...outline,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: CONTROL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
}));
