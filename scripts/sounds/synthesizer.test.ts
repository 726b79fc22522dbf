import {readFileSync} from 'node:fs';
import path from 'node:path';
import {SOUND_PACK_IDS} from '../../services/audio';
import {SOUND_PACKS} from './soundPacks';
import {SAMPLE_RATE_HZ, synthesizeAlert} from './synthesizer';
import {encodeWav} from './wavEncoder';

function findPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

describe.each(SOUND_PACK_IDS)('the %s pack', soundPackId => {
  const samples = synthesizeAlert(SOUND_PACKS[soundPackId]);

  it('lasts about 1.5 s', () => {
    expect(Math.abs(samples.length / SAMPLE_RATE_HZ - 1.5)).toBeLessThan(0.1);
  });

  it('peaks at -1 dBFS', () => {
    expect(20 * Math.log10(findPeak(samples))).toBeCloseTo(-1, 1);
  });

  it('reaches full level after the first second', () => {
    expect(findPeak(samples.subarray(SAMPLE_RATE_HZ))).toBeGreaterThan(0.8);
  });

  it('starts and ends at zero amplitude', () => {
    expect(findPeak([samples[0], samples.at(-1)])).toBeLessThan(0.001);
  });

  it('matches the committed file', () => {
    const committedWav = readFileSync(
      path.join(__dirname, `../../assets/sounds/alert_${soundPackId}.wav`),
    );
    expect(encodeWav(samples, SAMPLE_RATE_HZ).equals(committedWav)).toBe(true);
  });
});
