import {Platform} from 'react-native';
import Tts from 'react-native-tts';
import type {AlertSound} from '../../services/audio';
import {rejectOnAbort} from './abort';

/** An alert is urgent: speech that has not started by then is replaced by the tone. */
const START_TIMEOUT_MS = 1500;

/** Both engines expect language-REGION, without a script: zh-CN, not zh-Hans. */
function formatVoiceTag(languageTag: string): string {
  const {language, region} = new Intl.Locale(languageTag).maximize();
  return `${language}-${region}`;
}

/** Rejects when the language has no voice; `speak` would use another language's. */
async function selectVoice(languageTag: string): Promise<void> {
  await Tts.getInitStatus();
  try {
    await Tts.setDefaultLanguage(formatVoiceTag(languageTag));
  } catch {
    const {language} = new Intl.Locale(languageTag);
    await Tts.setDefaultLanguage(formatVoiceTag(language));
  }
}

/** Resolves when the utterance ends. Rejects when speech fails or `signal` is aborted. */
export async function speakPhrase(
  {text, languageTag}: NonNullable<AlertSound['speech']>,
  signal: AbortSignal,
): Promise<void> {
  const controller = new AbortController();
  const abortSpeech = () => controller.abort();
  signal.addEventListener('abort', abortSpeech);
  const startTimer = setTimeout(abortSpeech, START_TIMEOUT_MS);
  const subscriptions = [
    Tts.addListener('tts-start', () => clearTimeout(startTimer)),
  ];
  // iOS has no error event, and logs an error for a listener to one.
  if (Platform.OS === 'android') {
    subscriptions.push(Tts.addListener('tts-error', abortSpeech));
  }
  try {
    await rejectOnAbort(selectVoice(languageTag), controller.signal);
    const utteranceEnd = new Promise(resolve => {
      subscriptions.push(Tts.addListener('tts-finish', resolve));
    });
    await rejectOnAbort(
      Promise.all([Tts.speak(text), utteranceEnd]),
      controller.signal,
    );
  } catch (error) {
    // `stop` rejects when Android has no engine, and then nothing is speaking.
    Tts.stop(false).catch(() => {});
    throw error;
  } finally {
    clearTimeout(startTimer);
    subscriptions.forEach(subscription => subscription.remove());
  }
}
