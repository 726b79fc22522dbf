import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('summary', {
  title: 'Drive summary',
  subtitle: '{date} · {vehicle}',
  medianGap: 'Median gap',
  notEnoughDataDetails:
    'Measuring the gap needs a vehicle ahead, a known speed and moving traffic.',
  belowThreshold: 'Below {gap}',
  coverage: 'Measured reliably',
  duration: 'Duration',
  distance: 'Distance',
  coverageNote: 'Empty roads and slow traffic count as not\u00a0measured.',
  awayTitle: 'Stopped automatically',
  awayDetails:
    'Gapline was in the background for more than {minutes} minutes, so the drive was saved.',
  interruptedTitle: 'Drive interrupted',
  interruptedDetails:
    'Gapline closed before you tapped Stop. The drive was saved up to that point.',
  cameraErrorTitle: 'The camera stopped working',
  cameraErrorDetails:
    'The drive was saved up to that point. Close other apps that use the camera, then start again.',
  modelErrorTitle: 'Vehicle detection stopped working',
  modelErrorDetails:
    'The drive was saved up to that point. Restart Gapline before your next drive.',
  movedTitle: 'Your phone moved',
  movedDetails: 'Recalibrate while parked, so that distances stay accurate.',
  recalibrate: 'Recalibrate',
  deleteDrive: 'Delete drive',
});
