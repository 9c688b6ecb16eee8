import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';

import { Preferences } from '../components/Preferences';

export function SettingsScreen(): ReactElement {
  const { navigate, goBack } = useNavigation();
  const { name } = useOpenProfile();
  return (
    <Page title="Settings" onBack={goBack}>
      <Preferences />
      <Panel title={`${name}’s logbook`}>
        <LinkRow
          icon="target"
          title="Target ranges"
          subtitle="Sugar, pressure, HbA1c, weight and water"
          onPress={() => navigate('Targets')}
        />
        <LinkRow
          icon="bell"
          title="Testing routine"
          subtitle="Reminders for sugar, pressure and weight"
          onPress={() => navigate('Routine')}
        />
        <LinkRow
          icon="tag"
          title="Tags"
          subtitle="Rename, merge and compare"
          onPress={() => navigate('Tags')}
        />
        <LinkRow
          icon="lock"
          title="Name and PIN"
          subtitle="Lock, rename or delete this profile"
          onPress={() => navigate('ProfileSettings')}
        />
        <LinkRow
          icon="users"
          title="Profiles"
          subtitle="Switch, or add another person"
          onPress={() => navigate('Profiles')}
        />
      </Panel>
      <Panel title="Your data">
        <LinkRow
          icon="share-2"
          title="Export"
          subtitle="A PDF or CSV for your doctor"
          onPress={() => navigate('Export')}
        />
        <LinkRow
          icon="download"
          title="Import"
          subtitle="Sugar readings from a CSV file"
          onPress={() => navigate('Import')}
        />
        <LinkRow
          icon="archive"
          title="Backup and restore"
          subtitle="Everything in one file"
          onPress={() => navigate('Backup')}
        />
        <LinkRow
          icon="cloud"
          title="Sign-in and sync"
          subtitle="Optional, with a Google account"
          onPress={() => navigate('Sync')}
        />
      </Panel>
      <Panel title="Devices">
        <LinkRow
          icon="bluetooth"
          title="Bluetooth meters"
          subtitle="Fetch readings from a meter or cuff"
          onPress={() => navigate('Meters')}
        />
        <LinkRow
          icon="heart"
          title="Health link"
          subtitle="Apple Health or Health Connect"
          onPress={() => navigate('Health')}
        />
      </Panel>
      <Panel>
        <LinkRow
          icon="info"
          title="Disclaimer"
          subtitle="This app is a logbook, not a medical device"
          onPress={() => navigate('Disclaimer')}
        />
        <LinkRow
          icon="trash-2"
          tone="red"
          title="Delete all data"
          subtitle="Every profile on this phone"
          onPress={() => navigate('DeleteData')}
        />
      </Panel>
    </Page>
  );
}
