import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { PhoneOnlyPage } from '@/shared/ui/PhoneOnlyPage';

import { listMeters } from '../../application/knownMeters';
import type { MeterRadio } from '../../application/meterRadio';
import { bleRadio } from '../../infrastructure/bleRadio';
import { ImportingPanel } from '../components/ImportingPanel';
import { ImportResult } from '../components/ImportResult';
import { FoundMeters, KnownMeters } from '../components/MeterLists';
import { MeterQuestion } from '../components/MeterQuestion';
import { WorkNotice } from '../components/WorkNotice';
import { useMeterWork } from '../useMeterWork';

const TITLE = 'Bluetooth meters';

function Meters({ radio }: { radio: MeterRadio }): ReactElement {
  const navigation = useNavigation();
  const known = useProfileQuery(['meters'], (db, { id }) => listMeters(db, id));
  const { work, search, importFrom, retry, stop, showIntake } = useMeterWork(radio);
  const { running, found, meter, progress } = work;
  const footer = running ? (
    <ActionButton look="quiet" label="Stop" onPress={stop} />
  ) : (
    <ActionButton
      look={known.data?.length ? 'quiet' : 'main'}
      icon="bluetooth"
      label="Find a meter"
      onPress={search}
    />
  );
  const page = { title: TITLE, onBack: navigation.goBack, footer };

  if (running && meter && progress) {
    return (
      <Page {...page}>
        <ImportingPanel name={meter.name} progress={progress} />
      </Page>
    );
  }
  const nothingCame = work.end === 'finished' && progress?.received === 0;
  return (
    <Page {...page}>
      <WorkNotice work={work} onRetry={retry} />
      {found && (running || found.length > 0) && (
        <FoundMeters meters={found} searching={running} onImport={importFrom} />
      )}
      {progress && (nothingCame || progress.saved.length + progress.skipped.length > 0) && (
        <ImportResult {...progress} />
      )}
      <Loaded query={known}>
        {(meters) => (
          <>
            {meters.map((each) => (
              <MeterQuestion key={each.id} meter={each} onAnswered={showIntake} />
            ))}
            {meters.length > 0 && <KnownMeters meters={meters} onImport={importFrom} />}
            {meters.length === 0 && !found && (
              <Panel>
                <EmptyState
                  icon="bluetooth"
                  text="Bring in the readings stored in a Bluetooth blood sugar meter or blood pressure cuff. Switch it on, then tap Find a meter."
                />
              </Panel>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function MetersScreen(): ReactElement {
  if (bleRadio) return <Meters radio={bleRadio} />;
  return (
    <PhoneOnlyPage
      title={TITLE}
      icon="bluetooth"
      text="Bluetooth meters need the phone app. In a browser you can type your readings or import a file."
    />
  );
}
