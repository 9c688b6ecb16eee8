import type { ReactElement, ReactNode } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { IconName } from '@/shared/ui/Icon';
import { InsetRow } from '@/shared/ui/InsetRow';
import { ThemedText } from '@/shared/ui/ThemedText';
import { nameDay } from '@/shared/utils/dateWords';
import { clockOf, dayOf } from '@/shared/utils/days';

import { categoryOf } from '../../domain/assess';
import { CATEGORIES } from '../../domain/category';
import { KINDS } from '../../domain/kinds';
import type { LoggedReading } from '../../domain/reading';
import { detailsOf, headlineOf } from '../../domain/wording';
import { CategoryChip } from './CategoryChip';

interface Props {
  reading: LoggedReading;
  onPress: () => void;
  /** For lists that are not already grouped by day. */
  showsDay?: boolean;
  /** Replaces the type's icon, as a tick does while selecting. */
  icon?: IconName;
  /** The note and tags. */
  children?: ReactNode;
}

export function ReadingRow({ reading, onPress, showsDay, icon, children }: Props): ReactElement {
  const profile = useOpenProfile();
  const kind = KINDS[reading.type];
  const { figure, unit } = headlineOf(reading, profile);
  const clock = clockOf(reading.takenAt);
  // "Fasting" or "mmHg" already says which type it is.
  const named =
    reading.context !== undefined || kind.pairedWith !== undefined || figure === kind.label;
  const subtitle = [
    ...(named ? [] : [kind.label]),
    ...detailsOf(reading, profile),
    showsDay ? `${nameDay(dayOf(reading.takenAt))}, ${clock}` : clock,
  ];
  return (
    <InsetRow
      icon={icon ?? kind.icon}
      tone={CATEGORIES[categoryOf(reading, profile.targets)].tone}
      title={
        <>
          {figure}{' '}
          <ThemedText size="detail" colour="soft">
            {unit}
          </ThemedText>
        </>
      }
      subtitle={subtitle.join(' · ')}
      onPress={onPress}
      trailing={<CategoryChip reading={reading} />}
    >
      {children}
    </InsetRow>
  );
}
