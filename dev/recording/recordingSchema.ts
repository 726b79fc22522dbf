import {array, number, object, string, tuple, type InferType} from 'yup';
import type {VehicleLabel} from '../../vision/types';
import {parseJson} from './parseJson';

export const RECORDING_FILE_NAME = 'input.json';

const VEHICLE_LABELS: VehicleLabel[] = ['car', 'truck', 'motorcycle'];

// JSON.parse turns a literal such as 1e999 into Infinity.
const finiteNumber = number().test('finite', '${path} must be finite', value =>
  Number.isFinite(value ?? 0),
);
export const requiredNumber = finiteNumber.required();
const positiveNumber = requiredNumber.positive();
const fraction = number().min(0).max(1);

export const boxSchema = tuple([
  requiredNumber,
  requiredNumber,
  requiredNumber,
  requiredNumber,
]);

const detectionSchema = object({
  box: boxSchema.required(),
  label: string().oneOf(VEHICLE_LABELS).required(),
  score: requiredNumber,
});

const frameSchema = object({
  timestampMs: requiredNumber,
  pitchDeg: requiredNumber,
  rollDeg: requiredNumber,
  yawRateDegPerS: requiredNumber,
  /** Absent between location updates; null for an update without speed. */
  speedMps: finiteNumber.nullable(),
  image: string().min(1),
  meanLuma: fraction,
  detections: array(detectionSchema),
}).test(
  'has-content',
  '${path} must have either image, or meanLuma and detections',
  frame =>
    frame?.image !== undefined ||
    (frame?.meanLuma !== undefined && frame.detections !== undefined),
);

const recordingSchema = object({
  camera: object({
    widthPx: positiveNumber.integer(),
    heightPx: positiveNumber.integer(),
    focalLengthPx: positiveNumber,
    principalXPx: requiredNumber,
    principalYPx: requiredNumber,
  }).required(),
  calibration: object({
    cameraHeightM: positiveNumber,
    pitchDeg: requiredNumber,
    rollDeg: requiredNumber,
    hoodLineY: fraction.required(),
    laneCenterX: fraction.required(),
    bumperOffsetM: finiteNumber.min(0),
  }).required(),
  thresholdS: positiveNumber,
  frames: array(frameSchema).required(),
}).label('the top-level value');

/** The content of input.json: what a phone would know during a drive. */
export type Recording = InferType<typeof recordingSchema>;
export type RecordedFrame = Recording['frames'][number];

export function parseRecording(
  jsonText: string,
  fileName: string = RECORDING_FILE_NAME,
): Recording {
  return parseJson(jsonText, recordingSchema, fileName);
}

export function hasImages({frames}: Recording): boolean {
  return frames.some(frame => frame.image !== undefined);
}
