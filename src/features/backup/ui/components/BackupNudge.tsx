import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { formatDay } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

export function BackupNudge({ since }: { since: Day }): ReactElement {
  const navigation = useNavigation();
  return (
    <Panel>
      <LinkRow
        icon="archive"
        tone="yellow"
        title="Time for a backup"
        subtitle={`Some readings since ${formatDay(since)} are not backed up`}
        onPress={() => navigation.navigate('Backup')}
      />
    </Panel>
  );
}
