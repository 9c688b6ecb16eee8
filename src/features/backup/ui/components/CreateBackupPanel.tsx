import { useState, type ReactElement } from 'react';

import type { Profile } from '@/features/profiles/domain/profile';
import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow, ToggleRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { useProgress } from '@/shared/ui/useProgress';
import { formatDay } from '@/shared/utils/dateWords';
import { addDays, localDay, type Day } from '@/shared/utils/days';

import { createBackup } from '../../application/createBackup';
import { lastBackupDay } from '../../infrastructure/backupQueries';

/** Undefined while it loads. */
function nameLastBackup(day: Day | null | undefined): string {
  if (day === null) return 'No backup yet';
  if (!day) return 'Last backup:';
  // Flying west can put the last backup a day ahead.
  const wrongClock = day > addDays(localDay(), 1);
  return `Last backup: ${wrongClock ? 'made while the phone’s date was wrong' : formatDay(day)}`;
}

export function CreateBackupPanel({ household }: { household: readonly Profile[] }): ReactElement {
  const db = useDb();
  const open = useOpenProfile();
  const last = useProfileQuery(
    ['lastBackup'],
    async (handle, { id }) => (await lastBackupDay.read(handle, id)) ?? null,
  ).data;
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const [created, setCreated] = useState<{ leftOut: string[]; unnoted?: string }>();
  const progress = useProgress();

  const others = household.filter((profile) => profile.id !== open.id);
  const included = (profile: Profile): boolean => toggled[profile.id] ?? !profile.locked;
  const create = useAction(async () => {
    setCreated(undefined);
    const wanted = [open, ...others.filter(included)];
    const { profiles, unnoted } = await createBackup(
      db,
      wanted,
      progress.begin('Writing the backup'),
    );
    const leftOut = others
      .filter((profile) => !profiles.includes(profile))
      .map((profile) => `${profile.name}${profile.locked ? ' (locked)' : ''}`);
    setCreated({ leftOut, unnoted });
  });

  return (
    <Panel title="Back up">
      <InsetRow
        icon="archive"
        tone={last === null ? 'yellow' : undefined}
        title={nameLastBackup(last)}
        subtitle={`One file with ${open.name}’s readings, medicines, doses and targets`}
      />
      {others.map((profile) => (
        <ToggleRow
          key={profile.id}
          icon={profile.locked ? 'lock' : 'user'}
          title={`Include ${profile.name}`}
          subtitle={profile.locked ? 'This profile needs its PIN' : undefined}
          on={included(profile)}
          disabled={create.busy}
          onChange={(on) => setToggled({ ...toggled, [profile.id]: on })}
        />
      ))}
      <Notice
        icon="eye"
        text="The file is not encrypted. Anyone who has it can read it on a computer, and work out any PIN in it. Keep it somewhere private, away from this phone."
      />
      {create.busy && progress.line}
      <Problem text={create.problem} />
      {created && (
        <Notice
          tone="green"
          icon="check-circle"
          text={`Backup created.${created.leftOut.length > 0 ? ` Left out: ${created.leftOut.join(', ')}.` : ''}`}
        />
      )}
      {created?.unnoted && (
        <Notice
          tone="yellow"
          text={`The backup is complete, but the app could not save today as the date of your last backup. ${created.unnoted}`}
        />
      )}
      <ActionButton icon="share" label="Create backup" busy={create.busy} onPress={create.run} />
    </Panel>
  );
}
