import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { formatDay } from '@/shared/utils/dateWords';

import { backupDueSince } from '../../application/backupDue';

/** Shows nothing until 30 days of readings are in no backup. */
export function BackupNudge(): ReactElement | null {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const since = useProfileQuery(['backupDue', today], (db, { id }) =>
    backupDueSince(db, id, today),
  ).data;
  if (!since) return null;
  return (
    <Panel>
      <LinkRow
        icon="archive"
        tone="yellow"
        title="Time for a backup"
        subtitle={`Readings since ${formatDay(since)} are in no backup file`}
        onPress={() => navigation.navigate('Backup')}
      />
    </Panel>
  );
}
