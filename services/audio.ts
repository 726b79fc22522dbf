export const SOUND_PACK_IDS = ['classic', 'chime', 'marimba', 'sonar'] as const;

export type SoundPackId = (typeof SOUND_PACK_IDS)[number];

export interface AlertSound {
  soundPackId: SoundPackId;
  /** Spoken instead of the tone. The tone plays when speech is unavailable or fails. */
  speech: {text: string; languageTag: string} | null;
}

export interface AudioService {
  /** Replaces any playing alert. Resolves when playback ends or fails; never rejects. */
  playAlert(sound: AlertSound): Promise<void>;
  stopAlert(): void;
}
