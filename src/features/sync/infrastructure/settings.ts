import { Platform } from 'react-native';

// Expo writes these values into the bundle, so each must be named in full.
export const SYNC_SETTINGS = {
  serverUrl: process.env.EXPO_PUBLIC_SYNC_URL?.replace(/\/+$/, '') ?? '',
  clientId:
    (Platform.OS === 'ios'
      ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID) ?? '',
  authorizationEndpoint:
    process.env.EXPO_PUBLIC_GOOGLE_AUTH_URL || 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: process.env.EXPO_PUBLIC_GOOGLE_TOKEN_URL || 'https://oauth2.googleapis.com/token',
};

export type SyncSettings = typeof SYNC_SETTINGS;

export const SYNC_CONFIGURED = SYNC_SETTINGS.serverUrl !== '' && SYNC_SETTINGS.clientId !== '';
