import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStyleHook} from '../../../helpers/theme/useTheme';
import {useAppSelector} from '../../../store/hooks';
import {selectSettings} from '../../../store/settings';
import {Banner} from '../controls/Banner';
import {Chips} from '../controls/Chips';
import {GapReadout} from '../controls/GapReadout';
import {MUTED_INDICATOR_SIZE, MutedIndicator} from '../controls/MutedIndicator';
import {DistanceReadout, SpeedReadout} from '../controls/Readouts';
import {STOP_BUTTON_SIZE, StopButton} from '../controls/StopButton';
import {Scene} from '../scene/Scene';
import {ControlLayer} from './ControlLayer';
import {useDriveLayout} from './driveLayout';

const SPACING = 10;
/** Kept free for the chips, so that the number keeps its size when one appears. */
const CHIP_ROW_HEIGHT = 52;
const BANNER_FONT_SIZE = 36;
const GAP_WIDTH_RATIO = 0.8;
/** The distance's and speed's font size as a fraction of the gap's height. */
const READOUT_SIZE_RATIO = 0.26;

/** The gap fills the screen; the scene is dimmed behind it, and hidden in high contrast. */
export function LargeLayout(): ReactNode {
  const styles = useStyles();
  const {content, scale, rowDirection} = useDriveLayout();
  const {soundOn} = useAppSelector(selectSettings);
  const row = {flexDirection: rowDirection};
  const gapBox = {
    width: content.width * GAP_WIDTH_RATIO,
    height:
      content.height - STOP_BUTTON_SIZE.height - CHIP_ROW_HEIGHT - SPACING,
  };
  const readoutFontSize = gapBox.height * READOUT_SIZE_RATIO;
  const chipSize = {
    width: (content.width - SPACING) / 2,
    height: CHIP_ROW_HEIGHT,
  };
  const mutedWidth = soundOn ? 0 : MUTED_INDICATOR_SIZE + SPACING;
  const bannerSize = {
    width: content.width - STOP_BUTTON_SIZE.width - SPACING - mutedWidth,
    height: STOP_BUTTON_SIZE.height,
  };
  return (
    <>
      <Scene labelArea={null} />
      <View style={styles.scrim} />
      <ControlLayer>
        <View testID="top-bar" style={[styles.readouts, row]}>
          <GapReadout box={gapBox} alignment="center" />
          <View style={styles.sideReadouts}>
            <DistanceReadout fontSize={readoutFontSize} />
            <SpeedReadout fontSize={readoutFontSize} />
          </View>
        </View>
        <View style={[styles.chips, row]}>
          <Chips maxChipSize={chipSize} />
        </View>
        <View testID="bottom-bar" style={[styles.bottomBar, row]}>
          <Banner
            maxSize={bannerSize}
            fontSize={BANNER_FONT_SIZE * scale}
            style={bannerSize}
          />
          <MutedIndicator />
          <StopButton />
        </View>
      </ControlLayer>
    </>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  readouts: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  sideReadouts: {gap: SPACING},
  chips: {alignItems: 'flex-end', gap: SPACING, pointerEvents: 'none'},
  bottomBar: {
    alignItems: 'center',
    gap: SPACING,
    marginTop: SPACING,
    pointerEvents: 'box-none',
  },
}));
