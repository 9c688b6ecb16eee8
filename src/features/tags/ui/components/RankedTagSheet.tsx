import { useState, type ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { hasTag } from '@/features/readings/domain/tags';
import { mainScale } from '@/features/readings/domain/wording';
import { NotedReading } from '@/features/readings/ui/components/NotedReading';
import { describeEnds, describeRise } from '@/features/sugar/domain/mealRise';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Loaded } from '@/shared/ui/Loaded';
import { Remarks } from '@/shared/ui/Remarks';

import { readingsBehind, type CountedReading } from '../../application/rankTags';
import { MEASURES, type RankedTag } from '../../domain/ranking';
import { wordsFor } from '../../domain/rankingWords';
import type { RankingQuestion } from '../../infrastructure/rankingQueries';

const PAGE = 10;

function Counted({ reading, rise, tag }: CountedReading & { tag: string }): ReactElement {
  const scale = mainScale('glucose', useOpenProfile());
  const after = reading.values.mgdl ?? 0;
  const pair = rise === undefined ? undefined : { before: after - rise, after };
  return (
    <NotedReading reading={reading}>
      <Remarks
        size="caption"
        lines={[
          pair && `From ${describeEnds(pair, scale)}, ${describeRise(pair, scale)}`,
          !hasTag(reading.tags, tag) && `After a meal with ${tag}`,
        ]}
      />
    </NotedReading>
  );
}

interface Props {
  tag: RankedTag;
  question: RankingQuestion;
  onClose: () => void;
}

/** The readings behind a tag's row, newest first, with their notes. */
export function RankedTagSheet({ tag, question, onClose }: Props): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  const query = useProfileQuery(['readingsBehind', question, tag.key, limit], (db, profile) =>
    readingsBehind(db, profile, question, { key: tag.key, limit }),
  );
  const words = wordsFor(tag, question.measure, useOpenProfile());
  return (
    <BottomSheet title={tag.name} onClose={onClose}>
      <Remarks
        lines={[
          `${MEASURES[question.measure]}: the average of ${words.count} was ${words.averageWithUnit}, and they ranged from ${words.range}.`,
          words.leftOut,
        ]}
      />
      <Loaded query={query}>
        {(counted) => (
          <>
            {counted.map((one) => (
              <Counted key={one.reading.id} {...one} tag={tag.name} />
            ))}
            {counted.length < tag.count && (
              <ActionButton look="link" label="Show more" onPress={() => setLimit(limit + PAGE)} />
            )}
          </>
        )}
      </Loaded>
    </BottomSheet>
  );
}
