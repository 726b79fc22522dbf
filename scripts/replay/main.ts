// Prints one JSON line per frame of a recording. See docs/replay.md.
import {parseArgs} from 'node:util';
import {runNodeDetector} from './nodeDetector';
import {readRecording, resolveDirectory} from './recordingFiles';
import {replayRecording} from './replayRecording';
import {runCommand} from './runCommand';

runCommand(async () => {
  const {positionals} = parseArgs({allowPositionals: true});
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run --silent replay -- DIRECTORY');
  }
  const directory = resolveDirectory(positionals[0]);
  const frames = replayRecording({
    directory,
    recording: readRecording(directory),
    runDetector: runNodeDetector,
  });
  for await (const {sample} of frames) {
    process.stdout.write(`${JSON.stringify(sample)}\n`);
  }
});
