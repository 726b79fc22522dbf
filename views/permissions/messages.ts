import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('permissions', {
  title: 'Two permissions',
  subtitle: 'Both are used only while the app is\u00a0open.',
  cameraRequiredTitle: 'Camera needed',
  cameraRequiredSubtitle: 'Gapline can’t measure the gap without it.',
  cameraTitle: 'Camera',
  cameraText:
    'Measures the gap to the vehicle ahead. Pictures are analyzed in memory and never saved.',
  cameraBlocked: 'Blocked',
  cameraBlockedHelp:
    'To start a drive, allow the camera in your phone’s Settings.',
  locationTitle: 'Location, for speed only',
  locationText:
    'Turns distance into seconds. Your position is never stored. Without it you see Close, Moderate or Clear.',
  locationDenied: 'Not allowed',
  locationDeniedHelp:
    'To see seconds and speed, allow location in your phone’s Settings.',
  locationApproximate: 'Approximate only',
  locationApproximateHelp:
    'Speed needs precise location. Turn it on in your phone’s Settings.',
  granted: 'Granted',
  grant: 'Grant',
  actionLabel: '{action}: {permission}',
  continue: 'Continue',
  continueWithoutSpeed: 'Continue without speed',
  notNow: 'Not now',
});
