import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { Choice } from '@/shared/ui/Choice';
import { TextField } from '@/shared/ui/TextField';

import { cleanTag, hasTag, tagKey, tagsProblem, tidyTags, toggleTag } from '../../domain/tags';
import { completeTag, suggestTags } from '../../domain/tagSuggestions';
import { listTags } from '../../infrastructure/tagQueries';
import type { FieldProps } from './useReadingForm';

// About one line of pills. The rest appear once the person turns to the tag box.
const OFFERED_AT_FIRST = 3;

interface Props extends FieldProps {
  error?: string;
  /** The note, which shares a line with the tag box. */
  children: ReactElement;
}

export function TagField({
  draft: { tags, typedTag, preTicked = [] },
  change,
  error,
  children,
}: Props): ReactElement {
  const { data: used } = useProfileQuery(['tagsForForm'], (db, { id }) => listTags(db, id));
  const [offersAll, setOffersAll] = useState(false);
  // The meal's tags have their pills higher up.
  const notOffered = (tag: string): boolean => !hasTag(preTicked, tag);
  const own = tags.filter(notOffered);
  // A tag that is unticked keeps its pill, so that a slip can be taken back.
  const [everTicked, setEverTicked] = useState(own);
  if (own.some((tag) => !hasTag(everTicked, tag))) setEverTicked(tidyTags([...everTicked, ...own]));

  const typed = cleanTag(typedTag);
  const known = [...(used ?? []), ...everTicked.map((name) => ({ name, uses: 0, lastInstant: 0 }))];
  const completions = typed ? completeTag(known, typed) : [];
  const suggestions = used
    ? suggestTags(used).slice(0, offersAll ? undefined : OFFERED_AT_FIRST)
    : [];
  const shown = tidyTags(
    typed ? [...completions, ...own] : [...suggestions, ...everTicked].filter(notOffered),
  );

  const complete = (tag: string): void => change({ tags: tidyTags([...tags, tag]), typedTag: '' });
  function press(tag: string): void {
    if (hasTag(completions, tag)) complete(tag);
    else change({ tags: toggleTag(tags, tag) });
  }
  function confirmTyped(): void {
    // A tag that cannot be added stays in the box, beside the reason.
    if (!tagsProblem(tidyTags([...tags, typed])))
      complete(shown.find((tag) => tagKey(tag) === tagKey(typed)) ?? typed);
  }

  // The pills sit above the box, where the keyboard does not cover the completions.
  return (
    <>
      <View role="group" aria-label="Tags" className="min-h-12 flex-row flex-wrap gap-2">
        {shown.map((tag) => (
          <Choice
            key={tagKey(tag)}
            role="checkbox"
            label={tag}
            picked={hasTag(tags, tag)}
            onPress={() => press(tag)}
          />
        ))}
        {typed !== '' && !hasTag(shown, typed) && (
          <Choice
            role="button"
            icon="plus"
            oneLine
            label={`Create “${typed}”`}
            picked={false}
            onPress={confirmTyped}
          />
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-[8rem]">
          <TextField
            label="Add tag"
            labelInside
            icon="tag"
            value={typedTag}
            onChangeText={(text) => change({ typedTag: text })}
            onFocus={() => setOffersAll(true)}
            onSubmitEditing={confirmTyped}
            submitBehavior="submit"
            blurOnSubmit={false}
            autoCapitalize="none"
            enterKeyHint="done"
            error={error}
          />
        </View>
        {children}
      </View>
    </>
  );
}
