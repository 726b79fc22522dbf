import type {ImageStatistics} from './types';

const DARK_MEAN_LUMA = 0.12;
const GLARE_SATURATED_RATIO = 0.08;
const RAIN_SCORE = 0.45;

export function isDark({meanLuma}: ImageStatistics): boolean {
  return meanLuma < DARK_MEAN_LUMA;
}

export function hasGlare({saturatedRatio}: ImageStatistics): boolean {
  return saturatedRatio > GLARE_SATURATED_RATIO;
}

export function hasRain({rainScore}: ImageStatistics): boolean {
  return rainScore > RAIN_SCORE;
}
