import { useState, type ReactElement } from 'react';

import { optionsOf } from '@/shared/ui/Choice';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import { cite } from '../../domain/outcome';
import { ROLES, type Role } from '../../domain/roles';
import type { Column } from '../../domain/sheet';
import { PickSheet } from './PickSheet';

const ROLE_OPTIONS = optionsOf(ROLES);

interface Props {
  columns: readonly Column[];
  roles: readonly Role[];
  /** Lists the columns that are left out too, for when one of them is needed. */
  incomplete: boolean;
  onChange: (roles: Role[]) => void;
}

export function ColumnsPanel({ columns, roles, incomplete, onChange }: Props): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const [editing, setEditing] = useState<number>();
  const all = columns
    .map(({ heading, samples }, at) => ({
      at,
      name: heading || `Column ${at + 1}`,
      role: roles[at] ?? 'leftOut',
      examples: samples.slice(0, 3).map(cite),
      exists: heading !== '' || samples.length > 0,
    }))
    .filter(({ exists }) => exists);
  const leftOut = all.filter(({ role }) => role === 'leftOut');
  const empty = leftOut.filter(({ examples }) => examples.length === 0);
  const showsAll = expanded || incomplete;
  const edited = all.find(({ at }) => at === editing);
  const leftOutNames = [
    ...leftOut.filter((column) => !empty.includes(column)).map(({ name }) => name),
    ...(empty.length > 0 ? [countOf(empty.length, 'empty column')] : []),
  ];

  return (
    <Panel
      title="Columns"
      action={
        showsAll || leftOut.length === 0
          ? undefined
          : { label: 'Show all', spokenLabel: 'Show all columns', onPress: () => setExpanded(true) }
      }
    >
      {all
        .filter(({ role }) => showsAll || role !== 'leftOut')
        .map(({ at, name, role, examples }) => (
          <LinkRow
            key={at}
            title={name}
            subtitle={`${role === 'leftOut' ? 'Left out' : ROLES[role]} · ${examples[0] ?? 'empty'}`}
            onPress={() => setEditing(at)}
          />
        ))}
      {!showsAll && leftOut.length > 0 && (
        <ThemedText size="detail" colour="soft">
          {`Left out: ${leftOutNames.join('; ')}.`}
        </ThemedText>
      )}
      {edited && (
        <PickSheet
          title={`What is in ${cite(edited.name)}?`}
          hint={
            edited.examples.length > 0
              ? `It starts with ${edited.examples.join(', ')}.`
              : 'It is empty.'
          }
          options={ROLE_OPTIONS}
          value={edited.role}
          onPick={(role) => onChange(roles.map((old, at) => (at === edited.at ? role : old)))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}
