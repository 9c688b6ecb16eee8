import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// What the Lock screen needs with large keys and an avatar.
const ROOMY_HEIGHT = 740;

/** True where the keys must be smaller for all of them to show. */
export function useShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < ROOMY_HEIGHT;
}
