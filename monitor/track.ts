import type {
  Box,
  Detection,
  LeadAlignment,
  VehicleLabel,
} from '../vision/types';
import {computeLevelBox} from './cameraGeometry';
import type {LevelBox, RoadView} from './cameraGeometry';
import {fuseEstimates} from './math';
import type {Estimate} from './math';
import {
  computeNominalRange,
  computeScalePrior,
  INITIAL_SHAPE,
  measureLateralPosition,
  measureShape,
  measureSize,
} from './vehicleSize';
import {
  correctPosition,
  correctVelocity,
  createVelocityFilter,
} from './velocityFilter';
import type {VelocityFilter} from './velocityFilter';

/** A new vehicle may be stopped or oncoming. */
const INITIAL_RANGE_RATE: Estimate = {value: 0, variance: 15 ** 2};
const INITIAL_LATERAL_RATE: Estimate = {value: 0, variance: 3 ** 2};
const LATERAL_NOISE_M = 0.15;
/** Added to an alignment's own error, for what its fit cannot see. */
const SCALE_NOISE_RATIO = 0.007;
/** Successive alignments share frames, so about this many count as one measurement. */
const ALIGNMENT_OVERLAP_COUNT = 3;
const MIN_RANGE_M = 1;

/** One vehicle over time. Its filters hold nominal lengths, so a change of scale is not a motion. */
export interface Track {
  id: number;
  box: Box;
  /** How far the pitch reading has moved the box down since the vehicle was last seen. */
  pitchShiftPx: number;
  /** The label with the highest sum of scores. */
  label: VehicleLabel;
  labelScores: Record<VehicleLabel, number>;
  detectionCount: number;
  lastDetectedMs: number;
  /** The latest detection or alignment. */
  lastSeenMs: number;
  /** The latest detection's box. */
  levelBox: LevelBox;
  shape: Estimate;
  range: VelocityFilter;
  /** From the camera's axis, positive to the right. */
  lateral: VelocityFilter;
  /** The logarithm of true over nominal lengths. */
  logScale: Estimate;
  /** What the ground plane says about logScale; null until it has been measured. */
  groundLogScale: Estimate | null;
}

export function createTrack(
  id: number,
  {box, label, score}: Detection,
  view: RoadView,
  timestampMs: number,
): Track {
  const level = computeLevelBox(box, view);
  const size = measureSize(level);
  const shape = fuseEstimates(INITIAL_SHAPE, measureShape(size));
  const range = computeNominalRange(size, shape.value);
  return {
    id,
    box,
    pitchShiftPx: 0,
    label,
    labelScores: {car: 0, truck: 0, motorcycle: 0, [label]: score},
    detectionCount: 1,
    lastDetectedMs: timestampMs,
    lastSeenMs: timestampMs,
    levelBox: level,
    shape,
    range: createVelocityFilter(range, INITIAL_RANGE_RATE),
    lateral: createVelocityFilter(
      {
        value: measureLateralPosition(level, range.value),
        variance: LATERAL_NOISE_M ** 2,
      },
      INITIAL_LATERAL_RATE,
    ),
    logScale: computeScalePrior(label, shape.value),
    groundLogScale: null,
  };
}

export function getNominalRange(track: Track): number {
  return Math.max(track.range.positionM, MIN_RANGE_M);
}

export function getScale(track: Track): number {
  return Math.exp(track.logScale.value);
}

/** Returns the range from the camera. */
export function getRange(track: Track): number {
  return getNominalRange(track) * getScale(track);
}

/** Positive when closing. */
export function getClosingRate(track: Track): Estimate {
  const scale = getScale(track);
  return {
    value: -track.range.velocityMps * scale,
    variance: track.range.velocityVariance * scale ** 2,
  };
}

export function applyDetection(
  track: Track,
  {box, label, score}: Detection,
  view: RoadView,
  timestampMs: number,
): void {
  track.box = box;
  track.pitchShiftPx = 0;
  track.detectionCount += 1;
  track.lastDetectedMs = timestampMs;
  track.lastSeenMs = timestampMs;
  track.labelScores[label] += score;
  if (track.labelScores[label] > track.labelScores[track.label]) {
    track.label = label;
  }

  track.levelBox = computeLevelBox(box, view);
  const size = measureSize(track.levelBox);
  track.shape = fuseEstimates(track.shape, measureShape(size));
  correctPosition(track.range, computeNominalRange(size, track.shape.value));
  correctPosition(track.lateral, {
    value: measureLateralPosition(track.levelBox, getNominalRange(track)),
    variance: LATERAL_NOISE_M ** 2,
  });
}

/** The change in image scale measures the range rate directly. */
export function applyAlignment(
  track: Track,
  {box, scaleRatio, scaleSigma, intervalMs}: LeadAlignment,
  timestampMs: number,
): void {
  const rangePerIntervalMps = getNominalRange(track) / (intervalMs / 1000);
  track.box = box;
  track.pitchShiftPx = 0;
  track.lastSeenMs = timestampMs;
  correctVelocity(track.range, {
    value: (1 - scaleRatio) * rangePerIntervalMps,
    variance:
      (SCALE_NOISE_RATIO ** 2 + ALIGNMENT_OVERLAP_COUNT * scaleSigma ** 2) *
      rangePerIntervalMps ** 2,
  });
}
