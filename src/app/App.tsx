import './global.css';

import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/shared/hooks/queryClient';
import { ConfirmHost } from '@/shared/ui/confirm';
import { SnackbarHost } from '@/shared/ui/snackbar';
import { ThemeScope } from '@/shared/ui/theme/ThemeScope';
import { FONTS } from '@/shared/ui/theme/tokens';
import { useScheme } from '@/shared/ui/theme/useTheme';

import { CrashBoundary } from './CrashBoundary';
import { DatabaseGate } from './DatabaseGate';
import { Navigator } from './Navigator';
import { ProfileGate } from './ProfileGate';
import { Services } from './Services';

const FONT_FILES = {
  [FONTS.regular]: Poppins_400Regular,
  [FONTS.strong]: Poppins_500Medium,
  [FONTS.heavy]: Poppins_700Bold,
};

export function App(): ReactElement | null {
  const scheme = useScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps a font in when it arrives; a phone does not.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <ThemeScope>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <View className="flex-1 bg-line">
            <View
              role="main"
              className="w-full max-w-app flex-1 self-center overflow-hidden bg-page"
            >
              <CrashBoundary>
                <DatabaseGate>
                  <ProfileGate>
                    <Navigator />
                  </ProfileGate>
                  <Services />
                </DatabaseGate>
              </CrashBoundary>
              <SnackbarHost />
              <ConfirmHost />
            </View>
          </View>
        </ThemeScope>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
