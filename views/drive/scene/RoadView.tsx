import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Lane} from '../../../components/road/Lane';
import {useTheme} from '../../../helpers/theme/useTheme';
import {useDriveLayout} from '../layout/driveLayout';
import type {LabelArea} from './labelPlacement';
import {createRoadProjection} from './projections';
import {RoadVehicle} from './RoadVehicle';
import {Traffic} from './Traffic';

/** The horizon as a fraction of the screen's height. */
const HORIZON_RATIO = 0.36;

/** The drawn lane and its vehicles. It is opaque, and hides the camera image. */
export function RoadView({
  labelArea,
}: {
  labelArea: LabelArea | null;
}): ReactNode {
  const {colors} = useTheme();
  const {screen} = useDriveLayout();
  const lane = useMemo(
    () => ({...screen, horizonY: screen.height * HORIZON_RATIO}),
    [screen],
  );
  const projection = useMemo(() => createRoadProjection(lane), [lane]);
  return (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.background}]}>
      <Lane lane={lane} />
      <Traffic
        projection={projection}
        labelArea={labelArea}
        Marker={RoadVehicle}
      />
    </View>
  );
}
