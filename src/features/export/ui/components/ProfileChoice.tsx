import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Choice } from '@/shared/ui/Choice';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';

import type { ExportedProfile } from '../useExportedProfile';

export function ProfileChoice({
  profile,
  lockedOut,
  everyone,
  choose,
}: ExportedProfile): ReactElement | null {
  if (everyone.length < 2 && profile) return null;
  return (
    <Panel title="Whose readings">
      <View role="radiogroup" aria-label="Profile" className="flex-row flex-wrap gap-2">
        {everyone.map((one) => (
          <Choice
            key={one.id}
            label={one.name}
            icon={one.locked ? 'lock' : undefined}
            picked={one.id === profile?.id}
            onPress={() => choose.run(one)}
          />
        ))}
      </View>
      {!profile && (
        <Notice tone="yellow" text="The profile that you chose has been deleted. Choose another." />
      )}
      {profile && lockedOut && (
        <Notice icon="lock" text={`${profile.name}’s logbook is locked. Your choices are kept.`}>
          <ActionButton compact label="Enter the PIN" onPress={() => choose.run(profile)} />
        </Notice>
      )}
      <Problem text={choose.problem} />
    </Panel>
  );
}
