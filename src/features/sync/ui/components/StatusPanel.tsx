import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { nameDay, nameMoment } from '@/shared/utils/dateWords';

import { hasUnsent } from '../../application/nextRequest';
import { syncNow, useSyncActivity } from '../../application/syncNow';
import type { Account } from '../../domain/account';

const STATES = {
  idle: { title: 'Up to date', icon: 'check', tone: 'green' },
  off: {
    title: 'This logbook does not sync',
    subtitle: 'You can turn it on below',
    icon: 'cloud-off',
    tone: 'grey',
  },
  behind: { title: 'Not up to date yet', icon: 'download-cloud', tone: 'yellow' },
  waiting: { title: 'Some changes are not sent yet', icon: 'upload-cloud', tone: 'yellow' },
  syncing: { title: 'Syncing…', icon: 'refresh-cw', tone: 'blue' },
  error: { title: 'Sync failed', icon: 'cloud-off', tone: 'red' },
} as const;

function restingState(account: Account, profileId: string, unsent?: boolean): keyof typeof STATES {
  if (!account.choices[profileId]) return 'off';
  if (unsent) return 'waiting';
  return account.lastSyncAt && !account.unfinished && !account.failingSince ? 'idle' : 'behind';
}

export function StatusPanel({ account }: { account: Account }): ReactElement {
  const db = useDb();
  const today = useCurrentDay();
  const activity = useSyncActivity();
  const unsent = useDbQuery(['sync', 'unsent'], hasUnsent).data;
  const resting = restingState(account, useOpenProfile().id, unsent);
  const last = account.lastSyncAt;
  return (
    <Panel title="Status">
      <InsetRow
        subtitle={
          last ? `Last sync: ${nameMoment(last, (day) => nameDay(day, today))}` : 'Not synced yet'
        }
        {...STATES[activity.status === 'idle' ? resting : activity.status]}
      />
      {activity.status === 'error' && (
        <Notice tone="red" text={`${activity.problem} Your logbook is safe on this phone.`}>
          <ActionButton compact label="Retry" onPress={() => syncNow(db)} />
        </Notice>
      )}
      <ActionButton
        look={activity.status === 'error' ? 'quiet' : 'main'}
        icon="refresh-cw"
        label="Sync"
        busy={activity.status === 'syncing'}
        onPress={() => syncNow(db)}
      />
    </Panel>
  );
}
