import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { OpenProfileContext } from '@/features/profiles/ui/useOpenProfile';
import { queryClient } from '@/shared/hooks/queryClient';
import { DbContext } from '@/shared/hooks/useDb';
import { ConfirmHost } from '@/shared/ui/confirm';
import { SnackbarHost } from '@/shared/ui/snackbar';

queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
});

/** Renders a screen for the open profile of a `testLogbook()`. */
export function renderScreen(screen, { db, profile }) {
  queryClient.clear();
  return render(
    <QueryClientProvider client={queryClient}>
      <DbContext value={db}>
        <OpenProfileContext value={profile}>
          <NavigationContainer>{screen}</NavigationContainer>
        </OpenProfileContext>
        <SnackbarHost />
        <ConfirmHost />
      </DbContext>
    </QueryClientProvider>,
  );
}
