import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { Choice } from '@/shared/ui/Choice';
import { FieldLabel, TextField } from '@/shared/ui/TextField';

import { cleanTag, hasTag, tagKey, tagsProblem, tidyTags, withoutTag } from '../../domain/tags';
import { completeTag, suggestTags } from '../../domain/tagSuggestions';
import { listTags } from '../../infrastructure/tagQueries';
import type { FieldProps } from './useReadingForm';

export function TagField({
  draft: { tags, typedTag },
  change,
  error,
}: FieldProps & { error?: string }): ReactElement {
  const { data: used } = useProfileQuery(['tagsForForm'], (db, { id }) => listTags(db, id));
  const typed = cleanTag(typedTag);
  const offered = !used ? [] : typed ? completeTag(used, typed) : suggestTags(used);
  const shown = tidyTags([...offered, ...tags]);

  const add = (tag: string): void => change({ tags: tidyTags([...tags, tag]), typedTag: '' });
  function confirmTyped(): void {
    // A tag that cannot be added stays in the box, beside the reason.
    if (!tagsProblem(tidyTags([...tags, typed])))
      add(shown.find((tag) => tagKey(tag) === tagKey(typed)) ?? typed);
  }

  const pills = (
    <View role="group" aria-label="Tags" className="flex-row flex-wrap gap-2">
      {shown.map((tag) => (
        <Choice
          key={tagKey(tag)}
          role="checkbox"
          label={tag}
          picked={hasTag(tags, tag)}
          onPress={() => (hasTag(tags, tag) ? change({ tags: withoutTag(tags, tag) }) : add(tag))}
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
  );
  // The pills sit above the box, where the keyboard does not cover the completions.
  return (
    <>
      <View className="gap-1">
        <FieldLabel text="Tags" />
        {pills}
      </View>
      <TextField
        label="Add tag"
        labelInside
        icon="tag"
        value={typedTag}
        onChangeText={(text) => change({ typedTag: text })}
        onSubmitEditing={confirmTyped}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        enterKeyHint="done"
        error={error}
      />
    </>
  );
}
