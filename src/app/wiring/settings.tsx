import { DisclaimerScreen } from '@/features/settings/ui/screens/DisclaimerScreen';
import { SettingsScreen } from '@/features/settings/ui/screens/SettingsScreen';
import { TargetsScreen } from '@/features/settings/ui/screens/TargetsScreen';

import type { Wiring } from './wiring';

export const settings: Wiring = {
  screens: { Settings: SettingsScreen, Targets: TargetsScreen, Disclaimer: DisclaimerScreen },
};
