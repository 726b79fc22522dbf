import type {ReactNode} from 'react';
import {Line, type LineProps} from 'react-native-svg';
import {useTheme} from '../../helpers/theme/useTheme';

/** The dashed line that marks the driver's threshold, inside an Svg. */
export function ThresholdLine(
  props: Pick<LineProps, 'x1' | 'y1' | 'x2' | 'y2'>,
): ReactNode {
  const {colors} = useTheme();
  return <Line {...props} stroke={colors.textMuted} strokeDasharray="3 3" />;
}
