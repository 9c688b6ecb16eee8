import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.bpsugarlogbook.app';
const MINT = '#2FCCAC';

export default {
  name: 'BP Sugar Logbook',
  slug: 'blood-pressure-sugar-logbook',
  version: '1.0.0',
  scheme: APP_ID,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: MINT },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-sqlite',
    'expo-font',
    'expo-sharing',
    '@react-native-community/datetimepicker',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: MINT }],
    ['expo-notifications', { icon: './assets/notification.png', color: MINT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID opens a locked profile.' }],
  ],
} satisfies ExpoConfig;
