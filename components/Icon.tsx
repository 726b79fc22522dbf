import {IconOutline} from '@ant-design/icons-react-native';
import type {OutlineGlyphMapType} from '@ant-design/icons-react-native';
import type {ReactNode} from 'react';
import type {ColorName} from '../helpers/theme/theme';
import {useTheme} from '../helpers/theme/useTheme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative line icon; the control around it carries the accessible name. */
export function Icon({name, size = 22, color = 'text'}: IconProps): ReactNode {
  const {colors} = useTheme();
  return (
    <IconOutline
      aria-hidden
      allowFontScaling={false}
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
