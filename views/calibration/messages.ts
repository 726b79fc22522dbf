import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('calibration', {
  stepCount: 'Step {stepNumber} of {stepCount}',
  levelTitle: 'Level the phone',
  levelDescription:
    'Park on level ground. Turn the phone in its mount until the line sits flat inside the band.',
  startingCamera: 'Starting the camera…',
  // Rotate the phone anticlockwise or clockwise; these are not driving directions.
  turnLeft: 'Turn left',
  turnRight: 'Turn right',
  isLevel: 'Level',
  aimHigher: 'Aim higher',
  aimLower: 'Aim lower',
  horizonInView: 'Horizon in view',
  holdSteady:
    'Hold steady for {seconds, plural, one {# second} other {# seconds}}.',
  degrees: '{value, number}°',
  guidesTitle: 'Mark your hood',
  guidesDescription:
    'Drag the line to the edge of your hood, then center the guide on your lane. Tapping works too.',
  laneTitle: 'Mark your lane',
  laneDescription:
    'Drag the guide to the center of your lane. Tapping works too.',
  noHood: 'I can’t see the hood',
  hoodLine: 'Edge of the hood',
  hoodLineValue: '{percent} from the bottom',
  laneGuide: 'Center of your lane',
  laneGuideValue: '{percent} from the left',
  confirm: 'Confirm',
  learnTitle: 'Drive as usual',
  learnDescription:
    'Gapline learns your camera height during {seconds, plural, one {# second} other {# seconds}} above {speed}. No need to touch the phone.',
  // Sits under the number, inside a ring: about 16 characters a line.
  secondsLeft: '{seconds, plural, one {second left} other {seconds left}}',
  learning: 'Learning',
  needsSpeed: 'Waiting for a speed above {speed}',
  needsVehicles: 'Waiting for vehicles ahead',
  needsLocation: 'Learning needs precise location to read your speed.',
  allowLocation: 'Allow location',
  finishLater: 'Finish on my first drive',
  learnedTitle: 'All set',
  learnedDescription:
    '{vehicleName} is calibrated and ready for your next drive.',
  cameraPermissionTitle: 'Camera access is off',
  cameraPermissionDescription:
    'Gapline needs it to see the road. Nothing is recorded.',
  allowCamera: 'Allow camera',
  cameraFailureTitle: 'The camera stopped',
  cameraFailureDescription:
    'Close other apps that use the camera, then try again.',
  modelFailureTitle: 'Vehicle detection stopped',
  modelFailureDescription: 'Try again. If it keeps happening, restart Gapline.',
});
