import type {GapZone} from '../../monitor/types';

/** A gap zone, or `neutral` for a state without a colour. */
export type StateColorName = GapZone | 'neutral';

export type StateColors = Record<StateColorName, string>;

export interface BaseColors {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  text: string;
  textMuted: string;
  /** Text on a fill of `text`, as on the primary button. */
  textInverse: string;
  /** `success`, `warning` and `destructive` are dark or light enough for text. */
  success: string;
  warning: string;
  destructive: string;
  /** A translucent panel above the camera image. */
  overlay: string;
  /** Dims the screen behind a dialog. */
  scrim: string;
}

const NEAR_BLACK = '#0B0F14';
const BLACK = '#000000';
const WHITE = '#FFFFFF';

const DARK: BaseColors = {
  background: NEAR_BLACK,
  surface: '#161C24',
  surfaceRaised: '#212A35',
  border: '#2C3744',
  text: '#F4F7FA',
  textMuted: '#9BA8B6',
  textInverse: NEAR_BLACK,
  success: '#34D98B',
  warning: '#FFB224',
  destructive: '#FF5A5F',
  overlay: '#0B0F14E0',
  scrim: '#000000B3',
};

const LIGHT: BaseColors = {
  background: '#F3F5F8',
  surface: WHITE,
  surfaceRaised: '#E7EBF0',
  border: '#D9DFE6',
  text: NEAR_BLACK,
  textMuted: '#566371',
  textInverse: WHITE,
  success: '#0A7545',
  warning: '#935700',
  destructive: '#C4212C',
  overlay: '#FFFFFFE0',
  scrim: '#0B0F1480',
};

const DARK_HIGH_CONTRAST: BaseColors = {
  ...DARK,
  background: BLACK,
  surface: BLACK,
  surfaceRaised: BLACK,
  border: WHITE,
  text: WHITE,
  textMuted: WHITE,
  textInverse: BLACK,
  destructive: '#FF8084',
  overlay: BLACK,
};

const LIGHT_HIGH_CONTRAST: BaseColors = {
  ...LIGHT,
  background: WHITE,
  surfaceRaised: WHITE,
  border: BLACK,
  text: BLACK,
  textMuted: BLACK,
  success: '#05603A',
  warning: '#784600',
  destructive: '#A3141F',
  overlay: WHITE,
};

export const BASE_COLORS = {
  dark: {normal: DARK, high: DARK_HIGH_CONTRAST},
  light: {normal: LIGHT, high: LIGHT_HIGH_CONTRAST},
};

const DARK_STANDARD: StateColors = {
  safe: '#34D98B',
  followingClose: '#FFB224',
  closingFast: '#FF5A5F',
  neutral: '#C6D0DB',
};

const DARK_COLOR_BLIND: StateColors = {
  safe: '#4DA6FF',
  followingClose: '#FF9F1C',
  closingFast: '#FF5CDC',
  neutral: '#C6D0DB',
};

const LIGHT_STANDARD: StateColors = {
  safe: '#12A061',
  followingClose: '#D47F00',
  closingFast: '#D42A35',
  neutral: '#566371',
};

const LIGHT_COLOR_BLIND: StateColors = {
  safe: '#1672D4',
  followingClose: '#D47500',
  closingFast: '#C21A9E',
  neutral: '#566371',
};

/**
 * Dark state colours serve as text, and as fills under `textInverse`.
 * Light state colours are for fills without text.
 */
export const STATE_COLORS = {
  dark: {
    standard: {
      normal: DARK_STANDARD,
      high: {...DARK_STANDARD, closingFast: '#FF8084', neutral: WHITE},
    },
    colorBlind: {
      normal: DARK_COLOR_BLIND,
      high: {...DARK_COLOR_BLIND, neutral: WHITE},
    },
  },
  light: {
    standard: {
      normal: LIGHT_STANDARD,
      high: {...LIGHT_STANDARD, neutral: BLACK},
    },
    colorBlind: {
      normal: LIGHT_COLOR_BLIND,
      high: {...LIGHT_COLOR_BLIND, neutral: BLACK},
    },
  },
};
