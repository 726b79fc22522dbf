import {FRAME_RATE_HZ} from '../../vision/frameConfig';
import {SCENE_CALIBRATION, SCENE_CAMERA} from '../simulation/projection';
import {SCENES} from '../simulation/scenes';
import {simulateDrive} from '../simulation/simulateDrive';
import type {Recording} from './recordingSchema';

/** Returns a box-only recording of a lead 30 m ahead at 20 m/s, for tests. */
export function createRecording(frameCount: number): Recording {
  const frames = simulateDrive(SCENES.followingClose, {
    durationS: frameCount / FRAME_RATE_HZ,
    frameRateHz: FRAME_RATE_HZ,
  });
  return {
    camera: {...SCENE_CAMERA},
    calibration: {...SCENE_CALIBRATION},
    thresholdS: 2,
    frames: frames.map(({timestampMs, motion, speedMps, observation}) => ({
      timestampMs,
      ...motion,
      speedMps,
      meanLuma: observation?.statistics.meanLuma,
      detections: observation?.detections?.map(detection => ({
        ...detection,
        box: [...detection.box],
      })),
    })),
  };
}
