import {SCENE_CALIBRATION, SCENE_CAMERA} from '../simulation/projection';
import {readSequence} from './readSequence';

const INPUT_JSON = JSON.stringify({
  camera: SCENE_CAMERA,
  calibration: SCENE_CALIBRATION,
  thresholdS: 2,
  frames: [
    {
      timestampMs: 0,
      pitchDeg: 0,
      rollDeg: 0,
      yawRateDegPerS: 0,
      image: 'frames/0.jpg',
    },
  ],
});

function createFiles(textsByPath) {
  return Object.entries(textsByPath).map(([path, text]) => ({
    webkitRelativePath: `clip/${path}`,
    text: async () => text,
  }));
}

it('finds images by their path inside the directory', async () => {
  const files = createFiles({'input.json': INPUT_JSON, 'frames/0.jpg': ''});
  const {filesByPath} = await readSequence(files);
  expect(filesByPath.get('frames/0.jpg')).toBe(files[1]);
});

it.each([
  ['an empty directory', {}, 'The directory is empty'],
  [
    'a parent directory',
    {'a/input.json': INPUT_JSON},
    'clip has no input.json',
  ],
  ['invalid JSON', {'input.json': '{'}, 'clip/input.json: '],
  [
    'a missing image',
    {'input.json': INPUT_JSON},
    'frames[0].image names the missing file frames/0.jpg',
  ],
])('rejects %s', async (_, textsByPath, expectedMessage) => {
  await expect(readSequence(createFiles(textsByPath))).rejects.toThrow(
    expectedMessage,
  );
});
