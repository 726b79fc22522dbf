import {parseRecording} from './recordingSchema';
import {createRecording} from './sampleRecording';

function parseChanged(changeRecording) {
  const recording = createRecording(2);
  changeRecording(recording);
  return parseRecording(JSON.stringify(recording));
}

it('tells an update without speed from no update', () => {
  const {frames} = parseChanged(recording => {
    recording.frames[0].speedMps = null;
  });
  expect(frames.map(({speedMps}) => speedMps)).toEqual([null, undefined]);
});

it.each([
  ['camera', recording => delete recording.camera],
  ['camera.focalLengthPx', ({camera}) => (camera.focalLengthPx = 0)],
  ['calibration.hoodLineY', ({calibration}) => (calibration.hoodLineY = 80)],
  ['frames[1]', ({frames}) => (frames[1] = null)],
  ['frames[1]', ({frames}) => delete frames[1].detections],
  ['frames[1].timestampMs', ({frames}) => (frames[1].timestampMs = '100')],
  [
    'frames[1].detections[0].box',
    ({frames}) => frames[1].detections[0].box.pop(),
  ],
  [
    'frames[1].detections[0].label',
    ({frames}) => (frames[1].detections[0].label = 'bus'),
  ],
])('names the invalid field %s', (field, changeRecording) => {
  expect(() => parseChanged(changeRecording)).toThrow(`input.json: ${field} `);
});

it.each(['', '{"camera":', 'null', '[]'])('names the file for %j', jsonText => {
  expect(() => parseRecording(jsonText)).toThrow(/^input\.json: /);
});

it('refuses a number that overflows to infinity', () => {
  const jsonText = JSON.stringify(createRecording(1));
  expect(() =>
    parseRecording(jsonText.replace('"thresholdS":2', '"thresholdS":1e999')),
  ).toThrow('input.json: thresholdS ');
});
