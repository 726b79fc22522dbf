import type {Box, FrameObservation} from '../vision/types';
import {clipBox} from './cameraGeometry';
import type {RoadView} from './cameraGeometry';
import {
  estimateLogScale,
  findGroundContacts,
  measureGroundScale,
} from './groundPlane';
import {createHeightLearner} from './heightLearner';
import {computeLaneOffset, createLeadSelector} from './leadSelector';
import {toRadians} from './math';
import type {OwnMotion} from './motionTracker';
import {createMountEstimator} from './mountEstimator';
import type {OwnSpeed} from './speedTracker';
import {getNominalRange, getRange, getScale} from './track';
import type {Track} from './track';
import {createTracker} from './tracker';
import type {Calibration, LearningProgress, TrackedVehicle} from './types';
import {computeScalePrior} from './vehicleSize';

const UNLEARNED_RANGE_SIGMA = 0.04;

export interface Lead {
  trackId: number;
  box: Box;
  distanceM: number;
  distanceVariance: number;
  /** From the box's size alone, which holds when the ground plane does not. */
  sizeDistanceM: number;
  closingRateMps: number;
  closingRateVariance: number;
}

export interface RoadEstimate {
  vehicles: TrackedVehicle[];
  lead: Lead | null;
  isPhoneMoved: boolean;
}

export interface FrameContext {
  elapsedS: number;
  speed: OwnSpeed | null;
  motion: OwnMotion | null;
}

export interface RoadEstimator {
  update(observation: FrameObservation, context: FrameContext): RoadEstimate;
  getMountPitchDeg(): number;
  getLearningProgress(): LearningProgress;
}

/** Turns boxes into vehicles with distances, and selects the lead. */
export function createRoadEstimator(
  calibration: Calibration,
  bumperOffsetM: number,
): RoadEstimator {
  const tracker = createTracker();
  const mount = createMountEstimator(calibration);
  const heightLearner = createHeightLearner(calibration);
  const leadSelector = createLeadSelector();
  let previousMotion: OwnMotion | null = null;
  let undetectedS = 0;

  function createView(
    {camera, cropBox}: FrameObservation,
    motion: OwnMotion | null,
  ): RoadView {
    const {pitchDeg, rollDeg} = mount.getAttitude();
    const aboveHoodBox: Box = [
      0,
      0,
      camera.widthPx,
      calibration.hoodLineY * camera.heightPx,
    ];
    return {
      camera,
      pitchDeg: pitchDeg + (motion?.bodyPitchDeg ?? 0),
      rollDeg,
      laneCenterX: calibration.laneCenterX,
      visibleBox: clipBox(cropBox, aboveHoodBox) ?? aboveHoodBox,
    };
  }

  function describeLead(track: Track, box: Box): Lead {
    const scale = getScale(track);
    const rangeM = getRange(track);
    const prior = computeScalePrior(track.label, track.shape.value);
    const unlearnedVariance = heightLearner.getProgress().isComplete
      ? 0
      : UNLEARNED_RANGE_SIGMA ** 2;
    return {
      trackId: track.id,
      box,
      distanceM: Math.max(rangeM - bumperOffsetM, 0),
      distanceVariance:
        (track.logScale.variance + unlearnedVariance) * rangeM ** 2 +
        track.range.positionVariance * scale ** 2,
      sizeDistanceM: Math.max(
        getNominalRange(track) * Math.exp(prior.value) - bumperOffsetM,
        0,
      ),
      closingRateMps: -track.range.velocityMps * scale,
      closingRateVariance: track.range.velocityVariance * scale ** 2,
    };
  }

  return {
    update(observation, {elapsedS, speed, motion}) {
      if (motion !== null) {
        mount.updateMotion(motion, speed, elapsedS);
      }
      const view = createView(observation, motion);
      const pitchChangeDeg =
        motion && previousMotion
          ? motion.pitchDeg - previousMotion.pitchDeg
          : 0;
      previousMotion = motion;
      const tracks = tracker
        .update(
          observation,
          view,
          elapsedS,
          toRadians(pitchChangeDeg) * view.camera.focalLengthPx,
        )
        .filter(track => clipBox(track.box, view.visibleBox) !== null);

      const contacts = findGroundContacts(tracks, observation.timestampMs);
      const speedMps = speed?.speedMps ?? null;
      heightLearner.update(
        contacts,
        toRadians(mount.getAttitude().pitchDeg - calibration.pitchDeg),
        speedMps,
        elapsedS,
      );
      undetectedS += elapsedS;
      if (observation.detections !== null && undetectedS > 0) {
        const {cameraHeightM} = heightLearner.getProgress();
        for (const contact of contacts) {
          measureGroundScale(
            contact,
            cameraHeightM,
            mount.getPitchVariance() * toRadians(1) ** 2,
            undetectedS,
          );
        }
        mount.updateContacts(contacts, cameraHeightM, undetectedS);
        undetectedS = 0;
      }
      for (const track of tracks) {
        track.logScale = estimateLogScale(
          track,
          heightLearner.getHeightVariance(),
        );
      }

      const path = {speedMps, yawRateDegPerS: motion?.yawRateDegPerS ?? 0};
      const leadTrack = leadSelector.selectLead(tracks, path);
      return {
        vehicles: tracks.map(track => ({
          trackId: track.id,
          box: track.box,
          label: track.label,
          distanceM: Math.max(getRange(track) - bumperOffsetM, 0),
          lateralOffsetM: computeLaneOffset(track, path),
          isLead: track === leadTrack,
        })),
        lead: leadTrack && describeLead(leadTrack, leadTrack.box),
        isPhoneMoved: mount.isMoved(),
      };
    },
    getMountPitchDeg: () => mount.getAttitude().pitchDeg,
    getLearningProgress: heightLearner.getProgress,
  };
}
