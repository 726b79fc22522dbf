import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {createRecording} from '../../dev/recording/sampleRecording';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'gapline-replay-'));
});

afterEach(() => rmSync(directory, {recursive: true}));

function runReplay(args = [directory], workingDirectory = '') {
  return spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', path.join(__dirname, 'main.ts'), ...args],
    {encoding: 'utf8', env: {...process.env, INIT_CWD: workingDirectory}},
  );
}

function writeInput(text) {
  writeFileSync(path.join(directory, 'input.json'), text);
}

function writeImageRecording() {
  const recording = createRecording(2);
  for (const frame of recording.frames) {
    frame.image = 'frame.png';
  }
  writeInput(JSON.stringify(recording));
}

function writeImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: 'gray'}})
    .toColourspace('b-w')
    .toFile(path.join(directory, 'frame.png'));
}

const parseLines = stdout =>
  stdout
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));

function expectFailure(result, message) {
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
}

it("prints the monitor's sample for each frame", () => {
  writeInput(JSON.stringify(createRecording(30)));
  const samples = parseLines(runReplay().stdout);
  expect(samples).toHaveLength(30);
  expect(samples[29]).toMatchObject({
    timestampMs: 2900,
    state: 'followingClose',
    gapS: expect.closeTo(1.5, 1),
    alertFired: false,
  });
});

it('prints nothing but samples when it runs the model', async () => {
  writeImageRecording();
  await writeImage(1280, 720);
  const states = parseLines(runReplay().stdout).map(({state}) => state);
  expect(states).toEqual(['clearRoad', 'clearRoad']);
});

it("resolves a relative directory against the shell's", () => {
  writeInput(JSON.stringify(createRecording(1)));
  const result = runReplay([path.basename(directory)], tmpdir());
  expect(parseLines(result.stdout)).toHaveLength(1);
});

it('accepts input.json with a byte order mark', () => {
  writeInput(`\uFEFF${JSON.stringify(createRecording(1))}`);
  expect(parseLines(runReplay().stdout)).toHaveLength(1);
});

it('prints the usage without a directory', () => {
  expectFailure(runReplay([]), 'Usage:');
});

it('names a missing directory', () => {
  const missing = path.join(directory, 'missing');
  expectFailure(runReplay([missing]), `${missing}: no such directory`);
});

it('names a missing input.json', () => {
  expectFailure(runReplay(), 'input.json: no such file');
});

it('names the file and the field of an invalid value', () => {
  writeInput(JSON.stringify({...createRecording(1), thresholdS: -1}));
  expectFailure(
    runReplay(),
    `${path.join(directory, 'input.json')}: thresholdS`,
  );
});

it('names the field and the file of an unreadable image', () => {
  writeImageRecording();
  const imagePath = path.join(directory, 'frame.png');
  writeFileSync(imagePath, 'not an image');
  expectFailure(runReplay(), `frames[0].image: cannot read ${imagePath}`);
});

it("refuses an image that is not of the camera's size", async () => {
  writeImageRecording();
  await writeImage(64, 36);
  expectFailure(runReplay(), 'frames[0].image: frame.png is 64x36');
});
