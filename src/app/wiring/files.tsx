import { ExportScreen } from '@/features/export/ui/screens/ExportScreen';
import { ImportScreen } from '@/features/import/ui/screens/ImportScreen';

import type { Wiring } from './wiring';

export const files: Wiring = {
  screens: { Export: ExportScreen, Import: ImportScreen },
};
