import type {Note, SoundPack} from './soundPacks';

export const SAMPLE_RATE_HZ = 44100;

/** -1 dBFS: headroom for resampling and Bluetooth codecs. */
const PEAK_AMPLITUDE = 0.89;

/** Rises from 0 to 1 along half a cosine, so a note starts and ends without a click. */
function computeRamp(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function computeAmplitude(pack: SoundPack, note: Note, timeS: number): number {
  const envelope =
    computeRamp(timeS / pack.attackS) *
    computeRamp((pack.noteDurationS - timeS) / pack.releaseS);
  const phaseRad = 2 * Math.PI * note.frequencyHz * timeS;
  const amplitude = pack.overtones.reduce(
    (sum, {frequencyRatio, gain, decayS}) =>
      sum +
      gain * Math.exp(-timeS / decayS) * Math.sin(frequencyRatio * phaseRad),
    0,
  );
  return note.gain * envelope * amplitude;
}

function countSamples(durationS: number): number {
  return Math.round(durationS * SAMPLE_RATE_HZ);
}

/** Returns mono samples at SAMPLE_RATE_HZ, normalised to PEAK_AMPLITUDE. */
export function synthesizeAlert(pack: SoundPack): Float64Array {
  const onsets = Array.from({length: pack.pulseCount}, (_, pulseIndex) =>
    pack.notes.map(note => ({
      note,
      startIndex: countSamples(pulseIndex * pack.pulseIntervalS + note.offsetS),
    })),
  ).flat();
  const noteSampleCount = countSamples(pack.noteDurationS);
  const samples = new Float64Array(
    Math.max(...onsets.map(onset => onset.startIndex)) + noteSampleCount,
  );
  for (const {note, startIndex} of onsets) {
    for (let index = 0; index < noteSampleCount; index++) {
      const timeS = index / SAMPLE_RATE_HZ;
      samples[startIndex + index] += computeAmplitude(pack, note, timeS);
    }
  }
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  return samples.map(value => (value * PEAK_AMPLITUDE) / peak);
}
