import type {Box, Detection} from '../../vision/types';

// The Park-Miller generator's parameters.
const RANDOM_MODULUS = 2147483647;
const RANDOM_MULTIPLIER = 48271;

export interface NoiseOptions {
  /** A non-negative integer. Equal seeds give equal noise. */
  seed: number;
  /** The standard deviation of each box edge. */
  edgeSigmaPx: number;
  /** The probability that a detection is missing from a frame. */
  dropoutRatio: number;
}

export type DetectorNoise = (detections: Detection[]) => Detection[];

export function createDetectorNoise(options: NoiseOptions): DetectorNoise {
  let randomState = (options.seed % (RANDOM_MODULUS - 1)) + 1;

  function drawUniform(): number {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return randomState / RANDOM_MODULUS;
  }

  function perturbEdge(edgePx: number): number {
    const angleRad = 2 * Math.PI * drawUniform();
    const radius = Math.sqrt(-2 * Math.log(drawUniform()));
    return edgePx + options.edgeSigmaPx * radius * Math.cos(angleRad);
  }

  function perturbBox([left, top, right, bottom]: Box): Box {
    return [
      perturbEdge(left),
      perturbEdge(top),
      perturbEdge(right),
      perturbEdge(bottom),
    ];
  }

  return detections =>
    detections
      .map(detection => ({...detection, box: perturbBox(detection.box)}))
      .filter(() => drawUniform() >= options.dropoutRatio);
}
