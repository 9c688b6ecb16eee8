import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useScreenShown } from './useScreenShown';

/** Takes Android's Back from the navigator while this screen is shown and `onBack` is given. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const shown = useScreenShown();
  useEffect(() => {
    if (Platform.OS !== 'android' || !shown || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [shown, onBack]);
}
