import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/ui/EmptyState';
import { Panel } from '@/shared/ui/Panel';

export function MissingMedicine(): ReactElement {
  return (
    <Panel>
      <EmptyState icon="clock" text="This medicine is not in your logbook." />
    </Panel>
  );
}
