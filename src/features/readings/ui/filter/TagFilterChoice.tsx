import { useEffect, useState, type ReactElement } from 'react';

import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { SearchBox } from '@/shared/ui/SearchBox';
import { FieldLabel } from '@/shared/ui/TextField';
import { matcherFor } from '@/shared/utils/text';

import { tagRenamed } from '../../application/tagRenamed';
import { TAG_MATCHES, type TagFilter } from '../../domain/filter';
import { followRenaming, requiring } from '../../domain/tagFilter';
import { tidyTags, toggleTag, withoutTag } from '../../domain/tags';
import { FilterPill, firstAndMore } from './FilterPill';
import { TagPills } from './TagPills';
import { useTags } from './useTags';

const MEANINGS: Record<TagFilter['match'], string> = {
  any: 'Readings with at least one of the tags you pick',
  all: 'Readings with every tag you pick',
  without: 'Readings with none of the tags you pick',
};

const ALSO = 'They must also have';

interface Props {
  value: TagFilter | undefined;
  onChange: (value: TagFilter | undefined) => void;
}

function TagChoices({ value, onChange, known }: Props & { known: string[] }): ReactElement {
  const [search, setSearch] = useState('');
  // The way to match can be chosen before any tag is.
  const [match, setMatch] = useState(value?.match ?? 'any');
  const { names: picked = [], also = [] } = value ?? {};
  // A tag that was deleted since it was picked must still be there to unpick.
  const all = tidyTags([...known, ...picked]);
  const found = all.filter(matcherFor(search));

  function change(part: Partial<TagFilter>): void {
    const wanted = { match, names: picked, also, ...part };
    const onlyAlso = wanted.names.length === 0 && wanted.also.length > 0;
    const next = onlyAlso ? requiring(wanted.also) : wanted;
    setMatch(next.match);
    onChange(next.names.length > 0 ? next : undefined);
  }

  if (all.length === 0) {
    return <EmptyState icon="tag" text="No tags yet. Add one to a reading and it shows here." />;
  }
  return (
    <>
      <ChoiceGroup
        label="Match"
        options={optionsOf(TAG_MATCHES)}
        value={match}
        onChange={(next) => change({ match: next })}
      />
      <SearchBox label="Search tags" value={search} onChange={setSearch} />
      <FieldLabel text={found.length > 0 ? MEANINGS[match] : 'No tag matches your search'} />
      <TagPills
        label="Your tags"
        names={found}
        picked={picked}
        onPress={(name) => change({ names: toggleTag(picked, name) })}
      />
      {also.length > 0 && (
        <>
          <FieldLabel text={ALSO} />
          <TagPills
            label={ALSO}
            names={also}
            picked={also}
            onPress={(name) => change({ also: withoutTag(also, name) })}
          />
        </>
      )}
    </>
  );
}

function LoadedChoices(props: Props): ReactElement {
  return (
    <Loaded query={useTags()}>
      {(tags) => <TagChoices {...props} known={tags.map(({ name }) => name)} />}
    </Loaded>
  );
}

function pillLabel({ match, names, also = [] }: TagFilter): string {
  const tags = firstAndMore(names);
  const needsNoWord = match !== 'without' && names.length === 1;
  return [needsNoWord ? tags : `${TAG_MATCHES[match]} ${tags}`, firstAndMore(also)]
    .filter(Boolean)
    .join(', with ');
}

export function TagFilterChoice({ value, onChange }: Props): ReactElement {
  useEffect(
    () =>
      tagRenamed.listen((renaming) => {
        const followed = value && followRenaming(value, renaming);
        if (followed !== value) onChange(followed);
      }),
    [value, onChange],
  );
  return (
    <FilterPill
      title="Tags"
      unset="Any tag"
      chosen={value && pillLabel(value)}
      onClear={() => onChange(undefined)}
    >
      <LoadedChoices value={value} onChange={onChange} />
    </FilterPill>
  );
}
