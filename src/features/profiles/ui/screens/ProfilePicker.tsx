import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Icon } from '@/shared/ui/Icon';
import { Loaded } from '@/shared/ui/Loaded';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import { switchToProfile } from '../../application/access';
import type { Profile } from '../../domain/profile';
import { Avatar } from '../components/Avatar';
import { NewProfileSteps } from '../components/NewProfileSteps';
import { useProfiles } from '../useLocks';

interface RowProps {
  profile: Profile;
  open: boolean;
  onPress: () => void;
}

function ProfileRow({ profile: { name, locked }, open, onPress }: RowProps): ReactElement {
  const closed = locked
    ? { text: 'Locked', icon: 'lock' as const }
    : { text: 'No PIN', icon: 'chevron-right' as const };
  const { text, icon } = open ? { text: 'Open now', icon: 'check-circle' as const } : closed;
  return (
    <View className="justify-center">
      <Touchable
        aria-label={`${name}, ${text}`}
        onPress={onPress}
        className={`min-h-20 flex-row items-center gap-3 rounded-card border p-3 pl-20 ${open ? 'border-link bg-tint' : 'border-transparent bg-inset'}`}
      >
        <View className="flex-1">
          <ThemedText size="lead" weight="strong">
            {name}
          </ThemedText>
          <ThemedText size="detail" colour="soft">
            {text}
          </ThemedText>
        </View>
        <Icon name={icon} colour={open ? 'link' : 'soft'} />
      </Touchable>
      {/* The initials are a picture, so they lie over the button and are no part of its words. */}
      <View className="pointer-events-none absolute left-3">
        <Avatar name={name} />
      </View>
    </View>
  );
}

interface Props {
  /** The profile that `onBack` returns to, and whether it is past its lock. */
  current?: { id: string; open: boolean };
  onBack?: () => void;
  children?: ReactNode;
}

/** Needs no navigator, so that the Lock screen can lead to it too. */
export function ProfilePicker({ current, onBack, children }: Props): ReactElement {
  const profiles = useProfiles();
  const [adding, setAdding] = useState(false);
  if (adding) return <NewProfileSteps title="Add profile" onBack={() => setAdding(false)} />;

  const pick = (id: string): void => (id === current?.id ? onBack?.() : switchToProfile(id));
  return (
    <Page title="Profiles" onBack={onBack}>
      <Panel title="Who is using the app?">
        <Loaded query={profiles}>
          {(list) =>
            list.map((profile) => (
              <ProfileRow
                key={profile.id}
                profile={profile}
                open={profile.id === current?.id && current.open}
                onPress={() => pick(profile.id)}
              />
            ))
          }
        </Loaded>
        <ActionButton
          look="quiet"
          icon="plus"
          label="Add profile"
          onPress={() => setAdding(true)}
        />
      </Panel>
      {children}
    </Page>
  );
}
