import {useCallback} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import type {Rect} from '../../../components/road/laneGeometry';
import type {StateColorName} from '../../../helpers/theme/colors';
import {useAnimatedSelection, useSelection} from '../useSelection';
import type {Overlay, OverlaySource} from './overlay';

const EMPTY_RECT: Rect = {left: 0, top: 0, width: 0, height: 0};

export interface TrackProps {
  source: OverlaySource;
  trackId: number;
}

/** Follows the rectangle of a track's vehicle or label on the UI thread. */
export function useTrackRect(
  {source, trackId}: TrackProps,
  part: 'vehicles' | 'labels',
): SharedValue<Rect> {
  const selectRect = useCallback(
    (overlay: Overlay) => overlay[part].get(trackId)?.rect ?? null,
    [part, trackId],
  );
  return useAnimatedSelection(source, selectRect, EMPTY_RECT);
}

/** Returns the state's colour while the track is the lead, else null. */
export function useLeadColor({
  source,
  trackId,
}: TrackProps): StateColorName | null {
  return useSelection(source, ({vehicles, color}) =>
    vehicles.get(trackId)?.isLead ? color : null,
  );
}
