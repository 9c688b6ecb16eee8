import { ChartsScreen } from '@/features/charts/ui/screens/ChartsScreen';

import type { Wiring } from './wiring';

export const charts: Wiring = { screens: { Charts: ChartsScreen } };
