import type {Environment} from '../../simulation/scene';

export interface Palette {
  zenith: string;
  haze: string;
  cloud: string;
  farRidge: string;
  nearRidge: string;
  grass: string;
  treeLight: string;
  treeShade: string;
  asphalt: string;
  marking: string;
  rail: string;
  hood: string;
  /** Vehicle paints, assigned by the vehicle's index in the scene. */
  paints: string[];
}

const DAY: Palette = {
  zenith: '#2F6DB3',
  haze: '#E9E4D8',
  cloud: '#FFFFFF',
  farRidge: '#8FA9C4',
  nearRidge: '#6A9192',
  grass: '#55804F',
  treeLight: '#3F7355',
  treeShade: '#2A5847',
  asphalt: '#363C46',
  marking: '#EEF1F4',
  rail: '#B9C2CB',
  hood: '#22344A',
  paints: ['#E9EDF2', '#3C6BA5', '#8D97A3', '#DAD5C8'],
};

const NIGHT: Palette = {
  zenith: '#03060E',
  haze: '#1C2946',
  cloud: '#27355A',
  farRidge: '#121C33',
  nearRidge: '#0B1322',
  grass: '#060B10',
  treeLight: '#0A141C',
  treeShade: '#060D14',
  asphalt: '#12161D',
  marking: '#8D96A3',
  rail: '#323B48',
  hood: '#0B111B',
  paints: ['#4C5563', '#1E2E47', '#2B323C', '#3C3E42'],
};

export const PALETTES: Record<Environment, Palette> = {
  day: DAY,
  night: NIGHT,
  glare: {
    ...DAY,
    zenith: '#7F9CC4',
    haze: '#FFE3AE',
    farRidge: '#D9B79A',
    nearRidge: '#A89A7A',
    grass: '#6F7B45',
  },
  rain: {
    ...DAY,
    zenith: '#3D4855',
    haze: '#9CA7B0',
    cloud: '#2F3944',
    farRidge: '#818E9A',
    nearRidge: '#66787F',
    grass: '#38503F',
    treeLight: '#37544A',
    treeShade: '#29423C',
    asphalt: '#242A32',
  },
  tunnel: {...NIGHT, haze: '#3A2F20', asphalt: '#17161A', rail: '#5A4C38'},
};
