import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/shared/ui/Notice';

import { dangerOf, type Assessable } from '../../domain/assess';
import { criticalMessage } from '../../domain/category';

export function CriticalBanner({
  reading,
  children,
}: {
  reading: Assessable;
  children?: ReactNode;
}): ReactElement | null {
  const danger = dangerOf(reading);
  if (!danger) return null;
  return (
    <Notice tone="crimson" text={criticalMessage(danger)}>
      {children}
    </Notice>
  );
}
