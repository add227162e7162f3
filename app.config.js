const { version } = require('./package.json');

const APPLICATION_ID = 'app.dormer.mobile';
const NIGHT_BLUE = '#0F1F3D';
const AMBER = '#F5A524';
const CALENDAR_PURPOSE = 'Dormer adds a confirmed showing to your calendar when you ask it to.';
const CAMERA_PURPOSE = 'Dormer uses the camera to photograph your approval letter.';

const collectedDataTypes = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'CoarseLocation',
  'SearchHistory',
  'ProductInteraction',
  'EmailsOrTextMessages',
  'PhotosorVideos',
  'OtherFinancialInfo',
  'OtherUserContent',
];
const personalizingDataTypes = ['SearchHistory', 'ProductInteraction', 'OtherUserContent'];

/** The reason codes that React Native and the Expo modules declare in their own manifests. */
const accessReasonsByCategory = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: collectedDataTypes.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
      ...(personalizingDataTypes.includes(type)
        ? ['NSPrivacyCollectedDataTypePurposeProductPersonalization']
        : []),
    ],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(accessReasonsByCategory).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Dormer',
  slug: 'dormer',
  scheme: 'dormer',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The cache holds offers and messages, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/monochrome-icon.png',
      backgroundColor: NIGHT_BLUE,
    },
    // Libraries request these. Finding a ZIP code needs only the coarse location, the system's photo
    // picker and event editor need no permission, and the app uses no biometrics or local alarms.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-asset',
    'expo-status-bar',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 128, backgroundColor: NIGHT_BLUE },
    ],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: AMBER, defaultChannel: 'default' },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: CALENDAR_PURPOSE,
        writeOnlyCalendarPermission: CALENDAR_PURPOSE,
        remindersPermission: false,
      },
    ],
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
