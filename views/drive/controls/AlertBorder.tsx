import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '../../../helpers/theme/useTheme';
import {selectBannerState} from '../session/selectors';
import {useDriveSelector} from '../sessionContext';

const VISIBLE_WIDTH = 8;
/** A display with a notch has rounder corners. */
const INNER_RADII = {notched: 40, plain: 22};
/** The border extends this far off screen, so that it fills a display corner of any radius. */
const OVERHANG = 20;

/** A steady frame around the screen in the Closing fast state. */
export function AlertBorder(): ReactNode {
  const styles = useStyles();
  const isShown = useDriveSelector(
    snapshot => selectBannerState(snapshot) === 'closingFast',
  );
  const {left, right} = useSafeAreaInsets();
  const innerRadius = INNER_RADII[left + right > 0 ? 'notched' : 'plain'];
  const borderRadius = OVERHANG + VISIBLE_WIDTH + innerRadius;
  return (
    isShown && (
      <View testID="alert-border" style={[styles.border, {borderRadius}]} />
    )
  );
}

const useStyles = createStyleHook(({colors}) => ({
  border: {
    position: 'absolute',
    inset: -OVERHANG,
    borderColor: colors.closingFast,
    borderWidth: OVERHANG + VISIBLE_WIDTH,
    pointerEvents: 'none',
  },
}));
