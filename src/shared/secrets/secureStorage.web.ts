// A browser has no keychain; this is its local storage.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
