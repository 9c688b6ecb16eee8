import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { Badge } from '@/shared/ui/Badge';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Notice } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import { categoryOf, labelCategory, type Assessable } from '../../domain/assess';
import { CATEGORIES } from '../../domain/category';
import { KINDS } from '../../domain/kinds';
import type { Band } from '../../domain/ladder';
import { explainRounding } from '../../domain/rounding';
import { describeTiming, unitsOf } from '../../domain/wording';

export function BandList({ bands }: { bands: readonly Band[] }): ReactElement {
  return (
    <View className="gap-2">
      {bands.map(({ category, range }) => (
        <View key={category} className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Badge {...CATEGORIES[category]} />
          <ThemedText size="detail" className="shrink">
            {range}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

function BandsSheet({
  reading,
  onClose,
}: {
  reading: Assessable;
  onClose: () => void;
}): ReactElement {
  const profile = useOpenProfile();
  const kind = KINDS[reading.type];
  const units = unitsOf(reading, profile);
  const bands = kind.bands?.(profile.targets, units, reading) ?? [];
  const rounding = explainRounding(reading, units, profile.targets);
  const rated = kind.ratedPart ? kind.fields[0] : kind;
  return (
    <BottomSheet
      title={[rated.label, describeTiming(reading)].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <BandList bands={bands} />
      {rounding ? <Notice text={rounding} /> : null}
      <ThemedText size="detail" colour="soft">
        {bands.length > 0
          ? 'These names describe ranges. They are not a diagnosis. You can enter your clinic’s targets in Settings, under Target ranges.'
          : 'This reading has no target to compare with, so it is only logged.'}
      </ThemedText>
    </BottomSheet>
  );
}

export function CategoryBadge({ reading }: { reading: Assessable }): ReactElement {
  const category = categoryOf(reading, useOpenProfile().targets);
  return <Badge label={labelCategory(reading.type, category)} tone={CATEGORIES[category].tone} />;
}

/** A reading's category. A tap explains the ranges in use. */
export function CategoryChip({ reading }: { reading: Assessable }): ReactElement {
  const category = categoryOf(reading, useOpenProfile().targets);
  const label = labelCategory(reading.type, category);
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}. Explain the ranges`}
        onPress={() => setExplaining(true)}
        className="min-h-12 max-w-full justify-center"
      >
        <CategoryBadge reading={reading} />
      </Touchable>
      {explaining && <BandsSheet reading={reading} onClose={() => setExplaining(false)} />}
    </>
  );
}
