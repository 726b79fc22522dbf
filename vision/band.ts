/** The band is the detector's input: interleaved RGB in 0..1, row by row. */
export const BAND_WIDTH_PX = 640;
export const BAND_HEIGHT_PX = 192;
export const CHANNEL_COUNT = 3;
export const BAND_VALUE_COUNT = BAND_WIDTH_PX * BAND_HEIGHT_PX * CHANNEL_COUNT;
/** Green carries most of the luma, so texture is read from it alone at a third of the cost. */
export const GREEN_OFFSET = 1;
/** The horizon's row, 40 % from the top. The road region is everything below it. */
export const ROAD_TOP_ROW = Math.round(0.4 * BAND_HEIGHT_PX);
