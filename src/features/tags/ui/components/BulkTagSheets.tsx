import { useId, useState, type ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { cleanTag, tidyTags } from '@/features/readings/domain/tags';
import { completeTag, suggestTags } from '@/features/readings/domain/tagSuggestions';
import { tagsOnReadings } from '@/features/readings/infrastructure/tagQueries';
import { TagPills } from '@/features/readings/ui/filter/TagPills';
import { useTags } from '@/features/readings/ui/filter/useTags';
import { useDb } from '@/shared/hooks/useDb';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { countOf } from '@/shared/utils/numbers';
import { matcherFor } from '@/shared/utils/text';

import { addTag, removeTag } from '../../application/changeTags';
import { nameProblem } from '../../domain/tagEdits';
import { useTagChange } from '../useTagChange';
import { ChangeSheet } from './ChangeSheet';
import { TagNameField } from './TagNameField';

interface Props {
  ids: readonly string[];
  onClose: () => void;
  onDone: () => void;
}

export function AddTagSheet({ ids, onClose, onDone }: Props): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const changer = useTagChange(onDone);
  const [typed, setTyped] = useState('');
  const { data: used = [] } = useTags();
  const known = tidyTags([
    ...suggestTags(used),
    ...used.map(({ name }) => name),
    ...completeTag(used, typed),
  ]);
  const name = cleanTag(typed);
  const ready = !nameProblem(name);

  const add = (tag: string): void =>
    changer.run((onProgress) => addTag(db, profile, ids, tag, onProgress));

  return (
    <ChangeSheet
      title={`Add a tag to ${countOf(ids.length, 'reading')}`}
      changer={changer}
      button={{ label: 'Add', disabled: !ready, onPress: () => add(name) }}
      onClose={onClose}
    >
      <TagNameField
        label="Type a tag, or tap one"
        value={typed}
        onChange={setTyped}
        onSubmit={() => ready && add(name)}
      />
      <TagPills label="Tags to add" names={known.filter(matcherFor(typed))} onPress={add} />
    </ChangeSheet>
  );
}

export function RemoveTagSheet({ ids, onClose, onDone }: Props): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const changer = useTagChange(onDone);
  // The selection is fixed while the sheet is open, and can be too long for a key.
  const tags = useProfileQuery(['tagsOn', useId()], () => tagsOnReadings(db, profile.id, ids));

  const remove = (tag: string): void =>
    changer.run((onProgress) => removeTag(db, profile, ids, tag, onProgress));

  return (
    <ChangeSheet
      title={`Remove a tag from ${countOf(ids.length, 'reading')}`}
      changer={changer}
      onClose={onClose}
    >
      <Loaded query={tags}>
        {(names) =>
          names.length > 0 ? (
            <TagPills label="Tags to remove" names={names} onPress={remove} />
          ) : (
            <EmptyState icon="tag" text="There are no tags on what you selected." />
          )
        }
      </Loaded>
    </ChangeSheet>
  );
}
