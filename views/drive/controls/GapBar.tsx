import {useCallback} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {ZoneMarker} from '../../../components/ZoneMarker';
import {createStyleHook, useTheme} from '../../../helpers/theme/useTheme';
import {SHORT_GAP_RATIO} from '../../../monitor/gapZone';
import {clamp} from '../../../monitor/math';
import type {GapZone} from '../../../monitor/types';
import {useAppSelector} from '../../../store/hooks';
import {selectSettings} from '../../../store/settings';
import {selectGapS} from '../session/selectors';
import type {DriveSnapshot} from '../session/snapshot';
import {useDriveSelector, useSession} from '../sessionContext';
import {useAnimatedSelection} from '../useSelection';
import {createPanelStyle} from './panelStyle';

/** The bar spans from 0 to this multiple of the threshold. */
const FULL_SCALE_RATIO = 2;
/** Each zone's length, in multiples of the threshold. */
const SEGMENTS: {zone: GapZone; length: number}[] = [
  {zone: 'closingFast', length: SHORT_GAP_RATIO},
  {zone: 'followingClose', length: 1 - SHORT_GAP_RATIO},
  {zone: 'safe', length: FULL_SCALE_RATIO - 1},
];
const PADDING = 14;
const TRACK_HEIGHT = 8;
const THUMB = {width: 10, height: 24};

function Thumb({trackWidth}: {trackWidth: number}): ReactNode {
  const styles = useStyles();
  const {thresholdS} = useAppSelector(selectSettings);
  const selectOffset = useCallback(
    (snapshot: DriveSnapshot) => {
      const gapS = selectGapS(snapshot);
      return gapS === null
        ? null
        : trackWidth * clamp(gapS / (FULL_SCALE_RATIO * thresholdS), 0, 1);
    },
    [thresholdS, trackWidth],
  );
  const offset = useAnimatedSelection(useSession(), selectOffset, 0);
  const position = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  return <Animated.View testID="gap-thumb" style={[styles.thumb, position]} />;
}

/** Shows where the gap lies among the three zones; nothing when there is no number. */
export function GapBar({width}: {width: number}): ReactNode {
  const {colors} = useTheme();
  const styles = useStyles();
  const hasGap = useDriveSelector(snapshot => selectGapS(snapshot) !== null);
  if (!hasGap) {
    return null;
  }
  const trackWidth = width - 2 * PADDING;
  return (
    <View aria-hidden testID="gap-bar" style={styles.bar}>
      <View style={[styles.track, {width: trackWidth}]}>
        {SEGMENTS.map(({zone, length}) => (
          <View
            key={zone}
            style={[
              styles.segment,
              {width: (trackWidth * length) / FULL_SCALE_RATIO},
            ]}>
            <ZoneMarker zone={zone} />
            <View style={[styles.fill, {backgroundColor: colors[zone]}]} />
          </View>
        ))}
        <Thumb trackWidth={trackWidth} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(theme => ({
  bar: {
    ...createPanelStyle(theme),
    padding: PADDING - 1,
    paddingTop: theme.isColorBlind ? 8 : PADDING - 1,
  },
  track: {flexDirection: 'row'},
  segment: {alignItems: 'center', gap: 8, paddingHorizontal: 1.5},
  fill: {
    alignSelf: 'stretch',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: {
    ...THUMB,
    position: 'absolute',
    left: -THUMB.width / 2,
    bottom: (TRACK_HEIGHT - THUMB.height) / 2,
    backgroundColor: theme.colors.text,
    borderColor: theme.colors.background,
    borderWidth: 2,
    borderRadius: THUMB.width / 2,
  },
}));
