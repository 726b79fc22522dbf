import {memo} from 'react';
import {Ellipse, Path, Rect} from 'react-native-svg';
import type {VehicleLabel} from '../../../vision/types';

export const GLASS_COLOR = '#16202C';
export const TIRE_COLOR = '#0C0F13';

const TRIM_COLOR = '#1B2028';
const LAMP_COLOR = '#E8323C';
const PLATE_COLOR = '#D9DEE4';

const CAR_BODY =
  'M26 1Q50-1 74 1Q81 2 84 10L92 36Q100 41 100 53V80Q100 88 92 88H8Q0 88 0 80V53Q0 41 8 36L16 10Q19 2 26 1Z';

interface VehicleRearProps {
  label: VehicleLabel;
  paint: string;
  hasLightsOn: boolean;
}

function CarRear({paint}: {paint: string}) {
  return (
    <>
      <Path
        d="M3 80H20V97Q20 100 17 100H6Q3 100 3 97ZM80 80H97V97Q97 100 94 100H83Q80 100 80 97Z"
        fill={TIRE_COLOR}
      />
      <Path d={CAR_BODY} fill={paint} />
      <Path d={CAR_BODY} fill="url(#sceneBodyShade)" />
      <Path
        d="M25 8H75Q78 8 79 12L84 32Q50 36 16 32L21 12Q22 8 25 8Z"
        fill={GLASS_COLOR}
      />
      <Path d="M34 8H52L38 33.8 22 32.6Z" fill="#FFFFFF" opacity={0.09} />
      <Path
        d="M2 45L26 46.5 29 53H1ZM98 45L74 46.5 71 53H99Z"
        fill={LAMP_COLOR}
      />
      <Path d="M27 47H73V49H27Z" fill={TRIM_COLOR} opacity={0.55} />
      <Path
        d="M0 76Q50 72 100 76V80Q100 88 92 88H8Q0 88 0 80Z"
        fill={TRIM_COLOR}
      />
      <Rect x={35} y={57} width={30} height={11} rx={2} fill={TRIM_COLOR} />
      <Rect x={37} y={59} width={26} height={7} rx={1} fill={PLATE_COLOR} />
    </>
  );
}

function TruckRear({paint}: {paint: string}) {
  return (
    <>
      <Path d="M3 82H26V100H3ZM74 82H97V100H74Z" fill={TIRE_COLOR} />
      <Rect width={100} height={78} rx={2} fill={paint} />
      <Rect width={100} height={78} rx={2} fill="url(#sceneBodyShade)" />
      <Path
        d="M5 4H95V74H5ZM50 4V74M40 8V70M60 8V70"
        fill="none"
        stroke={TRIM_COLOR}
        strokeOpacity={0.35}
        strokeWidth={1.5}
      />
      <Rect x={1} y={78} width={98} height={12} fill={TRIM_COLOR} />
      <Path d="M4 80H22V85H4ZM78 80H96V85H78Z" fill={LAMP_COLOR} />
      <Rect x={40} y={81} width={20} height={4} fill={PLATE_COLOR} />
    </>
  );
}

/** A vehicle's rear in a 100 by 100 box. Anything that is not a truck is drawn as a car. */
export const VehicleRear = memo(
  ({label, paint, hasLightsOn}: VehicleRearProps) => (
    <>
      {label === 'truck' ? (
        <TruckRear paint={paint} />
      ) : (
        <CarRear paint={paint} />
      )}
      {hasLightsOn &&
        [13, 87].map(centerX => (
          <Ellipse
            key={centerX}
            cx={centerX}
            cy={label === 'truck' ? 82 : 49}
            rx={36}
            ry={28}
            fill="url(#sceneLampGlow)"
          />
        ))}
    </>
  ),
);
