import { Children, type ReactNode } from 'react';

import { useGradualCount } from '@/shared/hooks/useGradualCount';

/** For what lies below the first screenful: it adds one child in each frame, instead of all at once. */
export function Gradually({ children }: { children: ReactNode }): ReactNode {
  const all = Children.toArray(children);
  return all.slice(0, useGradualCount(all.length + 1, 1) - 1);
}
