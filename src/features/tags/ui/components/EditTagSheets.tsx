import { useState, type ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { quoted } from '@/features/readings/domain/filterWords';
import { cleanTag, tagKey } from '@/features/readings/domain/tags';
import type { TagUse } from '@/features/readings/infrastructure/tagQueries';
import { TagPills } from '@/features/readings/ui/filter/TagPills';
import { useDb } from '@/shared/hooks/useDb';
import { Notice } from '@/shared/ui/Notice';
import { SearchBox } from '@/shared/ui/SearchBox';
import { FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';
import { matcherFor } from '@/shared/utils/text';

import { deleteTag, renameTag } from '../../application/changeTags';
import { nameProblem } from '../../domain/tagEdits';
import { useTagChange } from '../useTagChange';
import { ChangeSheet } from './ChangeSheet';
import { TagNameField } from './TagNameField';

interface EditTagProps {
  tag: TagUse;
  /** The profile's other tags. */
  others: readonly TagUse[];
  onClose: () => void;
  onDone: () => void;
}

function useRename({ tag, others, onDone }: EditTagProps, typed: string) {
  const db = useDb();
  const profile = useOpenProfile();
  const changer = useTagChange(onDone);
  const key = tagKey(typed);
  const target = others.find((other) => other.key === key);
  const name = target?.name ?? cleanTag(typed);
  const ready = (target !== undefined || !nameProblem(name)) && name !== tag.name;
  const [from, to] = [quoted(tag.name), quoted(name)];

  function submit(): void {
    if (ready) changer.run((onProgress) => renameTag(db, profile, tag.name, name, onProgress));
  }

  const readings = countOf(tag.uses, 'reading');
  const mergeNotice = target && (
    <Notice
      icon="git-merge"
      text={`${from} and ${to} become one tag, ${to}. This changes ${readings}.`}
    />
  );
  return { changer, ready, submit, mergeNotice };
}

export function RenameTagSheet(props: EditTagProps): ReactElement {
  const { tag, onClose } = props;
  const [typed, setTyped] = useState(tag.name);
  const { changer, ready, submit, mergeNotice } = useRename(props, typed);
  return (
    <ChangeSheet
      title={`Rename ${quoted(tag.name)}`}
      changer={changer}
      button={{ label: mergeNotice ? 'Merge' : 'Rename', disabled: !ready, onPress: submit }}
      onClose={onClose}
    >
      <TagNameField
        autoFocus
        label="New name"
        value={typed}
        onChange={setTyped}
        onSubmit={submit}
      />
      {mergeNotice ?? <FieldLabel text={`This changes ${countOf(tag.uses, 'reading')}.`} />}
    </ChangeSheet>
  );
}

export function MergeTagSheet(props: EditTagProps): ReactElement {
  const { tag, others, onClose } = props;
  const [search, setSearch] = useState('');
  const [target, setTarget] = useState('');
  const { changer, ready, submit, mergeNotice } = useRename(props, target);
  const found = others.map(({ name }) => name).filter(matcherFor(search));
  return (
    <ChangeSheet
      title={`Merge ${quoted(tag.name)}`}
      changer={changer}
      button={{ label: 'Merge', disabled: !ready, onPress: submit }}
      onClose={onClose}
    >
      <SearchBox label="Search other tags" value={search} onChange={setSearch} />
      {mergeNotice ?? (
        <FieldLabel
          text={found.length > 0 ? 'Pick the tag to keep' : 'No tag matches your search'}
        />
      )}
      <TagPills
        label="The tag to keep"
        names={found}
        picked={[target]}
        onPress={(name) => setTarget(name === target ? '' : name)}
      />
    </ChangeSheet>
  );
}

export function DeleteTagSheet({ tag, onClose, onDone }: EditTagProps): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const changer = useTagChange(onDone);
  const remove = (): void =>
    changer.run((onProgress) => deleteTag(db, profile, tag.name, onProgress));
  return (
    <ChangeSheet
      title={`Delete ${quoted(tag.name)}?`}
      changer={changer}
      button={{ label: 'Delete', look: 'danger', onPress: remove }}
      onClose={onClose}
    >
      <ThemedText colour="soft">
        This takes the tag off {countOf(tag.uses, 'reading')}. No reading or note is deleted.
      </ThemedText>
    </ChangeSheet>
  );
}
