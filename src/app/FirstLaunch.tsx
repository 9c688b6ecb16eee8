import type { ReactElement } from 'react';

import { RestoreScreen } from '@/features/backup/ui/screens/RestoreScreen';
import { FirstLaunchScreen } from '@/features/profiles/ui/screens/FirstLaunchScreen';
import { FirstLaunchSignIn } from '@/features/sync/ui/components/FirstLaunchSignIn';
import { showMessage } from '@/shared/ui/snackbar';

const FirstRestore = ({ onBack }: { onBack: () => void }): ReactElement => (
  <RestoreScreen onBack={onBack} onRestored={(report) => showMessage(report)} />
);

export const FirstLaunch = (): ReactElement => (
  <FirstLaunchScreen RestoreScreen={FirstRestore}>
    <FirstLaunchSignIn />
  </FirstLaunchScreen>
);
