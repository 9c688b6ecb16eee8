import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useProfiles } from '@/features/profiles/ui/useLocks';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Notice } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';

import { ArrivalNotice } from '../components/ArrivalNotice';
import { CreateBackupPanel } from '../components/CreateBackupPanel';
import { UndoReplaceRow } from '../components/UndoReplaceRow';
import { RestoreScreen } from './RestoreScreen';

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const [restoring, setRestoring] = useState(false);
  const [arrivedIds, setArrivedIds] = useState<string[]>([]);
  const [report, setReport] = useState<string>();
  useAnnouncement(report);

  if (restoring) {
    const finish = (outcome?: string, absentIds: string[] = []): void => {
      setArrivedIds(absentIds);
      setReport(outcome);
      setRestoring(false);
    };
    return <RestoreScreen onBack={() => finish()} onRestored={finish} />;
  }
  const arrivals = profiles.data?.filter((profile) => arrivedIds.includes(profile.id));
  return (
    <Page title="Backup" onBack={navigation.goBack}>
      {report && <Notice tone="green" icon="check-circle" text={report} />}
      {arrivals?.map((profile) => (
        <ArrivalNotice key={profile.id} profile={profile} />
      ))}
      <Loaded query={profiles}>{(list) => <CreateBackupPanel household={list} />}</Loaded>
      <Panel title="Restore">
        <LinkRow icon="download" title="Restore a backup" onPress={() => setRestoring(true)} />
        <UndoReplaceRow onUndone={() => setReport('The Replace was undone.')} />
      </Panel>
    </Page>
  );
}
