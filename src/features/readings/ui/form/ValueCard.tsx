import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Choice, ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Notice } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { dayOf, type ZonedTime } from '@/shared/utils/days';

import { factsOf, type Assessable } from '../../domain/assess';
import { EMERGENCY_POINTER } from '../../domain/category';
import { readValues, type DraftFaults } from '../../domain/draft';
import { KINDS } from '../../domain/kinds';
import type { OffScale, Reading } from '../../domain/reading';
import { HBA1C_UNITS } from '../../domain/scale';
import { mainScale } from '../../domain/wording';
import { hintsWhileTyping } from '../../domain/typingHints';
import { summarise } from '../../infrastructure/summaryQueries';
import { CategoryChip } from '../components/CategoryChip';
import { CriticalBanner } from '../components/CriticalBanner';
import type { FieldProps } from './useReadingForm';

interface Props extends FieldProps {
  takenAt: ZonedTime;
  stored?: Reading;
  faults: DraftFaults;
  /** The number inputs. */
  children: ReactNode;
}

/** What the day already holds apart from this reading, for types that go by the day. */
function useRestOfDay({ draft: { type }, takenAt, stored }: Props): number {
  const day = dayOf(takenAt);
  const { data = 0 } = useProfileQuery(
    ['dayTotal', type, KINDS[type].perDay && day],
    async (db, profile) =>
      KINDS[type].perDay
        ? ((await summarise(db, profile, type, { from: day, to: day })).numbers?.sum ?? 0)
        : 0,
  );
  const own = stored && dayOf(stored.takenAt) === day ? (factsOf(stored).amount ?? 0) : 0;
  return Math.max(0, data - own);
}

/** The number with what it means: its chip, the target that applies and any warning. */
export function ValueCard(props: Props): ReactElement {
  const { draft, change, stored, faults, children } = props;
  const { targets } = useOpenProfile();
  const { fields, extras = [], dangerRules } = KINDS[draft.type];
  const restOfDay = useRestOfDay(props);

  const typed = readValues(draft, stored);
  const reading: Assessable = { ...draft, values: typed.values };
  reading.dayTotal = restOfDay + (factsOf(reading).amount ?? 0);
  const complete =
    (draft.offScale ?? factsOf(reading).amount) !== undefined &&
    fields.every(({ key, optional }) => optional || !typed.faults[key]);
  const fitsUnits = faults[fields[0].key]?.fitsUnits;
  const beyondLimits =
    dangerRules !== undefined && fields.some(({ key }) => faults[key]?.outOfRange);

  const offScaleChoice = (shown: OffScale): ReactNode =>
    extras.includes('offScale') && (
      <Choice
        role="checkbox"
        label={shown}
        picked={draft.offScale === shown}
        onPress={() => change({ offScale: draft.offScale === shown ? undefined : shown })}
      />
    );

  return (
    <>
      <View className="items-center gap-1 rounded-hero bg-tint p-3">
        {children}
        {fitsUnits && (
          <ActionButton
            compact
            label={`Enter as ${mainScale(draft.type, fitsUnits).unit}`}
            onPress={() => change({ units: fitsUnits })}
          />
        )}
        <View
          className={`min-h-12 flex-row flex-wrap content-center items-center self-stretch ${extras.includes('offScale') ? 'justify-between' : 'justify-center'}`}
        >
          {offScaleChoice('LO')}
          {complete && <CategoryChip reading={reading} />}
          {offScaleChoice('HI')}
        </View>
        {hintsWhileTyping(reading, draft.units, targets, restOfDay).map((hint) => (
          <ThemedText key={hint} size="caption" colour="soft" className="text-center">
            {hint}
          </ThemedText>
        ))}
      </View>
      <CriticalBanner reading={reading} />
      {beyondLimits && (
        <Notice
          tone="orange"
          icon="phone"
          text={`Does your device really show this? ${EMERGENCY_POINTER}`}
        />
      )}
      {extras.includes('typedIn') && (
        <ChoiceGroup
          label="HbA1c unit"
          options={optionsOf(HBA1C_UNITS)}
          value={draft.units.unitHba1c ?? 'percent'}
          onChange={(unitHba1c) => change({ units: { ...draft.units, unitHba1c } })}
        />
      )}
    </>
  );
}
