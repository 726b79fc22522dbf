const NOT_LINKED = {platforms: {android: null, ios: null}};

module.exports = {
  // Read by `npx react-native-asset`.
  assets: [
    './assets/fonts/Inter-Regular.ttf',
    './assets/fonts/Inter-SemiBold.ttf',
    './assets/fonts/Inter-Bold.ttf',
    './node_modules/@ant-design/icons-react-native/fonts/antoutline.ttf',
  ],
  // react-native-asset cannot put a .wav in res/raw, so on Android the copyTones Gradle task does.
  iosAssets: [
    './assets/sounds/alert_chime.wav',
    './assets/sounds/alert_classic.wav',
    './assets/sounds/alert_marimba.wav',
    './assets/sounds/alert_sonar.wav',
  ],
  // Native halves of react-native-ui-lib components that the app does not use.
  dependencies: {
    // Registers three Android packages in one entry; the generated PackageList.java resolves only the first.
    'uilib-native': NOT_LINKED,
    'wix-react-native-text-size': NOT_LINKED,
  },
};
