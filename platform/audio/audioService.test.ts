import {
  nativeAudioFocus,
  nativeSound,
  nativeSpeech,
  PLAYER_LOAD_DURATION_MS,
  setAppState,
  setPlatform,
} from '../../tests/native-mocks';
import '../../helpers/locale/polyfills';
import {DeviceEventEmitter} from 'react-native';
import {createAudioService} from './audioService';

const TONE = {soundPackId: 'chime', speech: null};
const VOICE = {
  soundPackId: 'chime',
  speech: {text: 'Abstand', languageTag: 'de-DE'},
};
const TONE_PATH = '/Gapline.app/alert_chime.wav';

const advanceTime = jest.advanceTimersByTimeAsync;

let audio;

beforeEach(() => {
  jest.useFakeTimers();
  audio = createAudioService();
});

/** Plays an alert to its end, calling `interfere` after interferenceMs. */
async function playAlert(sound, interfere = () => {}, interferenceMs = 100) {
  const playback = audio.playAlert(sound);
  await advanceTime(interferenceMs);
  interfere();
  await jest.runAllTimersAsync();
  await playback;
}

function listFocusCalls() {
  return ['acquire', 'release']
    .flatMap(name =>
      nativeAudioFocus[name].mock.invocationCallOrder.map(order => ({
        name,
        order,
      })),
    )
    .sort((first, second) => first.order - second.order)
    .map(call => call.name);
}

const stopAlert = () => audio.stopAlert();
const enterBackground = () => setAppState('background');

function failLoading() {
  nativeSound.prepare.mockImplementationOnce(
    (_name, _key, _options, callback) =>
      setTimeout(callback, 0, {code: -1, message: 'resource not found'}, null),
  );
}

describe.each([
  ['a tone ends', () => playAlert(TONE)],
  ['speech ends', () => playAlert(VOICE)],
  ['a tone is stopped', () => playAlert(TONE, stopAlert)],
  ['a tone is stopped while loading', () => playAlert(TONE, stopAlert, 1)],
  ['speech is stopped', () => playAlert(VOICE, stopAlert)],
  ['the app enters the background', () => playAlert(TONE, enterBackground)],
  [
    'a tone fails to load',
    () => {
      failLoading();
      return playAlert(TONE);
    },
  ],
  [
    'a tone never loads',
    () => {
      nativeSound.prepare.mockImplementationOnce(() => {});
      return playAlert(TONE);
    },
  ],
  [
    'a tone never ends',
    () => {
      nativeSound.play.mockImplementationOnce(() => {});
      return playAlert(TONE);
    },
  ],
  [
    'speech falls back to the tone',
    () => {
      nativeSpeech.installedVoices = [];
      return playAlert(VOICE);
    },
  ],
  [
    'acquiring focus fails',
    () => {
      nativeAudioFocus.acquire.mockRejectedValueOnce(new Error('Busy'));
      return playAlert(TONE);
    },
  ],
  [
    'releasing focus fails',
    () => {
      nativeAudioFocus.release.mockRejectedValueOnce(new Error('Busy'));
      return playAlert(TONE);
    },
  ],
])('when %s', (_name, runAlert) => {
  it('releases focus exactly once', async () => {
    await runAlert();
    stopAlert();
    expect(listFocusCalls()).toEqual(['acquire', 'release']);
  });

  it('keeps no player', async () => {
    await runAlert();
    expect(nativeSound.loadedFiles.size).toBe(0);
  });
});

describe('a tone', () => {
  it("plays the pack's file", async () => {
    await playAlert(TONE);
    expect(nativeSound.playedFiles).toEqual([TONE_PATH]);
  });

  it('holds focus while it plays', async () => {
    audio.playAlert(TONE);
    await advanceTime(1400);
    expect(listFocusCalls()).toEqual(['acquire']);
  });

  it.each([
    ['stopAlert', stopAlert],
    ['backgrounding', enterBackground],
  ])('ends at once on %s', async (_name, interfere) => {
    audio.playAlert(TONE);
    await advanceTime(100);
    interfere();
    await advanceTime(0);
    expect(nativeSound.loadedFiles.size).toBe(0);
  });

  it('does not play when stopped while loading', async () => {
    await playAlert(TONE, stopAlert, PLAYER_LOAD_DURATION_MS / 2);
    expect(nativeSound.playedFiles).toEqual([]);
  });

  it('does not play without focus, which could interrupt navigation', async () => {
    nativeAudioFocus.acquire.mockRejectedValueOnce(new Error('Busy'));
    await playAlert(TONE);
    expect(nativeSound.playedFiles).toEqual([]);
  });

  it('does not play in the background', async () => {
    enterBackground();
    await playAlert(TONE);
    expect(nativeSound.playedFiles).toEqual([]);
  });

  it('releases focus before its replacement acquires it', async () => {
    await playAlert(TONE, () => audio.playAlert(TONE));
    expect(listFocusCalls()).toEqual([
      'acquire',
      'release',
      'acquire',
      'release',
    ]);
  });
});

describe('speech', () => {
  it('speaks the phrase', async () => {
    await playAlert(VOICE);
    expect(nativeSpeech.speak).toHaveBeenCalledWith('Abstand', {});
  });

  it('replaces the tone', async () => {
    await playAlert(VOICE);
    expect(nativeSound.playedFiles).toEqual([]);
  });

  it.each([
    ['en-GB', 'en-GB'],
    ['de', 'de-DE'],
    ['zh-Hans', 'zh-CN'],
    ['en-VN', 'en-US'],
  ])('in %s uses the %s voice', async (languageTag, expected) => {
    await playAlert({...VOICE, speech: {text: 'Gap', languageTag}});
    expect(nativeSpeech.setDefaultLanguage).toHaveBeenLastCalledWith(expected);
  });

  it("never uses another language's voice", async () => {
    nativeSpeech.installedVoices = ['en-US'];
    await playAlert(VOICE);
    expect(nativeSpeech.speak).not.toHaveBeenCalled();
  });

  it.each([
    ['no voice is installed', () => (nativeSpeech.installedVoices = [])],
    [
      'no engine is installed',
      () =>
        nativeSpeech.getInitStatus.mockRejectedValueOnce({code: 'no_engine'}),
    ],
    [
      'the engine never initialises',
      () =>
        nativeSpeech.getInitStatus.mockReturnValueOnce(new Promise(() => {})),
    ],
    [
      'the request is refused',
      () => nativeSpeech.speak.mockRejectedValueOnce({code: 'not_ready'}),
    ],
    [
      'the utterance never starts',
      () => nativeSpeech.speak.mockResolvedValueOnce(1),
    ],
  ])('falls back to the tone when %s', async (_name, breakSpeech) => {
    setPlatform('android');
    breakSpeech();
    await playAlert(VOICE);
    expect(nativeSound.playedFiles).toEqual([TONE_PATH]);
  });

  it("falls back to the tone on Android's error event", async () => {
    setPlatform('android');
    await playAlert(VOICE, () => DeviceEventEmitter.emit('tts-error', {}));
    expect(nativeSound.playedFiles).toEqual([TONE_PATH]);
  });

  it('does not listen for an error event on iOS, which has none', async () => {
    await playAlert(VOICE);
    expect(nativeSpeech.addListener).not.toHaveBeenCalledWith('tts-error');
  });

  it('stops immediately on stopAlert', async () => {
    await playAlert(VOICE, stopAlert);
    expect(nativeSpeech.stop).toHaveBeenCalledWith(false);
  });

  it('is not followed by the tone when stopped', async () => {
    await playAlert(VOICE, stopAlert);
    expect(nativeSound.playedFiles).toEqual([]);
  });
});
