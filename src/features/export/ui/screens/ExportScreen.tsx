import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useHandedFilter } from '@/features/readings/ui/filter/handedFilter';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { useProgress } from '@/shared/ui/useProgress';
import { localDay } from '@/shared/utils/days';

import { loadExtent } from '../../application/loadExtent';
import { shareReadings, type ExportFormat } from '../../application/shareReadings';
import { startingFilter, type ExportRequest } from '../../domain/startingFilter';
import { ProfileChoice } from '../components/ProfileChoice';
import { ExtentRow, ReadingsChoice } from '../components/ReadingsChoice';
import { useExportedProfile, type ExportedProfile } from '../useExportedProfile';

const FORMATS = optionsOf<ExportFormat>({ pdf: 'PDF', csv: 'CSV' });
const PURPOSES: Record<ExportFormat, string> = {
  pdf: 'For a doctor: a one-page summary, then the logbook. It prints on A4.',
  csv: 'One row for each reading, to open in a spreadsheet or import again.',
};

function ExportForm({
  request,
  who,
}: {
  request: ExportRequest;
  who: ExportedProfile;
}): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const { profile } = who;
  const [filter, setFilter] = useState(() => startingFilter(request, localDay()));
  useHandedFilter('Export', (handed) => setFilter((current) => ({ ...current, ...handed })));
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [includeNotes, setIncludeNotes] = useState(true);
  const progress = useProgress();
  const extent = useDbQuery([profile.id, 'exportExtent', filter], () =>
    loadExtent(db, profile, filter),
  );
  const sharing = useAction(() => {
    const onProgress = progress.begin('Making the file');
    return shareReadings(db, profile, filter, { format, includeNotes, onProgress });
  });

  const footer = (
    <>
      <Problem text={sharing.problem} />
      {sharing.busy && progress.line}
      <ActionButton
        label="Export"
        icon="share-2"
        busy={sharing.busy}
        disabled={!extent.data?.count || extent.isPlaceholderData}
        onPress={sharing.run}
      />
    </>
  );
  return (
    <Page title="Export" onBack={navigation.goBack} footer={footer}>
      <ProfileChoice {...who} />
      <ReadingsChoice profile={profile} filter={filter} onChange={setFilter}>
        <Loaded query={extent}>
          {(loaded) => <ExtentRow profile={profile} filter={filter} extent={loaded} />}
        </Loaded>
      </ReadingsChoice>
      <Panel title="Kind of file">
        <ChoiceGroup label="Kind of file" options={FORMATS} value={format} onChange={setFormat} />
        <ThemedText size="detail" colour="soft" className="pb-1">
          {PURPOSES[format]}
        </ThemedText>
        <ToggleRow
          title="Include notes"
          subtitle="Tags always go in"
          on={includeNotes}
          onChange={setIncludeNotes}
        />
      </Panel>
    </Page>
  );
}

export function ExportScreen(request: ExportRequest): ReactElement {
  const who = useExportedProfile();
  // Starts afresh for each profile, so that one person's tags and counts never show under another.
  const key = [who.profile.id, request.period, request.to, request.type].join();
  return <ExportForm key={key} request={request} who={who} />;
}
