import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { rangeOf, type Period } from '@/features/readings/domain/period';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useScreenShown } from '@/shared/hooks/useScreenShown';
import { CardSlice } from '@/shared/ui/CardSlice';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Remarks } from '@/shared/ui/Remarks';
import { ThemedText } from '@/shared/ui/ThemedText';

import { firstRanking, rankTags } from '../../application/rankTags';
import type { Measure, Ranking } from '../../domain/ranking';
import { rowDrawer } from '../../domain/rankingAxis';
import { describeAll, explainRanking, HEADINGS, wordsFor } from '../../domain/rankingWords';
import { CardList } from './CardList';
import { RankedTagRow } from './RankedTagRow';
import { RankedTagSheet } from './RankedTagSheet';
import { RankingChoices } from './RankingChoices';

const NO_READINGS =
  'You have no readings of this kind on these dates. Choose another kind or other dates.';
const TOO_FEW =
  'A tag is compared once three of these readings have it. Add a tag such as “ate out” to a reading, or log the foods of a meal.';

function CardTop({ ranking }: { ranking: Ranking }): ReactElement {
  const profile = useOpenProfile();
  const { measure, all, tags } = ranking;
  const { standing, leftOut } = wordsFor(all, measure, profile);
  return (
    <CardSlice first last={tags.length === 0}>
      <View className="pb-2">
        <ThemedText role="heading" aria-level={2} weight="strong">
          {HEADINGS[measure]}
        </ThemedText>
        {all.count > 0 && (
          <>
            <Remarks lines={[describeAll(ranking, profile)]} />
            <Remarks size="caption" lines={[`${standing}. ${leftOut ?? ''}`.trim()]} />
          </>
        )}
      </View>
      {tags.length === 0 && <EmptyState icon="tag" text={all.count > 0 ? TOO_FEW : NO_READINGS} />}
    </CardSlice>
  );
}

/** What the person chose to compare. Without a measure, the first that ranks a tag is shown. */
export interface Compared {
  measure?: Measure;
  period?: Period;
}

interface Props {
  compared: Compared;
  onChange: (compared: Compared) => void;
}

/** Every tag with enough readings, the highest average first. */
export function CompareTags({ compared, onChange }: Props): ReactElement {
  const profile = useOpenProfile();
  const today = useCurrentDay();
  const shown = useScreenShown();
  const [openKey, setOpenKey] = useState<string>();
  const { measure, period } = compared;
  const filter = period ? rangeOf(period, today) : {};
  const query = useProfileQuery(['ranking', measure, filter], (db) =>
    measure ? rankTags(db, profile, { measure, filter }) : firstRanking(db, profile, filter),
  );
  const ranking = query.data;
  if (!ranking || query.error) {
    return (
      <View className="px-5 pt-3">
        <Loaded query={query}>{() => null}</Loaded>
      </View>
    );
  }

  const draw = rowDrawer(ranking, profile.targets);
  const open = ranking.tags.find(({ key }) => key === openKey);
  return (
    <>
      <CardList
        data={ranking.tags}
        ListHeaderComponent={
          <>
            <View className="px-5 pb-2 pt-3">
              <RankingChoices
                measure={measure ?? ranking.measure}
                period={period}
                onMeasure={(next) => onChange({ period, measure: next })}
                onPeriod={(next) => onChange({ measure: measure ?? ranking.measure, period: next })}
              />
            </View>
            <CardTop ranking={ranking} />
          </>
        }
        renderItem={({ item }) => (
          <CardSlice first={false} last={false}>
            <RankedTagRow
              name={item.name}
              words={wordsFor(item, ranking.measure, profile)}
              drawing={draw(item)}
              rangeWidth={ranking.measure === 'bp' ? 'w-[7.5rem]' : 'w-[5rem]'}
              onPress={() => setOpenKey(item.key)}
            />
          </CardSlice>
        )}
        ListFooterComponent={
          ranking.tags.length > 0 ? (
            <CardSlice first={false} last>
              <Remarks size="caption" lines={explainRanking(ranking, profile)} />
            </CardSlice>
          ) : null
        }
      />
      {/* The sheet steps aside while one of its readings is edited. */}
      {open && shown && (
        <RankedTagSheet
          tag={open}
          question={{ measure: ranking.measure, filter }}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </>
  );
}
