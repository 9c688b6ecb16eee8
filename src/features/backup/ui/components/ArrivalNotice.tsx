import type { ReactElement } from 'react';

import { switchToProfile, type ProfileIdentity } from '@/features/profiles/application/access';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';

/** Without it, someone who made a profile first and then restored would find an empty logbook. */
export function ArrivalNotice({ profile }: { profile: ProfileIdentity }): ReactElement {
  return (
    <Notice icon="user" text={`${profile.name}’s logbook was restored as a separate profile.`}>
      <ActionButton
        compact
        label={`Open ${profile.name}’s logbook`}
        onPress={() => switchToProfile(profile.id)}
      />
    </Notice>
  );
}
