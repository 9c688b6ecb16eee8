import { requireNativeModule } from 'expo';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const ANDROID_13 = 33;
const FULL_BLUR = 1;

/** See `modules/recents-picture`. */
const recentsPicture = (): { setShown(shown: boolean): Promise<void> } =>
  requireNativeModule('RecentsPicture');

/** A cover that JavaScript draws can come after the system has taken its picture of the app. */
export async function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS !== 'android') {
    return hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  if (Platform.Version >= ANDROID_13) return recentsPicture().setShown(!hidden);
  // An older Android has only the flag that also stops screenshots.
  return hidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}
