import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import UiButton from 'react-native-ui-lib/button';
import {BUTTON_HEIGHT, CONTROL_RADIUS} from '../helpers/theme/metrics';
import type {ColorName} from '../helpers/theme/theme';
import {createStyleHook, useTheme} from '../helpers/theme/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';

const LABEL_COLORS = {
  primary: 'textInverse',
  secondary: 'text',
  plain: 'text',
  destructive: 'destructive',
} satisfies Record<string, ColorName>;

const LABEL_FONT_SIZES = {small: 16, regular: 17, large: 21};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_FONT_SIZES;
  icon?: IconName;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibleName = label,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <UiButton
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && styles.disabled,
      ]}>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant="button"
        fontSize={LABEL_FONT_SIZES[size]}
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </Text>
    </UiButton>
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  button: {gap: 8, minWidth: 48, paddingHorizontal: 16, paddingVertical: 8},
  small: {minHeight: 48, borderRadius: CONTROL_RADIUS},
  regular: {minHeight: BUTTON_HEIGHT, borderRadius: 18},
  large: {minHeight: 72, borderRadius: 24},
  primary: {backgroundColor: colors.text},
  secondary: {...outline, backgroundColor: colors.surfaceRaised},
  plain: {backgroundColor: 'transparent'},
  destructive: {backgroundColor: 'transparent'},
  disabled: {opacity: 0.4},
  label: {flexShrink: 1},
}));
