import type {ViewStyle} from 'react-native';
import type {Theme} from '../../../helpers/theme/theme';

/** The surface of a control that lies over the road. */
export function createPanelStyle({colors, outline}: Theme): ViewStyle {
  return {
    backgroundColor: colors.overlay,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: 18,
    ...outline,
  };
}
