import type {VehicleLabel} from '../../vision/types';
import type {VehiclePaint} from './vehiclePaints';

/** Every shape is drawn in a view box of this width. */
export const SHAPE_WIDTH = 100;

export interface VehicleShape {
  /** The view box's height. The tires stand 3 units above its bottom edge. */
  height: number;
  /** The drawing's width on a drawn lane, as a fraction of the lane's width. */
  laneWidthRatio: number;
  /** SVG paths, back to front. `panel` is a gradient from `highlight` to `body`. */
  layers: {paint: keyof VehiclePaint | 'panel'; path: string}[];
}

function traceRect(
  left: number,
  top: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${left + radius} ${top}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}

/** Traces a rounded rectangle and its mirror image. */
function traceRectPair(
  ...[left, top, width, height, radius]: Parameters<typeof traceRect>
): string {
  return (
    traceRect(left, top, width, height, radius) +
    traceRect(SHAPE_WIDTH - left - width, top, width, height, radius)
  );
}

function traceShadow(centerY: number): string {
  return `M0 ${centerY}a50 4 0 1 0 100 0a50 4 0 1 0 -100 0Z`;
}

const CAR: VehicleShape = {
  height: 78,
  laneWidthRatio: 0.66,
  layers: [
    {paint: 'shadow', path: traceShadow(74)},
    {paint: 'tire', path: traceRectPair(9, 56, 15, 19, 4)},
    {paint: 'body', path: traceRectPair(4, 20, 10, 5.5, 2.7)},
    {
      paint: 'panel',
      path: 'M31 1.5Q50 -0.5 69 1.5Q75.5 2.3 78 8L86 26Q94.5 30 95 39V60Q95 68 87 68H13Q5 68 5 60V39Q5.5 30 14 26L22 8Q24.5 2.3 31 1.5Z',
    },
    {
      paint: 'glass',
      path: 'M31.5 7Q50 5.5 68.5 7Q72 7.4 73.3 10.6L78 22.5Q79 25.5 75.5 25.5H24.5Q21 25.5 22 22.5L26.7 10.6Q28 7.4 31.5 7Z',
    },
    {
      paint: 'shade',
      path: 'M5 56Q8 59 15 59H85Q92 59 95 56V60Q95 68 87 68H13Q5 68 5 60Z',
    },
    {paint: 'glass', path: traceRect(26, 63, 48, 5, 2.5)},
    {paint: 'shade', path: traceRect(38, 47, 24, 7.5, 2)},
    {paint: 'glass', path: traceRect(8, 32.5, 84, 10, 5)},
    {paint: 'lamp', path: traceRectPair(10, 34.5, 21, 6, 3)},
    {paint: 'lamp', path: traceRect(28, 34.5, 44, 2, 1)},
  ],
};

const TRUCK: VehicleShape = {
  height: 104,
  laneWidthRatio: 0.7,
  layers: [
    {paint: 'shadow', path: traceShadow(100)},
    {paint: 'tire', path: traceRectPair(9, 80, 21, 21, 4)},
    {paint: 'shade', path: traceRectPair(0, 34, 5, 15, 2)},
    {paint: 'panel', path: traceRect(6, 0, 88, 80, 6)},
    {paint: 'shade', path: traceRect(49.3, 5, 1.4, 68, 0.7)},
    {paint: 'shade', path: traceRectPair(39, 10, 2, 58, 1)},
    {paint: 'shade', path: traceRectPair(31, 52, 10, 2.4, 1.2)},
    {paint: 'shade', path: traceRectPair(6, 16, 8, 3, 1)},
    {paint: 'shade', path: traceRectPair(6, 56, 8, 3, 1)},
    {paint: 'glass', path: traceRect(6, 75, 88, 13, 3)},
    {paint: 'shade', path: traceRect(39, 78, 22, 7, 1.5)},
    {paint: 'shade', path: traceRect(20, 90, 60, 3.5, 1.7)},
    {paint: 'lamp', path: traceRectPair(10, 78, 20, 7, 3)},
  ],
};

const MOTORCYCLE: VehicleShape = {
  height: 168,
  laneWidthRatio: 0.32,
  layers: [
    {paint: 'shadow', path: traceShadow(164)},
    {paint: 'shade', path: traceRectPair(2, 36, 17, 10, 5)},
    {paint: 'shade', path: traceRect(4, 66, 92, 7, 3.5)},
    {paint: 'shade', path: traceRectPair(16, 88, 19, 50, 9)},
    {paint: 'tire', path: traceRect(38, 116, 24, 49, 11)},
    {
      paint: 'panel',
      path: 'M36 34H64Q76 35 81 46L89 66Q90 73 83 73L72 60L69 92H31L28 60L17 73Q10 73 11 66L19 46Q24 35 36 34Z',
    },
    {paint: 'highlight', path: traceRect(34, 0, 32, 33, 16)},
    {paint: 'shade', path: traceRect(38, 24, 24, 5, 2.5)},
    {
      paint: 'glass',
      path: 'M33 86H67Q75 86 73 95L66 118Q64 124 58 124H42Q36 124 34 118L27 95Q25 86 33 86Z',
    },
    {paint: 'body', path: traceRect(40, 113, 20, 14, 2.5)},
    {paint: 'lamp', path: traceRect(35, 96, 30, 10, 5)},
  ],
};

export const VEHICLE_SHAPES: Record<VehicleLabel, VehicleShape> = {
  car: CAR,
  truck: TRUCK,
  motorcycle: MOTORCYCLE,
};

export function getVehicleHeight(label: VehicleLabel, width: number): number {
  return (width * VEHICLE_SHAPES[label].height) / SHAPE_WIDTH;
}
