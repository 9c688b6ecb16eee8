import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.bpsugarlogbook.app';
const MINT = '#2FCCAC';

const HEALTH_DATA = ['STEPS', 'WEIGHT', 'HEART_RATE', 'BLOOD_PRESSURE', 'BLOOD_GLUCOSE'];

export default {
  name: 'BP Sugar Logbook',
  slug: 'blood-pressure-sugar-logbook',
  version: '1.1.0',
  scheme: APP_ID,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Without it Focus, Sleep and the Scheduled Summary hold a reminder back.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: MINT },
    permissions: [
      // Without it a reminder can be an hour late.
      'android.permission.SCHEDULE_EXACT_ALARM',
      // The health link asks for each pair when its switch is turned on.
      ...HEALTH_DATA.flatMap((data) => [
        `android.permission.health.READ_${data}`,
        `android.permission.health.WRITE_${data}`,
      ]),
    ],
    blockedPermissions: [
      // Files come and go through the system's picker and share sheet.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // expo-screen-capture would notice screenshots with this. Its DETECT_SCREEN_CAPTURE must stay:
      // on Android 14 the library uses that as it starts, and it gives access to no picture.
      'android.permission.READ_MEDIA_IMAGES',
      // The app draws over no other, and receives no push messages.
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // The first plugin has the last word, and this one removes what others add.
    './plugins/withLocalRemindersOnly',
    './plugins/withoutAndroidBackup',
    // Health Connect needs Android 8. Built with the iOS 27 SDK, an app without scenes cannot start.
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } },
    ],
    'expo-sqlite',
    'expo-font',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: MINT }],
    ['expo-notifications', { icon: './assets/notification.png', color: MINT }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID opens a locked profile.' }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Bluetooth fetches the readings stored in your blood pressure or blood sugar meter.',
      },
    ],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription:
          'The kinds of reading that you choose are copied from Health into your logbook.',
        NSHealthUpdateUsageDescription:
          'Readings that you type into your logbook are added to Health, for the kinds that you choose.',
      },
    ],
  ],
} satisfies ExpoConfig;
