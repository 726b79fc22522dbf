import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {SOUND_PACK_IDS} from '../../services/audio';
import {SOUND_PACKS} from './soundPacks';
import {SAMPLE_RATE_HZ, synthesizeAlert} from './synthesizer';
import {encodeWav} from './wavEncoder';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

for (const soundPackId of SOUND_PACK_IDS) {
  const samples = synthesizeAlert(SOUND_PACKS[soundPackId]);
  const outputPath = path.join(OUTPUT_DIRECTORY, `alert_${soundPackId}.wav`);
  writeFileSync(outputPath, encodeWav(samples, SAMPLE_RATE_HZ));
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}
