import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { confirm } from '@/shared/ui/confirm';
import { InsetRow, LinkRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';

import { requestAccessToAll } from '../../application/access';
import { deleteAllData } from '../../application/deleteData';
import { useProfiles } from '../useLocks';

export function DeleteDataScreen({ warning }: { warning?: string }): ReactElement {
  const db = useDb();
  const navigation = useNavigation();
  const names = useProfiles().data?.map(({ name }) => name);
  const wipe = useAction(async () => {
    const sure = await confirm({
      title: 'Delete all data on this phone?',
      message:
        `${warning ?? ''} This cannot be undone. You will need the PIN of each locked profile.`.trim(),
      action: 'Delete',
      destructive: true,
    });
    if (sure && (await requestAccessToAll(db))) await deleteAllData(db);
  });

  return (
    <Page title="Delete data" onBack={navigation.goBack}>
      <Panel title="Deleted from this phone">
        <InsetRow icon="users" tone="red" title="Every profile" subtitle={names?.join(', ')} />
        <InsetRow
          icon="list"
          tone="red"
          title="Everything in them"
          subtitle="Readings, notes, medicines, reminders and PINs"
        />
      </Panel>
      <Panel title="Not deleted">
        <InsetRow
          icon="cloud"
          title="Copies elsewhere"
          subtitle="Files you saved or shared, your sync account, and readings sent to your health app"
        />
        <LinkRow
          icon="archive"
          title="Back up first"
          subtitle="A backup file can bring everything back"
          onPress={() => navigation.navigate('Backup')}
        />
      </Panel>
      {warning && <Notice tone="yellow" icon="cloud-off" text={warning} />}
      <Problem text={wipe.problem} />
      <ActionButton
        look="danger"
        icon="trash-2"
        label="Delete all data"
        busy={wipe.busy}
        onPress={wipe.run}
      />
    </Page>
  );
}
