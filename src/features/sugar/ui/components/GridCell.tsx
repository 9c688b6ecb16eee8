import type { ReactElement } from 'react';

import type { Profile } from '@/features/profiles/domain/profile';
import { categoryOf, standingOf } from '@/features/readings/domain/assess';
import { CATEGORIES } from '@/features/readings/domain/category';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { formatStored } from '@/features/readings/domain/scale';
import { headlineOf, mainScale } from '@/features/readings/domain/wording';
import { usePalette } from '@/shared/ui/theme/useTheme';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';
import type { Tone } from '@/shared/utils/tone';

import { describeExtras, STANDING_ARROWS, type GridCell as Cell } from '../../domain/logbookGrid';

const EXTRAS_SHOWN = 3;

interface Tile {
  figure: string;
  under: string;
  tone: Tone;
  /** What the colour and the signs say. */
  meaning?: string;
}

function readingTile(reading: LoggedReading, profile: Profile): Tile {
  const { label, tone } = CATEGORIES[categoryOf(reading, profile.targets)];
  const standing = standingOf(reading, profile.targets) ?? 'within';
  const noted = reading.note !== undefined || reading.tags.length > 0;
  return {
    figure: headlineOf(reading, profile).figure + STANDING_ARROWS[standing],
    under: nameTimeOf(reading.takenAt) + (noted ? ' •' : ''),
    tone,
    meaning: `${label}, ${standing} target${noted ? ', has a note or tag' : ''}`,
  };
}

function tilesOf({ readings, count, average }: Cell, profile: Profile): Tile[] {
  if (readings.length === count) return readings.map((reading) => readingTile(reading, profile));
  const figure = average === undefined ? '–' : formatStored(average, mainScale('glucose', profile));
  return [{ figure, under: `average of ${countOf(count, 'reading')}`, tone: 'grey' }];
}

interface Props {
  cell: Cell | undefined;
  profile: Profile;
  /** The cell in words: "After lunch, Wed 6 Jan". */
  place: string;
  onPress: () => void;
}

/** A cell's readings with their carbs and insulin, or a plus for an empty one. */
export function GridCell({ cell, profile, place, onPress }: Props): ReactElement {
  const palette = usePalette();
  const box = 'min-h-12 grow overflow-hidden rounded-input bg-inset';
  if (!cell) {
    return (
      <Touchable aria-label={`Add: ${place}`} onPress={onPress} className={`${box} justify-center`}>
        <ThemedText aria-hidden size="detail" colour="soft" className="text-center">
          +
        </ThemedText>
      </Touchable>
    );
  }
  const tiles = tilesOf(cell, profile);
  const all = describeExtras(cell, profile);
  const extras = all.length > EXTRAS_SHOWN ? [...all.slice(0, 2), `${all.length - 2} more`] : all;
  const shown = [...tiles.map(({ figure, under }) => `${figure} ${under}`), ...extras];
  const meanings = tiles.flatMap(({ meaning }) => meaning ?? []);
  return (
    <Touchable
      aria-label={[`${place}: ${shown.join(', ')}`, ...meanings].join('. ')}
      onPress={onPress}
      className={box}
    >
      {tiles.map(({ figure, under, tone }, index) => (
        <ThemedText
          key={index}
          size="caption"
          colour={`${tone}-ink`}
          className="grow py-1.5 text-center"
          style={{ backgroundColor: palette[`${tone}-fill`] }}
        >
          <ThemedText size="detail" weight="strong" colour={`${tone}-ink`}>
            {figure}
          </ThemedText>
          {`\n${under} `}
        </ThemedText>
      ))}
      {extras.length > 0 && (
        <ThemedText size="caption" className="py-1 text-center">
          {extras.join('\n')}
        </ThemedText>
      )}
    </Touchable>
  );
}
