import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';

import { servingsOf } from '../../domain/food';
import { FOODS } from '../../infrastructure/foods';
import { FoodSheet } from './FoodSheet';
import { PortionRow } from './PortionRow';

interface Props {
  /** A food's id, once for each portion. */
  foodIds: readonly string[];
  onChange: (foodIds: string[]) => void;
  /** Opens on the search, for someone who has just asked for foods. */
  searchesAtOnce?: boolean;
}

/** The foods of a meal, and the way to add more. */
export function FoodPicker({ searchesAtOnce = false, ...meal }: Props): ReactElement {
  const [searching, setSearching] = useState(searchesAtOnce);
  return (
    <View className="gap-2">
      {servingsOf(FOODS, meal.foodIds).map((serving) => (
        <PortionRow key={serving.id} {...serving} {...meal} />
      ))}
      <ActionButton
        look="quiet"
        icon="search"
        label="Add foods"
        onPress={() => setSearching(true)}
      />
      {searching && <FoodSheet {...meal} onClose={() => setSearching(false)} />}
    </View>
  );
}
