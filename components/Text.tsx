import type {ReactNode} from 'react';
import type {TextProps as NativeTextProps} from 'react-native';
import UiText from 'react-native-ui-lib/text';
import type {ColorName} from '../helpers/theme/theme';
import {FONT_FAMILIES, TEXT_VARIANTS} from '../helpers/theme/typography';
import type {FontWeight, TextVariant} from '../helpers/theme/typography';
import {useTheme} from '../helpers/theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a changing number stays still. */
  isTabular?: boolean;
  /** These three override the variant's values. */
  fontSize?: number;
  weight?: FontWeight;
  maxFontScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  fontSize,
  weight,
  maxFontScale,
  style,
  ...props
}: TextProps): ReactNode {
  const {colors, fontScale} = useTheme();
  const metrics = TEXT_VARIANTS[variant];
  // The scale is applied here, not by the system, so that text and the layouts
  // that read theme.fontScale use the same value.
  const scaledFontSize =
    (fontSize ?? metrics.fontSize) *
    Math.min(fontScale, maxFontScale ?? metrics.maxFontScale);
  return (
    <UiText
      allowFontScaling={false}
      center={isCentered}
      // Like the system's labels, avoids a last line of one word and keeps Korean words whole.
      lineBreakStrategyIOS="standard"
      style={[
        {
          color: colors[color],
          fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
          fontSize: scaledFontSize,
          fontVariant: isTabular ? ['tabular-nums'] : undefined,
          letterSpacing: scaledFontSize * metrics.trackingRatio,
          lineHeight: Math.round(scaledFontSize * metrics.lineHeightRatio),
        },
        style,
      ]}
      {...props}
    />
  );
}
