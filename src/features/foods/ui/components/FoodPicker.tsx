import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';

import { servingsOf, totalCarbs } from '../../domain/food';
import { FOODS } from '../../infrastructure/foods';
import { FoodSheet } from './FoodSheet';
import { PortionRow, type MealEditing } from './PortionRow';

interface Props {
  /** A food's id, once for each portion. */
  foodIds: readonly string[];
  /** `carbsG` is undefined when no listed food is left. */
  onChange: (foodIds: string[], carbsG: number | undefined) => void;
}

/** The foods of a meal, and the way to add more. */
export function FoodPicker({ foodIds, onChange }: Props): ReactElement {
  const [searching, setSearching] = useState(false);
  const meal: MealEditing = { foodIds, onChange: (ids) => onChange(ids, totalCarbs(FOODS, ids)) };
  return (
    <View className="gap-2">
      {servingsOf(FOODS, foodIds).map((serving) => (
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
