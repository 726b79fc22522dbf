import {createSelector, createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import {clamp} from '../monitor/math';
import type {SoundPackId} from '../services/audio';
import {selectCanChooseAlertSound, type PremiumRoot} from './gates';

export const MIN_THRESHOLD_S = 1;
export const MAX_THRESHOLD_S = 4;
export const THRESHOLD_STEP_S = 0.1;

export interface Settings {
  thresholdS: number;
  soundOn: boolean;
  alertStyle: 'tone' | 'voice';
  soundPackId: SoundPackId;
  defaultView: 'camera' | 'road';
  largeReadout: boolean;
  highContrast: boolean;
  cbPalette: boolean;
  /** A BCP 47 tag, or null to follow the device. */
  locale: string | null;
  unitSystem: 'auto' | 'metric' | 'imperial';
  disclaimerAccepted: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  thresholdS: 2,
  soundOn: true,
  alertStyle: 'tone',
  soundPackId: 'classic',
  defaultView: 'camera',
  largeReadout: false,
  highContrast: false,
  cbPalette: false,
  locale: null,
  unitSystem: 'auto',
  disclaimerAccepted: false,
};

export interface SettingsRoot {
  settings: Settings;
}

/** Clamps thresholdS to its limits and rounds it to its step. */
export function normalizeThreshold(thresholdS: number): number {
  const stepsPerS = 1 / THRESHOLD_STEP_S;
  const roundedS = Math.round(thresholdS * stepsPerS) / stepsPerS;
  return clamp(roundedS, MIN_THRESHOLD_S, MAX_THRESHOLD_S);
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, {payload}: PayloadAction<Partial<Settings>>) {
      const {thresholdS, ...otherChanges} = payload;
      Object.assign(settings, otherChanges);
      if (thresholdS !== undefined && !Number.isNaN(thresholdS)) {
        settings.thresholdS = normalizeThreshold(thresholdS);
      }
    },
  },
});

export const {updateSettings} = settingsSlice.actions;

/** The settings in effect: without Premium the alert is the default tone, whatever is stored. */
export const selectSettings = createSelector(
  [
    (state: SettingsRoot & PremiumRoot) => state.settings,
    selectCanChooseAlertSound,
  ],
  (settings, canChooseAlertSound): Settings =>
    canChooseAlertSound
      ? settings
      : {
          ...settings,
          alertStyle: DEFAULT_SETTINGS.alertStyle,
          soundPackId: DEFAULT_SETTINGS.soundPackId,
        },
);
