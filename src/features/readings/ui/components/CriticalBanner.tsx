import type { ReactElement } from 'react';

import { Notice } from '@/shared/ui/Notice';

import { dangerOf, type Assessable } from '../../domain/assess';
import { criticalMessage } from '../../domain/category';

export function CriticalBanner({ reading }: { reading: Assessable }): ReactElement | null {
  const danger = dangerOf(reading);
  return danger ? <Notice tone="crimson" text={criticalMessage(danger)} /> : null;
}
