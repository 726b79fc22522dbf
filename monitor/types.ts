import type {Box, CameraIntrinsics, VehicleLabel} from '../vision/types';

export type Issue = 'dark' | 'glare' | 'rain' | 'tunnel' | 'moved' | 'noSpeed';

export type Confidence = 'high' | 'low' | 'none';

export type CoarseGap = 'close' | 'moderate' | 'clear';

/** The states that have a colour. */
export type GapZone = 'safe' | 'followingClose' | 'closingFast';

export type BannerState =
  GapZone | 'clearRoad' | 'slowTraffic' | 'distanceOnly' | 'noVisibility';

export interface Attitude {
  /** Positive nose up. */
  pitchDeg: number;
  /** Positive right side down. */
  rollDeg: number;
}

/** The camera's attitude against gravity, so it includes the road's grade. */
export interface MotionReading extends Attitude {
  /** Positive to the left. */
  yawRateDegPerS: number;
}

export interface Calibration {
  cameraHeightM: number;
  pitchDeg: number;
  rollDeg: number;
  /** The hood's edge as a fraction of the frame's height; 1 when no hood is visible. */
  hoodLineY: number;
  /** The lane's vanishing point as a fraction of the frame's width. */
  laneCenterX: number;
  /** Driving time from which cameraHeightM has been learned. */
  learnedDurationS: number;
}

export interface GapSample {
  timestampMs: number;
  state: BannerState;
  /** In word mode it is the coarse gap, which the screen hides. */
  gapS: number | null;
  /** From the front bumper to the lead, also when the screen hides the number. */
  distanceM: number | null;
  speedMps: number | null;
  /** Half-width of the 90 % interval of gapS. */
  uncertaintyS: number;
  confidence: Confidence;
  /** Positive when closing. */
  closingRateMps: number;
  issue: Issue | null;
  /** Set in word mode only. */
  coarseGap: CoarseGap | null;
  leadBox: Box | null;
  alertFired: boolean;
}

export interface TrackedVehicle {
  trackId: number;
  box: Box;
  label: VehicleLabel;
  distanceM: number;
  /** From the centre of the own lane, positive to the right. */
  lateralOffsetM: number;
  isLead: boolean;
}

export interface MonitorOutput {
  sample: GapSample;
  vehicles: TrackedVehicle[];
  /** Null until the first frame. */
  camera: CameraIntrinsics | null;
}

export interface LearningProgress {
  cameraHeightM: number;
  learnedDurationS: number;
  isComplete: boolean;
  /** What keeps learning from advancing now. */
  missingInput: 'speed' | 'vehicles' | null;
}

/** The aggregates of a drive; the only measurements that are stored. */
export interface DriveTotals {
  durationS: number;
  distanceDrivenM: number;
  medianGapS: number | null;
  /** Seconds in each of nine half-open 0.5 s bins; the last has no upper bound. */
  histogram: number[];
  belowThresholdS: number;
  reliableS: number;
  measuredS: number;
  alertsFired: number;
}
