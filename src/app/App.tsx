import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/shared/hooks/queryClient';
import { ConfirmHost } from '@/shared/ui/confirm';
import { AwayCover } from '@/shared/ui/privatePage';
import { SnackbarHost } from '@/shared/ui/snackbar';
import { ThemeScope } from '@/shared/ui/theme/ThemeScope';
import { useScheme } from '@/shared/ui/theme/useTheme';

import { AfterRescue } from './AfterRescue';
import { CrashBoundary } from './CrashBoundary';
import { DatabaseGate } from './DatabaseGate';
import { FontGate } from './FontGate';
import { Navigator } from './Navigator';
import { ProfileGate } from './ProfileGate';
import { Services } from './Services';

export function App(): ReactElement {
  const scheme = useScheme();
  return (
    <FontGate>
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
                    <Services />
                    <AfterRescue>
                      <ProfileGate>
                        <Navigator />
                      </ProfileGate>
                    </AfterRescue>
                  </DatabaseGate>
                </CrashBoundary>
                <SnackbarHost />
                <ConfirmHost />
                <AwayCover />
              </View>
            </View>
          </ThemeScope>
        </QueryClientProvider>
      </SafeAreaProvider>
    </FontGate>
  );
}
