import {enUS} from './en-US';
import type {Catalog} from './en-US';

/** US English, except where British spelling or wording differs. */
export const enGB: Catalog = {
  ...enUS,
  'calibration.guidesTitle': 'Mark your bonnet',
  'calibration.guidesDescription':
    'Drag the line to the edge of your bonnet, then centre the guide on your lane. Tapping works too.',
  'calibration.laneDescription':
    'Drag the guide to the centre of your lane. Tapping works too.',
  'calibration.noHood': 'I can’t see the bonnet',
  'calibration.hoodLine': 'Edge of the bonnet',
  'calibration.laneGuide': 'Centre of your lane',
  'legal.licenses': 'Open-source licences',
  'legal.termsWarrantyText':
    'Gapline is provided as is. As far as the law allows, its publisher is not liable for loss or damage from relying on it. This doesn’t limit your rights as a consumer. Your app store’s standard licence terms also apply.',
  'legal.privacyCameraText':
    'Pictures are analysed in memory during setup and drives, then discarded. Nothing is recorded. Gapline doesn’t use the microphone or your photos.',
  'permissions.cameraText':
    'Measures the gap to the vehicle ahead. Pictures are analysed in memory and never saved.',
  'premium.cancelled': 'Purchase cancelled. You weren’t charged.',
  'settings.cbPalette': 'Colour-blind palette',
};
