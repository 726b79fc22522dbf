import {useId, useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../../helpers/theme/useTheme';
import {useDriveLayout} from '../layout/driveLayout';
import {useSession} from '../sessionContext';
import {Bracket} from './Bracket';
import type {LabelArea} from './labelPlacement';
import {createCameraProjection} from './projections';
import {Traffic} from './Traffic';

const SOLID_SCRIM_PADDING = 10;
/** Pairs of a depth, in heights of the top bar, and the scrim's opacity there. */
const SCRIM_STOPS = [
  [0, 0.92],
  [0.7, 0.8],
  [1, 0.66],
  [1.35, 0.36],
  [1.7, 0.17],
  [2.1, 0.1],
];

/** Dims the image, most behind the top bar, so that text stays legible against a white sky. */
function Scrim({topBarHeight}: {topBarHeight: number}): ReactNode {
  const {colors, isHighContrast} = useTheme();
  const {screen} = useDriveLayout();
  const gradientId = useId();
  if (isHighContrast) {
    return (
      <View
        style={{
          height: topBarHeight + SOLID_SCRIM_PADDING,
          backgroundColor: colors.background,
        }}
      />
    );
  }
  return (
    <Svg {...screen}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {SCRIM_STOPS.map(([depth, opacity]) => (
            <Stop
              key={depth}
              offset={(depth * topBarHeight) / screen.height}
              stopColor={colors.background}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...screen} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Brackets and the path over the camera image. */
export function CameraView({
  labelArea,
}: {
  labelArea: LabelArea | null;
}): ReactNode {
  const {screen} = useDriveLayout();
  const {vehicle} = useSession();
  const topBarHeight = labelArea?.bounds.top ?? 0;
  const projection = useMemo(
    () => createCameraProjection(screen, vehicle, topBarHeight),
    [screen, vehicle, topBarHeight],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {labelArea && <Scrim topBarHeight={topBarHeight} />}
      <Traffic projection={projection} labelArea={labelArea} Marker={Bracket} />
    </View>
  );
}
