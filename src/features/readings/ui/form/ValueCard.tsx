import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ThemedText } from '@/shared/ui/ThemedText';
import { dayOf, type Day } from '@/shared/utils/days';

import { factsOf } from '../../domain/assess';
import { typedReading } from '../../domain/checkDraft';
import { KINDS } from '../../domain/kinds';
import { hintsWhileTyping } from '../../domain/typingHints';
import { mainScale } from '../../domain/wording';
import { summarisePlainly } from '../../infrastructure/summaryQueries';
import { CategoryChip } from '../components/CategoryChip';
import { NumberFaults } from './NumberBox';
import { NumberInputs } from './NumberInputs';
import type { PartProps } from './partProps';

/** What the day already holds apart from this reading, for types that go by the day. */
function useRestOfDay({ draft: { type }, stored }: PartProps, day: Day): number {
  const { data = 0 } = useProfileQuery(
    ['dayTotal', type, KINDS[type].perDay && day],
    async (db, profile) => {
      if (!KINDS[type].perDay) return 0;
      const { overall } = await summarisePlainly(db, profile, type, { from: day, to: day });
      return overall.numbers?.sum ?? 0;
    },
  );
  const own = stored && dayOf(stored.takenAt) === day ? (factsOf(stored).amount ?? 0) : 0;
  return Math.max(0, data - own);
}

/** The main reading's numbers with what they mean: the chip and the target that applies. */
export function ValueCard({ day, ...part }: PartProps & { day: Day }): ReactElement {
  const { draft, change, stored, faults } = part;
  const { targets } = useOpenProfile();
  const { fields } = KINDS[draft.type];
  const restOfDay = useRestOfDay(part, day);
  const typed = typedReading(draft, draft, stored);
  const reading = { ...typed, dayTotal: restOfDay + (factsOf(typed).amount ?? 0) };
  const fitsUnits = faults[fields[0].key]?.fitsUnits;
  return (
    <View className="rounded-hero bg-tint px-3 pb-1 pt-3">
      <NumberInputs {...part} />
      <View className="items-center gap-1 px-1 pt-1">
        <NumberFaults {...part} named={fields.length > 1} />
        {fitsUnits && (
          <ActionButton
            compact
            label={`Enter as ${mainScale(draft.type, fitsUnits).unit}`}
            onPress={() => change({ units: fitsUnits })}
          />
        )}
      </View>
      {/* Its height is kept, so that the choices under it stay put as the chip comes and goes. */}
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-2">
        {typed.complete && <CategoryChip reading={reading} />}
        <View className="max-w-full">
          {hintsWhileTyping(reading, draft.units, targets, restOfDay).map((hint) => (
            <ThemedText
              key={hint}
              size="caption"
              colour="soft"
              className={typed.complete ? '' : 'text-center'}
            >
              {hint}
            </ThemedText>
          ))}
        </View>
      </View>
    </View>
  );
}
