import type {FrameConfig} from './types';

/** The rate at which frames are analysed during a drive, unless the phone is hot. */
export const FRAME_RATE_HZ = 10;

/** Applies until the monitor has sent its own. */
export const INITIAL_FRAME_CONFIG: FrameConfig = {
  horizonRowPx: null,
  frameRateHz: FRAME_RATE_HZ,
  leadBox: null,
  leadTrackId: null,
};
