/** Left, top, right and bottom edges, in pixels of the upright camera frame. */
export type Box = readonly [number, number, number, number];

export type VehicleLabel = 'car' | 'truck' | 'motorcycle';

/** The pinhole model of the upright camera frame. */
export interface CameraIntrinsics {
  widthPx: number;
  heightPx: number;
  focalLengthPx: number;
  principalXPx: number;
  principalYPx: number;
}

export interface Detection {
  box: Box;
  label: VehicleLabel;
  score: number;
}

/** Statistics of the road region, each in 0..1. */
export interface ImageStatistics {
  meanLuma: number;
  saturatedRatio: number;
  rainScore: number;
}

/** The lead's image patch, aligned with its patch in an earlier frame. */
export interface LeadAlignment {
  /** The `leadTrackId` of the FrameConfig under which both patches were taken. */
  trackId: number;
  /** Where the lead is in this frame. */
  box: Box;
  /** The lead's size in this frame over its size `intervalMs` earlier. */
  scaleRatio: number;
  /** The standard deviation of log(scaleRatio), from the fit's residual. */
  scaleSigma: number;
  intervalMs: number;
  /** Normalised cross-correlation of the aligned patches, in -1..1. */
  correlation: number;
}

/** Everything that leaves the camera thread for one frame. It holds no pixels. */
export interface FrameObservation {
  timestampMs: number;
  camera: CameraIntrinsics;
  /** The part of the frame that the detector sees; boxes are clipped to it. */
  cropBox: Box;
  /** Null when the detector did not run on this frame. */
  detections: Detection[] | null;
  statistics: ImageStatistics;
  leadAlignment: LeadAlignment | null;
}

/** What the monitor tells the camera thread about the next frames. */
export interface FrameConfig {
  /** Null selects the principal point's row. */
  horizonRowPx: number | null;
  frameRateHz: number;
  leadBox: Box | null;
  leadTrackId: number | null;
}

/** The part of the frame that becomes the band. */
export interface Crop {
  box: Box;
  /** The band's first row in the frame resized to BAND_WIDTH_PX. */
  topRow: number;
}

/** The detector's two output tensors. */
export interface ModelOutputs {
  scores: Float32Array;
  distances: Float32Array;
}

export interface FrameInfo {
  timestampMs: number;
  camera: CameraIntrinsics;
  /** Width of the centred part of the frame that is resized to BAND_WIDTH_PX. */
  sourceWidthPx: number;
  config: FrameConfig;
}

/** Tells the caller which pixels to supply and whether to run the model on them. */
export interface FramePlan extends FrameInfo {
  crop: Crop;
  shouldRunDetector: boolean;
}

/** The band's pixels, and the part of the frame that they show. */
export interface Band {
  pixels: Float32Array;
  cropBox: Box;
}
