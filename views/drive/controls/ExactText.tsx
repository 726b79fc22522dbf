import type {ReactNode} from 'react';
import {Text} from '../../../components/Text';
import type {TextProps} from '../../../components/Text';
import {useTheme} from '../../../helpers/theme/useTheme';

export interface ExactTextProps extends TextProps {
  fontSize: number;
}

/** Bold text that ignores the system's text size, for a fontSize that the layout has computed. */
export function ExactText({fontSize, ...props}: ExactTextProps): ReactNode {
  const {fontScale} = useTheme();
  return (
    <Text
      variant="heading"
      fontSize={fontSize / fontScale}
      maxFontScale={fontScale}
      {...props}
    />
  );
}
