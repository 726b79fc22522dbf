import type {FrameObservation} from '../vision/types';
import {createRoadView} from './cameraGeometry';
import {findGroundContacts} from './groundContact';
import {createHeightLearner} from './heightLearner';
import {computeLanePosition} from './lanePosition';
import {computeBumperDistance, measureLead} from './lead';
import type {Lead} from './lead';
import {createLeadSelector} from './leadSelector';
import {toRadians} from './math';
import type {OwnMotion} from './motionTracker';
import {createMountEstimator} from './mountEstimator';
import type {OwnSpeed} from './speedTracker';
import {getRange} from './track';
import type {Track} from './track';
import {createTracker} from './tracker';
import type {FrameStep} from './trackPrediction';
import type {Calibration, LearningProgress, TrackedVehicle} from './types';
import {addGroundContact, estimateLogScale} from './vehicleScale';

export interface FrameContext {
  /** Since the previous frame; positive. */
  elapsedS: number;
  speed: OwnSpeed | null;
  motion: OwnMotion | null;
}

export interface RoadEstimate {
  vehicles: TrackedVehicle[];
  lead: Lead | null;
}

/** Turns boxes into vehicles with distances, and selects the lead. */
export interface RoadEstimator {
  update(observation: FrameObservation, context: FrameContext): RoadEstimate;
  isPhoneMoved(): boolean;
  getMountPitchDeg(): number;
  getLearningProgress(): LearningProgress;
}

function computeFrameStep(
  {elapsedS, motion}: FrameContext,
  previousMotion: OwnMotion | null,
): FrameStep {
  if (motion === null || previousMotion === null) {
    return {elapsedS, pitchRad: 0, yawRad: 0};
  }
  return {
    elapsedS,
    pitchRad: toRadians(motion.pitchDeg - previousMotion.pitchDeg),
    yawRad: toRadians(motion.yawRateDegPerS) * elapsedS,
  };
}

export function createRoadEstimator(
  calibration: Calibration,
  bumperOffsetM: number,
): RoadEstimator {
  const tracker = createTracker();
  const mount = createMountEstimator(calibration);
  const heightLearner = createHeightLearner(calibration);
  const leadSelector = createLeadSelector();
  let previousMotion: OwnMotion | null = null;
  let sinceDetectionS = 0;

  function updateTracks(
    observation: FrameObservation,
    context: FrameContext,
  ): Track[] {
    const view = createRoadView(observation, calibration, mount.getAttitude());
    const step = computeFrameStep(context, previousMotion);
    previousMotion = context.motion;
    return tracker.update(observation, view, step);
  }

  /** The vehicles locate the ground plane, and it corrects each vehicle's assumed size. */
  function updateGroundPlane(
    tracks: Track[],
    timestampMs: number,
    speed: OwnSpeed | null,
    elapsedS: number,
  ): void {
    const contacts = findGroundContacts(tracks, timestampMs);
    const pitchOffsetRad = toRadians(
      mount.getAttitude().pitchDeg - calibration.pitchDeg,
    );
    heightLearner.update(
      contacts,
      pitchOffsetRad,
      speed?.speedMps ?? null,
      elapsedS,
    );
    const plane = {
      cameraHeightM: heightLearner.getProgress().cameraHeightM,
      cameraHeightVariance: heightLearner.getHeightVariance(),
      horizonVariance: mount.getPitchVariance(),
    };
    contacts.forEach(contact => addGroundContact(contact, plane, elapsedS));
    for (const track of tracks) {
      track.logScale = estimateLogScale(track, plane);
    }
    mount.updateContacts(contacts, plane.cameraHeightM, speed, elapsedS);
  }

  function locateVehicles(
    tracks: Track[],
    timestampMs: number,
    {speed, motion}: FrameContext,
  ): RoadEstimate {
    const speedMps = speed?.speedMps ?? null;
    const path = {speedMps, yawRateDegPerS: motion?.meanYawRateDegPerS ?? 0};
    const candidates = tracks.map(track => ({
      track,
      position: computeLanePosition(track, path),
    }));
    const lead = leadSelector.selectLead(candidates, speedMps, timestampMs);
    return {
      vehicles: candidates.map(({track, position}) => ({
        trackId: track.id,
        box: track.box,
        label: track.label,
        distanceM: computeBumperDistance(getRange(track), bumperOffsetM),
        lateralOffsetM: position.offsetM,
        isLead: track === lead?.track,
      })),
      lead:
        lead &&
        measureLead(lead, {
          bumperOffsetM,
          speedMps,
          isHeightLearned: heightLearner.getProgress().isComplete,
        }),
    };
  }

  return {
    update(observation, context) {
      const {timestampMs, detections} = observation;
      const {elapsedS, speed, motion} = context;
      if (motion !== null) {
        mount.updateMotion(motion, speed, elapsedS);
      }
      const tracks = updateTracks(observation, context);
      sinceDetectionS += elapsedS;
      if (detections !== null) {
        updateGroundPlane(tracks, timestampMs, speed, sinceDetectionS);
        sinceDetectionS = 0;
      }
      return locateVehicles(tracks, timestampMs, context);
    },
    isPhoneMoved: mount.isMoved,
    getMountPitchDeg: () => mount.getAttitude().pitchDeg,
    getLearningProgress: heightLearner.getProgress,
  };
}
