import type {PathShape, Rect} from '../../../components/road/laneGeometry';
import type {Size} from '../../../helpers/frameProjection';
import type {StateColorName} from '../../../helpers/theme/colors';
import type {TrackedVehicle} from '../../../monitor/types';
import {selectAreDistancesShown, selectStateColor} from '../session/selectors';
import type {DriveSnapshot, SnapshotSource} from '../session/snapshot';
import {placeLabels} from './labelPlacement';
import type {LabelArea, PlacedLabel} from './labelPlacement';
import type {Projection} from './projections';

export interface ProjectedVehicle extends TrackedVehicle {
  rect: Rect;
}

/** One sample in screen coordinates. Both maps are keyed by track id. */
export interface Overlay {
  /** The farthest first, which is the drawing order. */
  vehicles: Map<number, ProjectedVehicle>;
  labels: Map<number, PlacedLabel>;
  path: PathShape | null;
  color: StateColorName;
}

export type OverlaySource = SnapshotSource<Overlay>;

export interface OverlayOptions {
  projection: Projection;
  /** Null shows no labels. */
  labelArea: LabelArea | null;
  labelSizes: {lead: Size; other: Size};
}

function projectVehicles(
  {output}: DriveSnapshot,
  projection: Projection,
): ProjectedVehicle[] {
  if (!output?.camera) {
    return [];
  }
  const {camera} = output;
  return output.vehicles.flatMap(vehicle => {
    const rect = projection.projectVehicle(vehicle, camera);
    return rect === null ? [] : [{...vehicle, rect}];
  });
}

/** The lead's label is placed first, then the nearest vehicle's. */
function compareLabelPriority(a: TrackedVehicle, b: TrackedVehicle): number {
  return Number(b.isLead) - Number(a.isLead) || a.distanceM - b.distanceM;
}

function computeOverlay(
  snapshot: DriveSnapshot,
  {projection, labelArea, labelSizes}: OverlayOptions,
  previous: Overlay | undefined,
): Overlay {
  const vehicles = projectVehicles(snapshot, projection);
  const camera = snapshot.output?.camera;
  const lead = vehicles.find(vehicle => vehicle.isLead);
  const labelRequests = vehicles
    .sort(compareLabelPriority)
    .map(({trackId, rect, isLead}) => ({
      trackId,
      vehicleRect: rect,
      size: isLead ? labelSizes.lead : labelSizes.other,
      previousSlotIndex: previous?.labels.get(trackId)?.slotIndex,
    }));
  vehicles.sort((a, b) => b.distanceM - a.distanceM);
  return {
    vehicles: new Map(vehicles.map(vehicle => [vehicle.trackId, vehicle])),
    labels:
      labelArea && selectAreDistancesShown(snapshot)
        ? placeLabels(labelRequests, labelArea)
        : new Map(),
    path: lead && camera ? projection.projectPath(lead, camera) : null,
    color: selectStateColor(snapshot),
  };
}

/** Computes the overlay once per snapshot, however many parts read it. */
export function createOverlaySource(
  source: SnapshotSource<DriveSnapshot>,
  options: OverlayOptions,
): OverlaySource {
  let cache: {snapshot: DriveSnapshot; overlay: Overlay} | undefined;
  return {
    subscribe: source.subscribe,
    getSnapshot() {
      const snapshot = source.getSnapshot();
      if (cache?.snapshot !== snapshot) {
        const overlay = computeOverlay(snapshot, options, cache?.overlay);
        cache = {snapshot, overlay};
      }
      return cache.overlay;
    },
  };
}
