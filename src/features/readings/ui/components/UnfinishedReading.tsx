import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import { keptDraft } from '../../application/formMemory';
import { KINDS } from '../../domain/kinds';

/** Leads back to a reading that was half written when the app was closed. */
export function UnfinishedReading(): ReactElement | null {
  const navigation = useNavigation();
  const { data: type } = useProfileQuery(
    ['unfinishedReading'],
    async (db, { id }) => (await keptDraft().read(db, id))?.draft.type ?? null,
  );
  if (!type) return null;
  return (
    <Panel>
      <LinkRow
        icon="edit-3"
        title="Finish your reading"
        subtitle={`${KINDS[type].label}, not saved yet`}
        onPress={() => navigation.navigate('AddReading')}
      />
    </Panel>
  );
}
