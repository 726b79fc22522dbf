import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../helpers/theme/metrics';
import {createStyleHook} from '../helpers/theme/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useNoticeAnnouncement} from './useNoticeAnnouncement';

const MAX_FONT_SCALE = 1.3;

interface SnackbarProps {
  icon: IconName;
  message: string;
  action?: {label: string; onPress(): void};
}

export function Snackbar({icon, message, action}: SnackbarProps): ReactNode {
  const styles = useStyles();
  useNoticeAnnouncement(message);
  return (
    <View role="alert" style={styles.bar}>
      <Icon name={icon} size={18} />
      <Text
        variant="detail"
        maxFontScale={MAX_FONT_SCALE}
        style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" maxFontScale={MAX_FONT_SCALE} isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  bar: {
    borderWidth: 1,
    borderColor: colors.border,
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS + 2,
    backgroundColor: colors.surfaceRaised,
  },
  message: {flex: 1, paddingVertical: 12},
  action: {
    minHeight: MIN_TOUCH_SIZE + 8,
    maxWidth: '45%',
    justifyContent: 'center',
    marginRight: -16,
    paddingHorizontal: 16,
  },
}));
