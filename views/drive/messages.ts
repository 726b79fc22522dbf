import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('drive', {
  // The banner: read at a glance, so as short as the language allows.
  starting: 'Starting camera…',
  safe: 'Safe following distance',
  followingClose: 'Following close',
  closingFast: 'Closing fast',
  clearRoad: 'Clear road',
  slowTraffic: 'Slow traffic',
  distanceOnly: 'Speed unavailable',
  noVisibility: "Can't see the road",

  // One short word each, for the size of the gap: close is near, and clear is far.
  close: 'Close',
  moderate: 'Moderate',
  clear: 'Clear',

  // Chips of at most about 50 characters.
  dark: 'Too dark to measure precisely',
  glare: 'Glare is blinding the camera',
  rain: 'Rain is blurring the view',
  tunnel: 'In a tunnel · gap is approximate',
  moved: 'Phone moved — recalibrate after stopping',
  noSpeed: 'No speed from location',
  lowBattery: 'Battery low · plug in your phone',
  hot: 'Phone is hot · measuring less often',
  learning: 'Learning your vehicle',
  learningNeedsSpeed: 'Learning resumes above {speed}',
  learningNeedsVehicles: 'Learning needs vehicles ahead',

  gestureHint: 'Tap to switch view · hold to mute',

  // One short word.
  stop: 'Stop',

  // For screen readers only.
  gapLabel: 'Time gap: {value}',
  uncertainGapLabel: 'Time gap: {value}, plus or minus {uncertainty}',
  distanceLabel: 'Distance: {value}',
  speedLabel: 'Speed: {value}',
  unavailable: 'not available',
  cameraView: 'Camera view',
  roadView: 'Road view',
  showCameraView: 'Switch to Camera view',
  showRoadView: 'Switch to Road view',
  turnSoundOff: 'Turn sound off',
  turnSoundOn: 'Turn sound on',
  soundOff: 'Sound off',
  soundOn: 'Sound on',
});
