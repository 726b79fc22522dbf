import {useMemo} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type {EdgeInsets} from 'react-native-safe-area-context';
import type {Size} from '../../../helpers/frameProjection';
import {useSession} from '../sessionContext';

/** The content area in which sizes are specified: 844 × 390 with a notch. */
const REFERENCE_CONTENT: Size = {width: 740, height: 353};
const MIN_MARGIN = 18;
const NOTCH_CLEARANCE = 5;

export interface DriveLayout {
  screen: Size;
  /** Equal on the left and right, so that the banner is centred over the road. */
  margins: EdgeInsets;
  content: Size;
  /** Multiplies the sizes that are specified for REFERENCE_CONTENT. */
  scale: number;
  /** True when the driver sits on the right. */
  isMirrored: boolean;
  /** Lays a row out from the driver's side. */
  rowDirection: 'row' | 'row-reverse';
}

export function useDriveLayout(): DriveLayout {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isMirrored = useSession().vehicle.driveSide === 'right';
  return useMemo(() => {
    const sideInset = Math.max(insets.left, insets.right);
    const side = Math.max(sideInset + NOTCH_CLEARANCE, MIN_MARGIN);
    const top = Math.max(insets.top, MIN_MARGIN);
    const bottom = Math.max(insets.bottom, MIN_MARGIN);
    const content = {width: width - 2 * side, height: height - top - bottom};
    return {
      screen: {width, height},
      margins: {left: side, right: side, top, bottom},
      content,
      scale: Math.min(
        content.width / REFERENCE_CONTENT.width,
        content.height / REFERENCE_CONTENT.height,
      ),
      isMirrored,
      rowDirection: isMirrored ? 'row-reverse' : 'row',
    };
  }, [width, height, insets, isMirrored]);
}
