import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { formatDay } from '@/shared/utils/dateWords';

import type { DatedChange } from '../../domain/datedChanges';

const FIRST_CHANGES = 4;
const MORE_CHANGES = 20;

export function ChangesPanel({ changes }: { changes: readonly DatedChange[] }): ReactElement {
  const [count, setCount] = useState(FIRST_CHANGES);
  return (
    <Panel title="Changes">
      {changes.slice(0, count).map(({ day, text }, index) => (
        <InsetRow key={index} title={text} subtitle={formatDay(day)} />
      ))}
      {changes.length > count && (
        <ActionButton
          compact
          look="link"
          label="Show earlier changes"
          onPress={() => setCount(count + MORE_CHANGES)}
        />
      )}
    </Panel>
  );
}
