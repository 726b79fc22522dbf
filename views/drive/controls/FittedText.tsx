import type {ReactNode} from 'react';
import type {Size} from '../../../helpers/frameProjection';
import {useTheme} from '../../../helpers/theme/useTheme';
import {fitText} from '../layout/textFit';
import {ExactText} from './ExactText';
import type {ExactTextProps} from './ExactText';

interface FittedTextProps extends Omit<ExactTextProps, 'children'> {
  text: string;
  box: Size;
}

/** Text that follows the system's text size as far as it fits in `box`, and wraps or shrinks to fit. */
export function FittedText({
  text,
  box,
  fontSize,
  style,
  ...props
}: FittedTextProps): ReactNode {
  const {fontScale} = useTheme();
  const fit = fitText(text, box, fontSize * Math.max(fontScale, 1));
  return (
    <ExactText
      {...props}
      fontSize={fit.fontSize}
      style={[{maxWidth: fit.maxWidth}, style]}>
      {text}
    </ExactText>
  );
}
