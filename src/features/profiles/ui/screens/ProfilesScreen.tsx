import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import { lockAgain } from '../../application/access';
import { useOpenProfile } from '../useOpenProfile';
import { ProfilePicker } from './ProfilePicker';

export function ProfilesScreen(): ReactElement {
  const navigation = useNavigation();
  const { id, name, locked } = useOpenProfile();
  return (
    <ProfilePicker current={{ id, open: true }} onBack={navigation.goBack}>
      <Panel title={`${name}’s profile`}>
        <LinkRow
          icon="user"
          title="Name and PIN"
          subtitle="Rename, lock or delete"
          onPress={() => navigation.navigate('ProfileSettings')}
        />
        {locked && (
          <LinkRow
            icon="lock"
            title="Lock now"
            subtitle="Before you hand the phone to someone"
            onPress={lockAgain}
          />
        )}
      </Panel>
    </ProfilePicker>
  );
}
