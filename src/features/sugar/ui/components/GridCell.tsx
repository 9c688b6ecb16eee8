import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { categoryOf, standingOf } from '@/features/readings/domain/assess';
import { CATEGORIES } from '@/features/readings/domain/category';
import type { LoggedReading, SugarTiming } from '@/features/readings/domain/reading';
import { describeValue, headlineOf } from '@/features/readings/domain/wording';
import { usePalette } from '@/shared/ui/theme/useTheme';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { nameTimeOf } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import { STANDING_ARROWS } from '../../domain/logbookGrid';

// An imported sensor file can put hundreds of readings in one cell.
const FIRST_SHOWN = 8;
const TILE = 'min-h-12 grow items-center justify-center rounded-input py-1';

function ReadingTile({ reading, place }: { reading: LoggedReading; place: string }): ReactElement {
  const navigation = useNavigation();
  const profile = useOpenProfile();
  const { label, tone } = CATEGORIES[categoryOf(reading, profile.targets)];
  const standing = standingOf(reading, profile.targets) ?? 'within';
  const when = nameTimeOf(reading.takenAt);
  const noted = reading.note !== undefined;
  return (
    <Touchable
      aria-label={`${place}, ${when}: ${describeValue(reading, profile)}, ${label}, ${standing} your target${noted ? ', has a note' : ''}`}
      onPress={() => navigation.navigate('EditReading', { id: reading.id })}
      className={TILE}
      style={{ backgroundColor: usePalette()[`${tone}-fill`] }}
    >
      <ThemedText size="detail" weight="strong" colour={`${tone}-ink`}>
        {headlineOf(reading, profile).figure + STANDING_ARROWS[standing]}
      </ThemedText>
      <ThemedText size="caption" colour={`${tone}-ink`}>
        {noted ? `${when} •` : when}
      </ThemedText>
    </Touchable>
  );
}

function PlainTile({
  text,
  label,
  onPress,
}: {
  text: string;
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className={`${TILE} bg-inset`}>
      <ThemedText size="detail" colour="soft" className="text-center">
        {text}
      </ThemedText>
    </Touchable>
  );
}

interface Props {
  readings: readonly LoggedReading[];
  day: Day;
  timing: SugarTiming;
  /** The cell in words: "After lunch, Wed 6 Jan". */
  place: string;
}

/** A tile for each reading, or one that adds a reading. */
export function GridCell({ readings, day, timing, place }: Props): ReactElement {
  const navigation = useNavigation();
  const [whole, setWhole] = useState(false);
  if (readings.length === 0) {
    return (
      <PlainTile
        text="+"
        label={`Add: ${place}`}
        onPress={() => navigation.navigate('AddReading', { type: 'glucose', day, ...timing })}
      />
    );
  }
  const shown = whole ? readings : readings.slice(0, FIRST_SHOWN);
  const more = `${readings.length - shown.length} more`;
  return (
    <>
      {shown.map((reading) => (
        <ReadingTile key={reading.id} reading={reading} place={place} />
      ))}
      {shown.length < readings.length && (
        <PlainTile text={more} label={`Show ${more}: ${place}`} onPress={() => setWhole(true)} />
      )}
    </>
  );
}
