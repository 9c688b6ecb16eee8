import { useState, type ReactElement } from 'react';

import { isLocked, type Member } from '@/features/profiles/application/household';
import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow, ToggleRow } from '@/shared/ui/InsetRow';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Panel } from '@/shared/ui/Panel';
import { useProgress } from '@/shared/ui/useProgress';
import { formatDay } from '@/shared/utils/dateWords';

import { createBackup } from '../../application/createBackup';
import { lastBackupDay } from '../../infrastructure/backupQueries';

export function CreateBackupPanel({ members }: { members: readonly Member[] }): ReactElement {
  const db = useDb();
  const open = useOpenProfile();
  const last = useProfileQuery(
    ['lastBackup'],
    async (handle, { id }) => (await lastBackupDay.read(handle, id)) ?? null,
  ).data;
  const [toggled, setToggled] = useState<Record<string, boolean>>({});
  const [leftOut, setLeftOut] = useState<string[]>();
  const progress = useProgress();

  const others = members.filter(({ profile }) => profile.id !== open.id);
  const included = (member: Member): boolean => toggled[member.profile.id] ?? !isLocked(member);
  const create = useAction(async () => {
    setLeftOut(undefined);
    const wanted = [open, ...others.filter(included).map(({ profile }) => profile)];
    const saved = await createBackup(db, wanted, progress.begin('Writing the backup'));
    const missing = others.filter(({ profile }) => !saved.includes(profile));
    setLeftOut(
      missing.map((member) => `${member.profile.name}${isLocked(member) ? ' (locked)' : ''}`),
    );
  });

  return (
    <Panel title="Back up">
      <InsetRow
        icon="archive"
        tone={last === null ? 'yellow' : undefined}
        title={last === null ? 'No backup yet' : `Last backup: ${last ? formatDay(last) : ''}`}
        subtitle={`One file with ${open.name}’s readings, medicines, doses and targets`}
      />
      {others.map((member) => (
        <ToggleRow
          key={member.profile.id}
          icon={isLocked(member) ? 'lock' : 'user'}
          title={`Include ${member.profile.name}`}
          subtitle={isLocked(member) ? 'Locked: left out without its PIN' : undefined}
          on={included(member)}
          disabled={create.busy}
          onChange={(on) => setToggled({ ...toggled, [member.profile.id]: on })}
        />
      ))}
      <Notice
        icon="eye"
        text="The file is not encrypted, and no PIN protects it. Keep it somewhere private, away from this phone."
      />
      {create.busy && progress.line}
      <Problem text={create.problem} />
      {leftOut && (
        <Notice
          tone="green"
          icon="check-circle"
          text={`Backup created.${leftOut.length > 0 ? ` Left out: ${leftOut.join(', ')}.` : ''}`}
        />
      )}
      <ActionButton icon="share" label="Create backup" busy={create.busy} onPress={create.run} />
    </Panel>
  );
}
