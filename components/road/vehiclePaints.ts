import type {Theme} from '../../helpers/theme/theme';

/** The lead stands out; other vehicles recede into the background. */
export type VehicleTone = 'lead' | 'other';

export interface VehiclePaint {
  highlight: string;
  body: string;
  shade: string;
  glass: string;
  tire: string;
  lamp: string;
  shadow: string;
}

const SILVER: VehiclePaint = {
  highlight: '#FBFCFE',
  body: '#DCE3EB',
  shade: '#98A5B3',
  glass: '#18202A',
  tire: '#05070A',
  lamp: '#6C7A89',
  shadow: '#00000066',
};

const SLATE: VehiclePaint = {
  ...SILVER,
  highlight: '#66768A',
  body: '#4B5969',
  shade: '#313C49',
  glass: '#121820',
  lamp: '#93A1B1',
};

const STEEL: VehiclePaint = {
  ...SILVER,
  highlight: '#BAC5D1',
  body: '#9BA8B6',
  shade: '#6C7A89',
  glass: '#212A35',
  lamp: '#F4F7FA',
  shadow: '#0B0F1433',
};

export function getVehiclePaint(tone: VehicleTone, theme: Theme): VehiclePaint {
  if (!theme.isDark) {
    return STEEL;
  }
  if (tone === 'lead') {
    return SILVER;
  }
  return theme.isHighContrast ? STEEL : SLATE;
}
