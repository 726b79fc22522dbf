/** Weight is selected by family, because Android matches a font by its file name. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export interface TextMetrics {
  fontSize: number;
  lineHeightRatio: number;
  weight: FontWeight;
  /** Letter spacing as a fraction of the font size. */
  trackingRatio: number;
  /** Large type needs less of the system's text scaling to stay readable. */
  maxFontScale: number;
}

const BODY: TextMetrics = {
  fontSize: 16,
  lineHeightRatio: 1.375,
  weight: 'regular',
  trackingRatio: 0,
  maxFontScale: 2,
};

const DISPLAY: TextMetrics = {
  fontSize: 30,
  lineHeightRatio: 1.22,
  weight: 'bold',
  trackingRatio: -0.03,
  maxFontScale: 1.3,
};

export const TEXT_VARIANTS = {
  headline: {...DISPLAY, fontSize: 72, maxFontScale: 1.1},
  title: DISPLAY,
  figure: {...DISPLAY, fontSize: 26, maxFontScale: 1.5},
  heading: {...DISPLAY, fontSize: 21, trackingRatio: -0.015, maxFontScale: 1.5},
  button: {...BODY, fontSize: 17, weight: 'semibold', maxFontScale: 1.6},
  bodyStrong: {...BODY, weight: 'semibold'},
  body: BODY,
  detail: {...BODY, fontSize: 14},
  label: {...BODY, fontSize: 13, weight: 'semibold'},
  caption: {...BODY, fontSize: 13},
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
