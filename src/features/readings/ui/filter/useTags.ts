import type { UseQueryResult } from '@tanstack/react-query';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';

import { listTags, type TagUse } from '../../infrastructure/tagQueries';

/** The open profile's tags, the most used first. */
export const useTags = (): UseQueryResult<TagUse[]> =>
  useProfileQuery(['tagUses'], (db, profile) => listTags(db, profile.id));
