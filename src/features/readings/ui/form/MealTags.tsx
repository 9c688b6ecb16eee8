import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { Choice } from '@/shared/ui/Choice';
import { FieldLabel } from '@/shared/ui/TextField';
import { sameData } from '@/shared/utils/canonicalJson';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { dayOf, MINUTE_MS, type ZonedTime } from '@/shared/utils/days';

import { findTagOffer } from '../../application/findTagOffer';
import { withOffer, type TagOffer } from '../../domain/tagOffer';
import { hasTag, tagKey, toggleTag } from '../../domain/tags';
import type { FieldProps } from './useReadingForm';

/** Null when there is nothing to offer, and undefined while that is not yet known. */
function useOffer({ type, context, meal }: FieldProps['draft'], takenAt: ZonedTime) {
  const afterMeal = type === 'glucose' && context === 'afterMeal';
  // The form shows whole minutes, so what was logged later in the same one still came before.
  const instant = (Math.floor(Date.parse(takenAt) / MINUTE_MS) + 1) * MINUTE_MS - 1;
  const moment = afterMeal ? { day: dayOf(takenAt), instant, meal } : undefined;
  const { data, isPlaceholderData } = useProfileQuery(
    ['tagOffer', moment],
    async (db, { id }) => (moment && (await findTagOffer(db, id, moment))) ?? null,
  );
  if (!afterMeal) return null;
  return isPlaceholderData ? undefined : data;
}

const describeSource = ({ from, takenAt }: TagOffer): string =>
  `Tags from your ${from} at ${nameTimeOf(takenAt)}`;

/** On a new after-meal reading: the meal's foods and tags, already ticked. */
export function MealTags({
  draft,
  change,
  takenAt,
}: FieldProps & { takenAt: ZonedTime }): ReactElement | null {
  const found = useOffer(draft, takenAt);
  const outdated = found !== undefined && !sameData(found ?? undefined, draft.offer);
  const take = useEffectEvent(() => change((latest) => withOffer(latest, found ?? undefined)));
  useEffect(() => {
    if (outdated) take();
  }, [outdated, found]);

  const { offer, preTicked = [], tags } = draft;
  if (!offer || preTicked.length === 0) return null;
  const label = describeSource(offer);
  return (
    <View role="group" aria-label={label} className="gap-2">
      <FieldLabel text={label} />
      <View className="flex-row flex-wrap gap-2">
        {preTicked.map((tag) => (
          <Choice
            key={tagKey(tag)}
            role="checkbox"
            label={tag}
            icon={hasTag(tags, tag) ? 'check' : 'plus'}
            picked={hasTag(tags, tag)}
            onPress={() => change({ tags: toggleTag(tags, tag) })}
          />
        ))}
      </View>
    </View>
  );
}
