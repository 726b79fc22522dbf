import {Platform} from 'react-native';
import {createScreenOptions} from './options';

const APPEARANCE = {
  topBar: null,
  isDark: false,
  backgroundColor: '#F3F5F8',
  textColor: '#0B0F14',
  mutedTextColor: '#5B6675',
};

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(['Drive', 'Calibration'])('%s', name => {
  it.each([
    ['ios', 'landscape'],
    ['android', 'sensorLandscape'],
  ])('allows both landscape directions on %s', (os, orientation) => {
    jest.replaceProperty(Platform, 'OS', os);
    const {layout} = createScreenOptions(name, APPEARANCE);
    expect(layout.orientation).toEqual([orientation]);
  });

  it('hides every system bar', () => {
    expect(createScreenOptions(name, APPEARANCE)).toMatchObject({
      layout: {autoHideHomeIndicator: true},
      navigationBar: {visible: false},
      statusBar: {visible: false},
      topBar: {visible: false},
    });
  });
});

describe('a portrait screen', () => {
  it('restores the orientation and the system bars', () => {
    expect(createScreenOptions('Home', APPEARANCE)).toMatchObject({
      layout: {orientation: ['portrait'], autoHideHomeIndicator: false},
      navigationBar: {visible: true},
      statusBar: {visible: true},
    });
  });

  it.each([
    ['dark', false],
    ['light', true],
  ])('has %s status bar text when isDark is %s', (style, isDark) => {
    const {statusBar} = createScreenOptions('Home', {...APPEARANCE, isDark});
    expect(statusBar.style).toBe(style);
  });

  it('sets no displayMode, which disables the back button colour on iOS', () => {
    const {backButton} = createScreenOptions('Settings', APPEARANCE).topBar;
    expect(backButton.color).toBe(APPEARANCE.textColor);
    expect(backButton.displayMode).toBeUndefined();
  });
});
