import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Problem } from '@/shared/ui/Notice';
import { localDay } from '@/shared/utils/days';

import type { Dose } from '../../domain/dose';
import { describeDoseTime } from '../../domain/wording';
import { nameMarkTaken, useMarkTaken } from '../useMarkTaken';

interface Props {
  /** The unanswered doses of one time of day. */
  doses: readonly Dose[];
  now: number;
  look?: 'main' | 'quiet';
}

/** One tap for all of them, which one Undo takes back. */
export function MarkTakenButton({ doses, now, look = 'main' }: Props): ReactElement | null {
  const take = useMarkTaken(doses);
  const [first] = doses;
  if (!first) return null;
  const forAll = doses.length > 1 && `Mark all ${doses.length} taken`;
  return (
    <View className="gap-2">
      <ActionButton
        look={look}
        compact={look === 'quiet'}
        label={forAll || 'Mark taken'}
        spokenLabel={
          forAll
            ? `${forAll}: ${describeDoseTime(first, localDay(now))}`
            : nameMarkTaken(first, now)
        }
        onPress={take.run}
      />
      <Problem text={take.problem} />
    </View>
  );
}
