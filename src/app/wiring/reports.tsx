import { ArticleScreen } from '@/features/learn/ui/screens/ArticleScreen';
import { LearnScreen } from '@/features/learn/ui/screens/LearnScreen';

import type { Wiring } from './wiring';

export const reports: Wiring = {
  screens: { Learn: LearnScreen, Article: ArticleScreen },
};
