import type {EdgeInsets, Rect} from 'react-native-safe-area-context';

/** Portrait sizes in points. */
export const PHONES = {
  small: {width: 320, height: 568, statusBar: 20, homeBar: 0, radius: 0},
  notched: {width: 390, height: 844, statusBar: 47, homeBar: 34, radius: 40},
  large: {width: 430, height: 932, statusBar: 59, homeBar: 34, radius: 48},
};

export type PhoneName = keyof typeof PHONES;

const LANDSCAPE_HOME_BAR = 21;

export interface PhoneGeometry {
  frame: Rect;
  insets: EdgeInsets;
  radius: number;
}

export function getPhoneGeometry(
  phoneName: PhoneName,
  isLandscape: boolean,
): PhoneGeometry {
  const {width, height, statusBar, homeBar, radius} = PHONES[phoneName];
  if (!isLandscape) {
    return {
      frame: {x: 0, y: 0, width, height},
      insets: {top: statusBar, bottom: homeBar, left: 0, right: 0},
      radius,
    };
  }
  const hasNotch = homeBar > 0;
  const sideInset = hasNotch ? statusBar : 0;
  const bottom = hasNotch ? LANDSCAPE_HOME_BAR : 0;
  return {
    frame: {x: 0, y: 0, width: height, height: width},
    insets: {top: 0, bottom, left: sideInset, right: sideInset},
    radius,
  };
}
