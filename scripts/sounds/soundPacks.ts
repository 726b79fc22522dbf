import type {SoundPackId} from '../../services/audio';

export interface Overtone {
  /** Multiple of the note's frequency. */
  frequencyRatio: number;
  gain: number;
  /** Time constant of the exponential decay. */
  decayS: number;
}

export interface Note {
  frequencyHz: number;
  /** From the start of the pulse. */
  offsetS: number;
  gain: number;
}

/** A pulse of one or more notes, repeated at a fixed interval. */
export interface SoundPack {
  overtones: Overtone[];
  notes: Note[];
  noteDurationS: number;
  attackS: number;
  releaseS: number;
  pulseCount: number;
  pulseIntervalS: number;
}

// Fundamentals lie between 750 and 1600 Hz: above most road noise, and within the
// range of a phone's speaker. Every pack has a whole pulse after its first second,
// which Bluetooth receivers drop.
export const SOUND_PACKS: Record<SoundPackId, SoundPack> = {
  // Even beeps on C6.
  classic: {
    overtones: [
      {frequencyRatio: 1, gain: 1, decayS: 0.4},
      {frequencyRatio: 2, gain: 0.25, decayS: 0.2},
      {frequencyRatio: 3, gain: 0.1, decayS: 0.1},
    ],
    notes: [{frequencyHz: 1046.5, offsetS: 0, gain: 1}],
    noteDurationS: 0.13,
    attackS: 0.008,
    releaseS: 0.035,
    pulseCount: 7,
    pulseIntervalS: 0.225,
  },
  // A falling minor third, G6 to E6, with a bell's inharmonic overtone.
  chime: {
    overtones: [
      {frequencyRatio: 1, gain: 1, decayS: 0.16},
      {frequencyRatio: 2, gain: 0.15, decayS: 0.1},
      {frequencyRatio: 2.76, gain: 0.18, decayS: 0.06},
    ],
    notes: [
      {frequencyHz: 1568, offsetS: 0, gain: 0.9},
      {frequencyHz: 1318.5, offsetS: 0.16, gain: 1},
    ],
    noteDurationS: 0.36,
    attackS: 0.004,
    releaseS: 0.12,
    pulseCount: 3,
    pulseIntervalS: 0.52,
  },
  // A rising major triad on G5. A marimba bar's first overtone is two octaves up.
  marimba: {
    overtones: [
      {frequencyRatio: 1, gain: 1, decayS: 0.11},
      {frequencyRatio: 4, gain: 0.3, decayS: 0.025},
      {frequencyRatio: 9.2, gain: 0.05, decayS: 0.008},
    ],
    notes: [
      {frequencyHz: 784, offsetS: 0, gain: 1},
      {frequencyHz: 987.8, offsetS: 0.11, gain: 0.9},
      {frequencyHz: 1174.7, offsetS: 0.22, gain: 1},
    ],
    noteDurationS: 0.28,
    attackS: 0.003,
    releaseS: 0.08,
    pulseCount: 3,
    pulseIntervalS: 0.52,
  },
  // A ping on F6 and its echo. The detuned overtone beats against the fundamental.
  sonar: {
    overtones: [
      {frequencyRatio: 1, gain: 1, decayS: 0.11},
      {frequencyRatio: 1.008, gain: 0.2, decayS: 0.16},
      {frequencyRatio: 0.5, gain: 0.2, decayS: 0.08},
    ],
    notes: [
      {frequencyHz: 1396.9, offsetS: 0, gain: 1},
      {frequencyHz: 1365, offsetS: 0.17, gain: 0.25},
    ],
    noteDurationS: 0.24,
    attackS: 0.012,
    releaseS: 0.1,
    pulseCount: 4,
    pulseIntervalS: 0.38,
  },
};
