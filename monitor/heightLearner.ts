export const DEFAULT_CAMERA_HEIGHT_M = 1.25;
export const LEARNING_DURATION_S = 30;
/** 20 km/h. */
export const MIN_LEARNING_SPEED_MPS = 20 / 3.6;
