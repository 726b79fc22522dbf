import {DeviceEventEmitter} from 'react-native';
import {registerNativeModule} from './system';

export const PLAYER_LOAD_DURATION_MS = 10;
const PLAYBACK_DURATION_MS = 1500;

const loadedFiles = new Map<number, string>();

export const nativeSound = registerNativeModule('RNSound', {
  loadedFiles,
  playedFiles: [] as string[],
  getDirectories: () => ({MainBundlePath: '/Gapline.app'}),
  prepare: jest.fn((fileName, key, _options, callback) => {
    setTimeout(() => {
      loadedFiles.set(key, fileName);
      callback(null, {duration: PLAYBACK_DURATION_MS / 1000});
    }, PLAYER_LOAD_DURATION_MS);
  }),
  // A released player never calls back.
  play: jest.fn((key, callback) => {
    nativeSound.playedFiles.push(loadedFiles.get(key));
    setTimeout(
      () => loadedFiles.has(key) && callback(true),
      PLAYBACK_DURATION_MS,
    );
  }),
  release: jest.fn(key => loadedFiles.delete(key)),
});

let utteranceTimer;

export const nativeSpeech = registerNativeModule('TextToSpeech', {
  installedVoices: [] as string[],
  getInitStatus: jest.fn(async () => 'success'),
  setDefaultLanguage: jest.fn(async (language: string) => {
    if (!nativeSpeech.installedVoices.includes(language)) {
      throw Object.assign(new Error('Language not found'), {code: 'not_found'});
    }
    return 'success';
  }),
  speak: jest.fn(async () => {
    DeviceEventEmitter.emit('tts-start', {utteranceId: 1});
    utteranceTimer = setTimeout(
      () => DeviceEventEmitter.emit('tts-finish', {utteranceId: 1}),
      PLAYBACK_DURATION_MS,
    );
    return 1;
  }),
  stop: jest.fn(async () => {
    clearTimeout(utteranceTimer);
    return true;
  }),
});

beforeEach(() => {
  loadedFiles.clear();
  nativeSound.playedFiles = [];
  nativeSpeech.installedVoices = ['en-US', 'en-GB', 'de-DE', 'zh-CN'];
});
