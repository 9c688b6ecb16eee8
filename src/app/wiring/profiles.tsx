import type { ReactElement } from 'react';

import { BackupScreen } from '@/features/backup/ui/screens/BackupScreen';
import { RestoreScreen } from '@/features/backup/ui/screens/RestoreScreen';
import { dataWiped, eraseLocksWithoutProfile } from '@/features/profiles/application/deleteData';
import { PinRequestHost } from '@/features/profiles/ui/components/PinRequestHost';
import { DeleteDataScreen } from '@/features/profiles/ui/screens/DeleteDataScreen';
import { FirstLaunchScreen } from '@/features/profiles/ui/screens/FirstLaunchScreen';
import { ForgotPinScreen } from '@/features/profiles/ui/screens/ForgotPinScreen';
import { NewPinScreen } from '@/features/profiles/ui/screens/NewPinScreen';
import { ProfilePicker } from '@/features/profiles/ui/screens/ProfilePicker';
import { ProfileSettingsScreen } from '@/features/profiles/ui/screens/ProfileSettingsScreen';
import { ProfilesScreen } from '@/features/profiles/ui/screens/ProfilesScreen';
import { FirstLaunchSignIn } from '@/features/sync/ui/components/FirstLaunchSignIn';
import { removeSharedFiles } from '@/shared/files/shareFile';
import { showFailure, showMessage } from '@/shared/ui/snackbar';

import type { Wiring } from './wiring';

const FirstRestore = ({ onBack }: { onBack: () => void }): ReactElement => (
  <RestoreScreen onBack={onBack} onRestored={(report) => showMessage(report)} />
);

/** What the gate shows while no profile is open. */
export const gateScreens = {
  FirstLaunch: (): ReactElement => (
    <FirstLaunchScreen RestoreScreen={FirstRestore}>
      <FirstLaunchSignIn />
    </FirstLaunchScreen>
  ),
  Picker: ProfilePicker,
  ForgotPin: ForgotPinScreen,
  NewPin: NewPinScreen,
};

export const profiles: Wiring = {
  screens: {
    Profiles: ProfilesScreen,
    ProfileSettings: ProfileSettingsScreen,
    DeleteData: DeleteDataScreen,
    Backup: BackupScreen,
  },
  start(db) {
    eraseLocksWithoutProfile(db).then(removeSharedFiles).catch(showFailure);
    return dataWiped.listen(removeSharedFiles);
  },
  Overlay: PinRequestHost,
};
