import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {Size} from '../../helpers/frameProjection';
import {useTheme} from '../../helpers/theme/useTheme';

const MIN_MARGIN = 12;
const PANEL_WIDTH = 268;
/** The panel ends before this fraction of the width, which leaves the lane uncovered. */
const MAX_PANEL_EDGE_X = 0.43;

export interface CalibrationLayout extends Size {
  /** Both margins clear the notch and the home bar in either landscape direction. */
  sideMargin: number;
  verticalMargin: number;
  panelWidth: number;
  /** The width that remains beside the panel. */
  imageAreaWidth: number;
}

export function useCalibrationLayout(): CalibrationLayout {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {fontScale} = useTheme();
  const sideMargin = Math.max(insets.left, insets.right, MIN_MARGIN);
  const verticalMargin = Math.max(insets.top, insets.bottom, MIN_MARGIN);
  const panelWidth = Math.min(
    PANEL_WIDTH * Math.max(fontScale, 1),
    MAX_PANEL_EDGE_X * width - sideMargin,
  );
  return {
    width,
    height,
    sideMargin,
    verticalMargin,
    panelWidth,
    imageAreaWidth: width - panelWidth - 2 * sideMargin,
  };
}
