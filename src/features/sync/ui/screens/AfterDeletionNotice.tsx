import type { ReactNode } from 'react';

import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { showFailure } from '@/shared/ui/snackbar';
import { ThemedText } from '@/shared/ui/ThemedText';

import { forgetDeletedNames } from '../../application/deletedElsewhere';
import { describeDeleted } from '../../domain/wording';
import { deletedNames } from '../../infrastructure/accountState';

/** Says why a logbook has gone, if sync took it away, before it shows its children. */
export function AfterDeletionNotice({ children }: { children: ReactNode }): ReactNode {
  const db = useDb();
  const query = useDbQuery(
    ['sync', 'deleted'],
    async (db) => (await deletedNames.read(db)) ?? null,
  );
  if (query.isPending) return null;
  if (!query.data) return children;
  return (
    <Page title="Logbook deleted">
      <Panel>
        <ThemedText>{describeDeleted(query.data)}</ThemedText>
        <ActionButton label="Continue" onPress={() => forgetDeletedNames(db).catch(showFailure)} />
      </Panel>
    </Page>
  );
}
