import { ExportScreen } from '@/features/export/ui/screens/ExportScreen';
import { removeSharedFiles } from '@/shared/files/shareFile';

import type { Wiring } from './wiring';

export const files: Wiring = {
  screens: { Export: ExportScreen },
  start: removeSharedFiles,
};
