import {memo, useMemo} from 'react';
import type {ComponentType, ReactNode} from 'react';
import type {PathShape} from '../../../components/road/laneGeometry';
import {LanePath} from '../../../components/road/LanePath';
import {useSession} from '../sessionContext';
import {useAnimatedSelection, useSelection} from '../useSelection';
import {DistanceLabel, useLabelMetrics} from './DistanceLabel';
import type {LabelArea} from './labelPlacement';
import {createOverlaySource} from './overlay';
import type {Overlay, OverlaySource} from './overlay';
import type {Projection} from './projections';
import type {TrackProps} from './trackHooks';

const EMPTY_PATH: PathShape = {
  farLeft: 0,
  farRight: 0,
  farY: 0,
  nearLeft: 0,
  nearRight: 0,
  nearY: 0,
};

interface TrafficProps {
  projection: Projection;
  labelArea: LabelArea | null;
  /** Draws or marks one vehicle. */
  Marker: ComponentType<TrackProps>;
}

const selectPath = ({path}: Overlay) => path;

const LeadPath = memo(function LeadPathView({
  source,
}: {
  source: OverlaySource;
}): ReactNode {
  const color = useSelection(source, overlay => overlay.color);
  const shape = useAnimatedSelection(source, selectPath, EMPTY_PATH);
  return <LanePath shape={shape} color={color} />;
});

/** The path to the lead, a marker for each tracked vehicle, and their distances. */
export function Traffic({
  projection,
  labelArea,
  Marker,
}: TrafficProps): ReactNode {
  const session = useSession();
  const labelSizes = useLabelMetrics();
  const source = useMemo(
    () => createOverlaySource(session, {projection, labelArea, labelSizes}),
    [session, projection, labelArea, labelSizes],
  );
  const hasPath = useSelection(source, ({path}) => path !== null);
  const vehicleIds = useSelection(source, ({vehicles}) => [...vehicles.keys()]);
  const labelIds = useSelection(source, ({labels}) => [...labels.keys()]);
  return (
    <>
      {hasPath && <LeadPath source={source} />}
      {vehicleIds.map(trackId => (
        <Marker key={trackId} source={source} trackId={trackId} />
      ))}
      {labelIds.map(trackId => (
        <DistanceLabel key={trackId} source={source} trackId={trackId} />
      ))}
    </>
  );
}
