import type { ReactElement } from 'react';

import { switchToProfile, type ProfileIdentity } from '@/features/profiles/application/access';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';

/** Without it, someone who made a profile first and then restored would find an empty logbook. */
export function ArrivalNotice({ profile }: { profile: ProfileIdentity }): ReactElement {
  return (
    <Notice icon="user" text={`The backup of ${profile.name} is now a separate profile here.`}>
      <ActionButton
        compact
        label={`Open ${profile.name}’s logbook`}
        onPress={() => switchToProfile(profile.id)}
      />
    </Notice>
  );
}
