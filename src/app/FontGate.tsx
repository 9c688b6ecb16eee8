import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';

import { ICON_FONT } from '@/shared/ui/Icon';
import { FONTS } from '@/shared/ui/theme/tokens';

const FONT_FILES = {
  [FONTS.regular]: Poppins_400Regular,
  [FONTS.strong]: Poppins_500Medium,
  [FONTS.heavy]: Poppins_700Bold,
  ...ICON_FONT,
};

export function FontGate({ children }: { children: ReactNode }): ReactNode {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error ? children : null;
}
