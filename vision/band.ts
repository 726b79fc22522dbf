/** The band is the detector's input: interleaved RGB in 0..1, row by row. */
export const BAND_WIDTH_PX = 640;
export const BAND_HEIGHT_PX = 192;
export const CHANNEL_COUNT = 3;
export const BAND_VALUE_COUNT = BAND_WIDTH_PX * BAND_HEIGHT_PX * CHANNEL_COUNT;
