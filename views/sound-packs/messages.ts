import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('soundPacks', {
  title: 'Sound pack',
  tones: 'Tones',
  classic: 'Classic',
  chime: 'Chime',
  marimba: 'Marimba',
  sonar: 'Sonar',
  classicDetail: 'Clear, even beeps',
  chimeDetail: 'Bright bells',
  marimbaDetail: 'Warm wooden notes',
  sonarDetail: 'Echoing pings',
  voice: 'Voice',
  spokenAlert: 'Spoken alert',
  // Spoken while driving: two or three words.
  spokenPhrase: 'Closing fast',
  quotedPhrase: '“{phrase}”',
  preview: 'Preview {name}',
  soundOff: 'Sound is off. Nothing will play.',
  turnSoundOn: 'Turn sound on',
  footnote:
    'Alerts play even on silent, over your music. Without a voice for your language, the tone plays.',
});
