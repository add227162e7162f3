const { version } = require('./package.json');

const APPLICATION_ID = 'app.dormer.mobile';
const CAMERA_PURPOSE = 'Dormer uses the camera to photograph your approval letter.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dormer',
  slug: 'dormer',
  scheme: 'dormer',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-asset',
    'expo-notifications',
    'expo-splash-screen',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Dormer lets you choose a photo of your approval letter.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Dormer uses your location to start your search nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.DORMER_API_URL },
};
