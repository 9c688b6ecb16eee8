import type { ZonedTime } from '@/shared/utils/days';

import { hasTag, MAX_TAGS_PER_READING, tidyTags } from './tags';

/** What an after-meal reading is offered from its meal, and from the reading before that meal. */
export interface TagOffer {
  /** The meal's foods, then the tags. */
  tags: string[];
  hasFoods: boolean;
  /** The entry that the form names as their source. */
  from: 'meal' | 'reading';
  takenAt: ZonedTime;
}

export interface OfferedTags {
  tags: string[];
  offer?: TagOffer;
  /** The tags that the offer ticked, as opposed to the person. Some may be unticked again. */
  preTicked?: string[];
}

/** Swaps one offer for another. The person's own ticks stay, and so does what they unticked. */
export function withOffer(
  { tags, preTicked = [] }: OfferedTags,
  offer: TagOffer | undefined,
): OfferedTags {
  const own = tags.filter((tag) => !hasTag(preTicked, tag));
  const offered = (offer?.tags ?? [])
    .filter((tag) => !hasTag(own, tag))
    .slice(0, Math.max(0, MAX_TAGS_PER_READING - own.length));
  const wanted = offered.filter((tag) => hasTag(tags, tag) || !hasTag(preTicked, tag));
  return { tags: tidyTags([...wanted, ...own]), offer, preTicked: offer && offered };
}
