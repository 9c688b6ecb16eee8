import type { ReactElement } from 'react';

import type { Profile } from '@/features/profiles/domain/profile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useDbQuery } from '@/shared/hooks/useDbQuery';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { chooseProfile } from '../../application/chooseProfile';
import { syncNow } from '../../application/syncNow';
import type { Account } from '../../domain/account';

export function ProfilesPanel({ account }: { account: Account }): ReactElement {
  const db = useDb();
  const query = useDbQuery(['profiles'], listProfiles);
  const choose = useAction(async (profile: Profile, on: boolean) => {
    await chooseProfile(db, profile, on);
    if (on) void syncNow(db);
  });
  return (
    <Panel title="Profiles that sync">
      <Loaded query={query}>
        {(profiles) =>
          profiles.map((profile) => (
            <ToggleRow
              key={profile.id}
              title={profile.name}
              subtitle={account.choices[profile.id] ? 'Syncs' : 'Does not sync'}
              on={account.choices[profile.id] === true}
              onChange={(on) => choose.run(profile, on)}
            />
          ))
        }
      </Loaded>
      <Problem text={choose.problem} />
      <ThemedText size="detail" colour="soft">
        Anyone who can sign in to this Google account can see these profiles. If you turn one off,
        what was already sent stays in the account.
      </ThemedText>
    </Panel>
  );
}
