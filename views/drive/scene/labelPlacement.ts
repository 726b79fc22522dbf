import type {Rect} from '../../../components/road/laneGeometry';
import type {Size} from '../../../helpers/frameProjection';
import {clamp} from '../../../monitor/math';

const VEHICLE_SPACING = 4;
/** A label leaves its slot for a preferred one only with this much room, so it does not flicker. */
const HYSTERESIS_MARGIN = 8;

export interface LabelRequest {
  trackId: number;
  vehicleRect: Rect;
  size: Size;
  /** The slot that the label had in the previous sample. */
  previousSlotIndex: number | undefined;
}

export interface PlacedLabel {
  rect: Rect;
  slotIndex: number;
}

export interface LabelArea {
  bounds: Rect;
  obstacles: Rect[];
}

export function doRectsOverlap(a: Rect, b: Rect, margin = 0): boolean {
  return (
    a.left < b.left + b.width + margin &&
    b.left < a.left + a.width + margin &&
    a.top < b.top + b.height + margin &&
    b.top < a.top + a.height + margin
  );
}

/** Returns the positions around a vehicle, in order of preference, moved into bounds. */
function listSlots({vehicleRect, size}: LabelRequest, bounds: Rect): Rect[] {
  const centered = vehicleRect.left + (vehicleRect.width - size.width) / 2;
  const above = vehicleRect.top - VEHICLE_SPACING - size.height;
  const middle = vehicleRect.top + (vehicleRect.height - size.height) / 2;
  const positions = [
    [centered, above],
    [centered - size.width / 3, above],
    [centered + size.width / 3, above],
    [centered, vehicleRect.top + vehicleRect.height + VEHICLE_SPACING],
    [vehicleRect.left - VEHICLE_SPACING - size.width, middle],
    [vehicleRect.left + vehicleRect.width + VEHICLE_SPACING, middle],
  ];
  return positions.map(([left, top]) => ({
    width: size.width,
    height: size.height,
    left: clamp(left, bounds.left, bounds.left + bounds.width - size.width),
    top: clamp(top, bounds.top, bounds.top + bounds.height - size.height),
  }));
}

/**
 * Gives each request, in order, its first free slot; one without a free slot gets no label.
 * No label covers the first request's vehicle, other than its own.
 */
export function placeLabels(
  requests: LabelRequest[],
  {bounds, obstacles}: LabelArea,
): Map<number, PlacedLabel> {
  const labels = new Map<number, PlacedLabel>();
  const occupied = [...obstacles];
  for (const request of requests) {
    const slots = listSlots(request, bounds);
    const slotIndex = slots.findIndex((slot, index) => {
      const margin =
        index < (request.previousSlotIndex ?? 0) ? HYSTERESIS_MARGIN : 0;
      return !occupied.some(rect => doRectsOverlap(slot, rect, margin));
    });
    if (slotIndex !== -1) {
      labels.set(request.trackId, {rect: slots[slotIndex], slotIndex});
      occupied.push(slots[slotIndex]);
    }
    if (request === requests[0]) {
      occupied.push(request.vehicleRect);
    }
  }
  return labels;
}
