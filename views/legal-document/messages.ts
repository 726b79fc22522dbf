import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

// The privacy messages say the same as PRIVACY-POLICY.md; change both together.
export const messages = defineScopedMessages('legal', {
  safety: 'Safety notice',
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  licenses: 'Open-source licenses',

  termsAidTitle: 'What Gapline is',
  termsAidText:
    'Gapline is an awareness aid, not a collision-avoidance system. Its numbers and alerts are estimates. It can be wrong, misses some vehicles, and never brakes or steers.',
  termsDriverTitle: 'You are the driver',
  termsDriverText:
    'You are responsible for driving safely and for following local law, including rules on phone mounts. Set up the app while parked, and don’t touch the phone while moving.',
  termsSubscriptionTitle: 'Premium subscriptions',
  termsSubscriptionText:
    'Your app store charges the price shown when you confirm. A subscription renews every week, month or year until you cancel it in your store account, at least 24 hours before it renews. Deleting the app doesn’t cancel it. Lifetime is one payment. Refunds are handled by your app store.',
  termsLapseTitle: 'When Premium ends',
  termsLapseText:
    'Live monitoring stays free and nothing is deleted. Older drives are locked, extra vehicles become read-only, and alerts return to the default tone.',
  termsWarrantyTitle: 'No warranty',
  termsWarrantyText:
    'Gapline is provided as is. As far as the law allows, its publisher is not liable for loss or damage from relying on it. This doesn’t limit your rights as a consumer. Your app store’s standard license terms also apply.',

  privacyLocalTitle: 'Everything stays on your phone',
  privacyLocalText:
    'Gapline has no account, cloud, analytics, ads or trackers. It collects no data about you and sends none.',
  privacyCameraTitle: 'Camera',
  privacyCameraText:
    'Pictures are analyzed in memory during setup and drives, then discarded. Nothing is recorded. Gapline doesn’t use the microphone or your photos.',
  privacyLocationTitle: 'Location and motion',
  privacyLocationText:
    'Location is used only for your speed, while the app is open. Your position is discarded at once and never stored. You can use the app without location. Motion sensors tell how the phone is tilted and turning.',
  privacyStorageTitle: 'What is stored',
  privacyStorageText:
    'Your settings, your vehicles and their calibration, a summary of each drive without its route, and your Premium status. They are excluded from cloud backups, and on Android also from transfers to a new phone.',
  privacyPurchasesTitle: 'Purchases',
  privacyPurchasesText:
    'Your app store handles payment under its own privacy policy. Gapline learns which product you own, never your name or payment details.',
  privacyVoiceTitle: 'Voice alerts',
  privacyVoiceText:
    'Voice alerts hand a fixed phrase to your phone’s speech engine. The phrase contains nothing about you.',
  privacyDeletionTitle: 'Deleting your data',
  privacyDeletionText:
    'You can delete any drive or vehicle in the app. Deleting the app removes all of its data. It doesn’t cancel a subscription, which you manage in your store account.',
  privacyContactTitle: 'Contact',
  privacyContactText:
    'Use the publisher’s contact details on Gapline’s page in your app store.',

  licensesIntro: 'Gapline is built on these open-source projects.',
});
