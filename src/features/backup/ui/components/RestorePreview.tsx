import type { ReactElement } from 'react';

import { InsetRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import type { PreparedRestore } from '../../application/restoreBackup';
import { describeReplace } from '../../domain/changes';

function Meaning({ name, children }: { name: string; children: string }): ReactElement {
  return (
    <ThemedText size="detail" colour="soft">
      <ThemedText size="detail" weight="strong">
        {name}
      </ThemedText>{' '}
      {children}
    </ThemedText>
  );
}

export function RestorePreview(prepared: PreparedRestore): ReactElement {
  const { logbooks, leftOut, deletedIds, replacing, hasUndo } = prepared;
  const deleted = logbooks.filter(({ profile }) => deletedIds.includes(profile.id));
  return (
    <>
      {logbooks.map(({ profile, counts }) => (
        <InsetRow
          key={profile.id}
          icon="user"
          title={profile.name}
          subtitle={`${countOf(counts.readings, 'reading')}, ${countOf(counts.medicines, 'medicine')}`}
        />
      ))}
      {deleted.map(({ profile: { id, name } }) => (
        <Notice
          key={id}
          tone="yellow"
          text={`${name}’s profile was deleted after this backup was made. Choose Replace to bring it back.`}
        />
      ))}
      {leftOut.length > 0 && (
        <Notice
          icon="lock"
          text={`Without the PIN, nothing is restored for ${leftOut.join(', ')}.`}
        />
      )}
      <Meaning name="Merge">
        adds what is missing from this phone and keeps your newer changes. Anything that you deleted
        stays deleted.
      </Meaning>
      <Meaning name="Replace">
        puts each logbook above back as it was in the backup, including anything that you deleted.
        Doses that you marked since then stay marked.
      </Meaning>
      {replacing && (
        <Notice
          tone={replacing.removed + replacing.changed > 0 ? 'yellow' : undefined}
          text={describeReplace(replacing, hasUndo)}
        />
      )}
    </>
  );
}
