import type { ReactElement, ReactNode } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { InsetRow } from '@/shared/ui/InsetRow';
import { ThemedText } from '@/shared/ui/ThemedText';
import { TapArea } from '@/shared/ui/Touchable';
import { nameMoment, nameTimeOf } from '@/shared/utils/dateWords';

import { categoryOf } from '../../domain/assess';
import { CATEGORIES } from '../../domain/category';
import { KINDS } from '../../domain/kinds';
import type { LoggedReading } from '../../domain/reading';
import { detailsOf, hasFigure, headlineOf } from '../../domain/wording';
import { CategoryBadge, CategoryChip } from './CategoryChip';

interface Props {
  reading: LoggedReading;
  onPress: () => void;
  /** For lists that are not already grouped by day. */
  showsDay?: boolean;
  /** For one of several readings under a heading that gives their time. */
  timeShownAbove?: boolean;
  /** Set while rows are being selected: the row is then a checkbox. */
  selected?: boolean;
  onLongPress?: () => void;
  /** The note and tags. */
  children?: ReactNode;
}

export function ReadingRow({
  reading,
  onPress,
  showsDay,
  timeShownAbove,
  selected,
  onLongPress,
  children,
}: Props): ReactElement {
  const profile = useOpenProfile();
  const kind = KINDS[reading.type];
  const { figure, unit } = headlineOf(reading, profile);
  // "Fasting" or "mmHg" already says which type it is.
  const named =
    reading.context !== undefined || kind.pairedWith !== undefined || !hasFigure(reading);
  const details = [...(named ? [] : [kind.label]), ...detailsOf(reading, profile)];
  const subtitle = showsDay
    ? [details.join(' · '), nameMoment(reading.takenAt)].filter(Boolean).join('\n')
    : [...details, ...(timeShownAbove ? [] : [nameTimeOf(reading.takenAt)])].join(' · ');
  return (
    <InsetRow
      icon={selected === undefined ? kind.icon : selected ? 'check-square' : 'square'}
      selected={selected}
      onLongPress={onLongPress}
      tone={CATEGORIES[categoryOf(reading, profile.targets)].tone}
      title={
        <>
          {figure}{' '}
          <ThemedText size="detail" colour="soft">
            {reading.values.carbsG === undefined ? unit : `${unit} carbs`}
          </ThemedText>
        </>
      }
      subtitle={subtitle}
      onPress={onPress}
      trailing={
        selected === undefined ? (
          <CategoryChip reading={reading} />
        ) : (
          <TapArea onPress={onPress} className="min-h-12 max-w-full justify-center">
            <CategoryBadge reading={reading} />
          </TapArea>
        )
      }
    >
      {children}
    </InsetRow>
  );
}
