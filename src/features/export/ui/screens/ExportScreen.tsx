import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { OpenProfileContext } from '@/features/profiles/ui/useOpenProfile';
import { useHandedFilter } from '@/features/readings/ui/filter/handedFilter';
import { useAction } from '@/shared/hooks/useAction';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Loaded } from '@/shared/ui/Loaded';
import { Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { PrivatePage } from '@/shared/ui/privatePage';
import { useProgress } from '@/shared/ui/useProgress';

import { loadExtent } from '../../application/loadExtent';
import { shareReadings } from '../../application/shareReadings';
import {
  filterOf,
  startingChoices,
  type ExportChoices,
  type ExportRequest,
} from '../../domain/exportChoices';
import { FileChoice } from '../components/FileChoice';
import { ProfileChoice } from '../components/ProfileChoice';
import { ExtentRow, ReadingsChoice } from '../components/ReadingsChoice';
import { useExportedProfile } from '../useExportedProfile';

function ExportForm({ request }: { request: ExportRequest }): ReactElement {
  const navigation = useNavigation();
  const db = useDb();
  const today = useCurrentDay();
  const [choices, setChoices] = useState(() => startingChoices(request, today));
  const change = (changes: Partial<ExportChoices>): void =>
    setChoices((current) => ({ ...current, ...changes }));
  useHandedFilter('Export', ({ tags }) => change({ tags }));
  // Tags belong to one profile. Every other choice stays.
  const who = useExportedProfile(() => change({ tags: undefined }));
  const profile = who.lockedOut ? undefined : who.profile;

  const filter = filterOf(choices, today);
  const extent = useDbQuery(['exportExtent', profile?.id, filter], async () =>
    profile ? { ...(await loadExtent(db, profile, filter)), filter, profileId: profile.id } : null,
  );
  const progress = useProgress();
  const sharing = useAction(async () => {
    if (profile)
      await shareReadings(db, profile, choices, today, progress.begin('Making the file'));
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
      {profile?.locked && <PrivatePage />}
      <ProfileChoice {...who} />
      {profile && (
        <OpenProfileContext key={profile.id} value={profile}>
          <ReadingsChoice choices={choices} onChange={change}>
            <Loaded query={extent}>
              {/* One person's count never stands under another's name, even for a moment. */}
              {(loaded) => loaded?.profileId === profile.id && <ExtentRow {...loaded} />}
            </Loaded>
          </ReadingsChoice>
        </OpenProfileContext>
      )}
      <FileChoice choices={choices} onChange={change} />
    </Page>
  );
}

export function ExportScreen(request: ExportRequest): ReactElement {
  return <ExportForm key={JSON.stringify(request)} request={request} />;
}
