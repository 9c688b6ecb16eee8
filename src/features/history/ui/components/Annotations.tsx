import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { nameFound } from '@/features/foods/domain/searchFoods';
import { foodsIn } from '@/features/foods/infrastructure/foods';
import type { Reading } from '@/features/readings/domain/reading';
import { ThemedText } from '@/shared/ui/ThemedText';
import { TapArea, Touchable } from '@/shared/ui/Touchable';

import { markMatches } from '../../domain/marks';

const NOTE_LINES = 3;

function marked(text: string, words: readonly string[]): ReactNode {
  return markMatches(text, words).map((stretch, index) =>
    stretch.marked ? (
      <ThemedText
        key={index}
        testID="match"
        size="detail"
        weight="strong"
        colour="main-ink"
        className="bg-main"
      >
        {stretch.text}
      </ThemedText>
    ) : (
      stretch.text
    ),
  );
}

interface Props {
  reading: Pick<Reading, 'note' | 'tags' | 'values'>;
  /** The folded words of the search. */
  words: readonly string[];
  onPress: () => void;
  /** Without it the tags are plain text, and a tap on them is a tap on the row. */
  onTagPress?: (tag: string) => void;
}

/** A row's foods, note and tags. */
export function Annotations({ reading, words, onPress, onTagPress }: Props): ReactElement {
  const Tag = onTagPress ? Touchable : View;
  const foods = foodsIn(reading.values.foodIds).map((food) => nameFound(food, words));
  return (
    // The row's own button serves screen readers and keyboards; this only widens it for a finger.
    <TapArea onPress={onPress}>
      {foods.length > 0 && <ThemedText size="detail">{marked(foods.join(', '), words)}</ThemedText>}
      {reading.note ? (
        // A search shows the whole note, since the match may be at its end.
        <ThemedText size="detail" numberOfLines={words.length > 0 ? undefined : NOTE_LINES}>
          {marked(reading.note, words)}
        </ThemedText>
      ) : null}
      {reading.tags.length > 0 && (
        <View className="-my-2 flex-row flex-wrap gap-x-1.5">
          {reading.tags.map((tag) => (
            <Tag
              key={tag}
              {...(onTagPress && {
                'aria-label': `Filter by ${tag}`,
                onPress: () => onTagPress(tag),
              })}
              className="min-h-12 min-w-12 max-w-full justify-center py-2.5"
            >
              <View className="items-center rounded-input bg-tint px-2.5 py-0.5">
                <ThemedText size="detail" colour="link" className="max-w-full">
                  {marked(tag, words)}
                </ThemedText>
              </View>
            </Tag>
          ))}
        </View>
      )}
    </TapArea>
  );
}
