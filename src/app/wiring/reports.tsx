import { ArticleScreen } from '@/features/learn/ui/screens/ArticleScreen';
import { LearnScreen } from '@/features/learn/ui/screens/LearnScreen';
import { ReportsScreen } from '@/features/reports/ui/screens/ReportsScreen';

import type { Wiring } from './wiring';

export const reports: Wiring = {
  screens: { Reports: ReportsScreen, Learn: LearnScreen, Article: ArticleScreen },
};
