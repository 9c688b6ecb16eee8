import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { confirm } from '@/shared/ui/confirm';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameMoment } from '@/shared/utils/dateWords';

import { lastTagChange } from '../../application/undoTagChange';
import { describeEdit } from '../../domain/tagChange';
import { useTagUndo } from '../useTagChange';

/** The latest change to many readings' tags, which can be undone until the next. */
export function LastChangePanel(): ReactElement | null {
  const { data: last } = useProfileQuery(
    ['lastTagChange'],
    async (db, { id }) => (await lastTagChange.read(db, id)) ?? null,
  );
  const undo = useTagUndo();
  const { run, problem } = useAction(async (made: string) => {
    const message = `${made}. Whatever was changed since then stays as it is.`;
    if (await confirm({ title: 'Undo the last change?', message, action: 'Yes, undo it' }))
      await undo();
  });
  if (!last) return null;
  const made = describeEdit(last);
  return (
    <Panel
      title="Last change"
      action={{ label: 'Undo', spokenLabel: 'Undo the last change', onPress: () => run(made) }}
    >
      <ThemedText size="detail" colour="soft">
        {made} · {nameMoment(last.madeAt)}
      </ThemedText>
      <Problem text={problem} />
    </Panel>
  );
}
