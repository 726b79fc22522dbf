import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../../helpers/frameProjection';
import {Banner} from '../controls/Banner';
import {Chips} from '../controls/Chips';
import {GapBar} from '../controls/GapBar';
import {GapReadout} from '../controls/GapReadout';
import {MutedIndicator} from '../controls/MutedIndicator';
import {DistanceReadout, SpeedReadout} from '../controls/Readouts';
import {StopButton} from '../controls/StopButton';
import {Scene} from '../scene/Scene';
import {ControlLayer} from './ControlLayer';
import {useDriveLayout} from './driveLayout';
import {
  computeLabelArea,
  computeStandardMetrics,
  CONTROL_SPACING,
} from './standardMetrics';

function TopBar(): ReactNode {
  const layout = useDriveLayout();
  const metrics = computeStandardMetrics(layout);
  const row = {flexDirection: layout.rowDirection};
  return (
    <View testID="top-bar" style={[styles.topBar, row]}>
      <GapReadout box={metrics.sideSize} alignment="flex-start" />
      <Banner
        maxSize={metrics.maxBannerSize}
        fontSize={metrics.bannerFontSize}
        style={{minHeight: metrics.minBannerHeight}}
      />
      <View style={[styles.readouts, row, metrics.sideSize]}>
        <DistanceReadout fontSize={metrics.readoutFontSize} />
        <SpeedReadout fontSize={metrics.readoutFontSize} />
      </View>
    </View>
  );
}

function BottomBar({
  onStatusResize,
}: {
  onStatusResize(size: Size): void;
}): ReactNode {
  const layout = useDriveLayout();
  const {maxChipSize, gapBarWidth} = computeStandardMetrics(layout);
  const row = {flexDirection: layout.rowDirection};
  return (
    <View testID="bottom-bar" style={[styles.bottomBar, row]}>
      <View
        onLayout={({nativeEvent}) => onStatusResize(nativeEvent.layout)}
        style={[styles.status, layout.isMirrored && styles.mirroredStatus]}>
        <Chips maxChipSize={maxChipSize} />
        <GapBar width={gapBarWidth} />
      </View>
      <View style={[styles.actions, row]}>
        <MutedIndicator />
        <StopButton />
      </View>
    </View>
  );
}

/** The readouts along the top and the controls in the bottom corners, around the road. */
export function StandardLayout(): ReactNode {
  const layout = useDriveLayout();
  const [statusSize, setStatusSize] = useState<Size>({width: 0, height: 0});
  const labelArea = useMemo(
    () => computeLabelArea(layout, statusSize),
    [layout, statusSize],
  );
  return (
    <>
      <Scene labelArea={labelArea} />
      <ControlLayer>
        <TopBar />
        <BottomBar onStatusResize={setStatusSize} />
      </ControlLayer>
    </>
  );
}

const styles = StyleSheet.create({
  topBar: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  readouts: {justifyContent: 'flex-end', gap: CONTROL_SPACING},
  bottomBar: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  status: {
    alignItems: 'flex-start',
    gap: CONTROL_SPACING,
    pointerEvents: 'none',
  },
  mirroredStatus: {alignItems: 'flex-end'},
  actions: {
    alignItems: 'center',
    gap: CONTROL_SPACING,
    pointerEvents: 'box-none',
  },
});
