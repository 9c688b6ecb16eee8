import type { ReactElement, ReactNode } from 'react';

import { Notice } from '@/shared/ui/Notice';

import { criticalMessage, type Danger } from '../../domain/category';

export function CriticalBanner({
  danger,
  children,
}: {
  danger: Danger | undefined;
  children?: ReactNode;
}): ReactElement | null {
  if (!danger) return null;
  return (
    <Notice tone="crimson" text={criticalMessage(danger)}>
      {children}
    </Notice>
  );
}
