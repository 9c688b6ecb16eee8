import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { RestoreScreen } from '@/features/backup/ui/screens/RestoreScreen';
import { STORED_KINDS } from '@/features/records/domain/kinds';
import { lastRescue, type Rescue } from '@/features/records/infrastructure/rescue/lastRescue';
import { fetchAgain } from '@/features/sync/application/fetchAgain';
import { signedInAccount } from '@/features/sync/infrastructure/accountState';
import { SYNC_CONFIGURED } from '@/features/sync/infrastructure/settings';
import { FirstLaunchSignIn } from '@/features/sync/ui/components/FirstLaunchSignIn';
import { commit } from '@/shared/db/commit';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow, LinkRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { showFailure, showMessage } from '@/shared/ui/snackbar';
import { countOf } from '@/shared/utils/numbers';

function describeRescue({ saved, incomplete }: Rescue): string {
  if (saved.profiles === 0) return 'Nothing in the damaged file could be read.';
  if (incomplete.length === 0) return 'Your whole logbook was saved.';
  const losses = incomplete.map(
    (kind) => `Some ${STORED_KINDS[kind].noun.toLowerCase()}s could not be read.`,
  );
  if (incomplete.includes('medicines')) losses.push('A missing medicine gives no reminder.');
  return `The app saved ${countOf(saved.readings, 'reading')}. ${losses.join(' ')}`;
}

function SyncOffer({ hasProfiles }: { hasProfiles: boolean }): ReactElement | null {
  const account = useDbQuery(['rescue', 'account'], (db) => signedInAccount(db)).data;
  if (!SYNC_CONFIGURED || account === undefined) return null;
  if (!account && !hasProfiles) return <FirstLaunchSignIn />;
  const subtitle = account
    ? 'It brings back all that your account holds.'
    : 'If you have an account, sign in from Settings to bring back all that it holds.';
  return <InsetRow icon="cloud" title="Sync" subtitle={subtitle} />;
}

function RescueReport({ rescue }: { rescue: Rescue }): ReactElement {
  const db = useDb();
  const [restoring, setRestoring] = useState(false);
  const whole = rescue.incomplete.length === 0;
  const close = useAction(() => commit(db, (trx) => lastRescue.clear(trx)));
  useEffect(() => void fetchAgain(db).catch(showFailure), [db]);

  if (restoring) {
    const finish = (report: string): void => {
      showMessage(report);
      setRestoring(false);
      void close.run();
    };
    return <RestoreScreen onBack={() => setRestoring(false)} onRestored={finish} />;
  }
  return (
    <Page title="What was saved">
      <Notice
        tone={whole ? 'green' : 'yellow'}
        icon={whole ? 'check-circle' : undefined}
        text={describeRescue(rescue)}
      />
      {rescue.settingsLost && rescue.saved.profiles > 0 && (
        <Notice
          tone="yellow"
          text="Some settings could not be read. If you use sync, the health link or a Bluetooth meter, check them in Settings."
        />
      )}
      {rescue.renamed.map((name) => (
        <Notice
          key={name}
          tone="yellow"
          icon="user"
          text={`One profile lost its name, units and targets. It is now called “${name}”. Check them in Settings.`}
        />
      ))}
      {!whole && (
        <Panel title="Bring back what is missing">
          <LinkRow
            icon="download"
            title="Restore a backup"
            subtitle="Choose Merge, which keeps what was saved"
            onPress={() => setRestoring(true)}
          />
          <SyncOffer hasProfiles={rescue.saved.profiles > 0} />
        </Panel>
      )}
      <Problem text={close.problem} />
      <ActionButton label="Continue" onPress={close.run} />
    </Page>
  );
}

/** After a damaged file, says what was saved of it before it shows its children. */
export function AfterRescue({ children }: { children: ReactNode }): ReactNode {
  const { data } = useDbQuery(['rescue'], async (db) => (await lastRescue.read(db)) ?? null);
  return data ? <RescueReport rescue={data} /> : children;
}
