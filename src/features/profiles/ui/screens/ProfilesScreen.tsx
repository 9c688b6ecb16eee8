import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';

import { lockAgain } from '../../application/access';
import { useLockStatus } from '../useLocks';
import { useOpenProfile } from '../useOpenProfile';
import { ProfilePicker } from './ProfilePicker';

export function ProfilesScreen(): ReactElement {
  const navigation = useNavigation();
  const { id, name } = useOpenProfile();
  const lock = useLockStatus(id).data;
  return (
    <ProfilePicker current={{ id, open: true }} onBack={navigation.goBack}>
      <Panel title={`${name}’s profile`}>
        <LinkRow
          icon="user"
          title="Name and PIN"
          subtitle="Rename, lock or delete"
          onPress={() => navigation.navigate('ProfileSettings')}
        />
        {lock && (
          <LinkRow
            icon="lock"
            title="Lock now"
            subtitle="To hand the phone over"
            onPress={lockAgain}
          />
        )}
      </Panel>
    </ProfilePicker>
  );
}
