import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../helpers/theme/useTheme';
import {useCalibrationLayout} from './useCalibrationLayout';

/** Half the width of a car over the camera's height: the corridor's slope in the image. */
const CORRIDOR_SLOPE = 0.75;

interface GuideLinesProps {
  laneX: number;
  horizonY: number;
  /** Null hides the hood line. */
  hoodY: number | null;
}

export function GuideLines({
  laneX,
  horizonY,
  hoodY,
}: GuideLinesProps): ReactNode {
  const {colors} = useTheme();
  const {width, height} = useCalibrationLayout();
  const bottomY = hoodY ?? height;
  const halfWidth = CORRIDOR_SLOPE * (bottomY - horizonY);
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M${laneX} ${horizonY}L${laneX + halfWidth} ${bottomY}H${laneX - halfWidth}Z`}
        fill={colors.text}
        opacity={0.25}
      />
      <Path
        d={`M${laneX} ${horizonY}V${bottomY}`}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeDasharray={[8, 7]}
      />
      {hoodY !== null && (
        <>
          <Path
            d={`M0 ${hoodY}H${width}V${height}H0Z`}
            fill={colors.background}
            opacity={0.45}
          />
          <Path
            d={`M0 ${hoodY}H${width}`}
            stroke={colors.text}
            strokeWidth={3}
          />
        </>
      )}
    </Svg>
  );
}
