import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import { KINDS } from '../../domain/kinds';
import type { KeptDraft } from '../../domain/keptDraft';

/** Leads back to a reading that was half written when the app was closed. */
export function UnfinishedReading({ kept }: { kept: KeptDraft }): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel>
      <LinkRow
        icon="edit-3"
        title="Finish your reading"
        subtitle={`${KINDS[kept.draft.type].label}, not saved yet`}
        onPress={() => navigation.navigate('AddReading', { finish: kept.id })}
      />
    </Panel>
  );
}
