export const SCREEN_MARGIN = 20;
export const CARD_GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 14;
export const BUTTON_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;
