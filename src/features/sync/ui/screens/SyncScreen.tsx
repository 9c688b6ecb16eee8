import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ActionButton } from '@/shared/ui/ActionButton';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';

import { syncNewsFor } from '../../application/notices';
import { signedInAccount } from '../../infrastructure/accountState';
import { SYNC_CONFIGURED } from '../../infrastructure/settings';
import { AccountPanel } from '../components/AccountPanel';
import { DeleteAccountPanel } from '../components/DeleteAccountPanel';
import { ProfilesPanel } from '../components/ProfilesPanel';
import { SignInPanel } from '../components/SignInPanel';
import { StatusPanel } from '../components/StatusPanel';
import { SyncNotice } from '../components/SyncNotice';

function AccountSections(): ReactElement {
  const query = useDbQuery(['sync', 'account'], (db) => signedInAccount(db));
  const news = useProfileQuery(['sync', 'news'], syncNewsFor).data;
  return (
    <Loaded query={query}>
      {(account) => (
        <>
          {account ? (
            <>
              {news?.about === 'secondLogbook' && <SyncNotice news={news} />}
              <StatusPanel account={account} />
              <ProfilesPanel account={account} />
              <AccountPanel account={account} />
            </>
          ) : (
            <SignInPanel />
          )}
          <DeleteAccountPanel signedIn={account !== null} />
        </>
      )}
    </Loaded>
  );
}

export function SyncScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Page title="Sign-in and sync" onBack={navigation.goBack}>
      {SYNC_CONFIGURED ? (
        <AccountSections />
      ) : (
        <Panel>
          <EmptyState
            icon="cloud-off"
            text="This copy of the app has no sync server, so your logbook stays on this phone. A backup file can carry it to another."
          >
            <ActionButton
              look="quiet"
              label="Go to backups"
              onPress={() => navigation.navigate('Backup')}
            />
          </EmptyState>
        </Panel>
      )}
    </Page>
  );
}
