import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { EmptyState } from '@/shared/ui/EmptyState';
import { SearchBox } from '@/shared/ui/SearchBox';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import { totalCarbs } from '../../domain/food';
import { searchFoods } from '../../domain/searchFoods';
import { FOODS } from '../../infrastructure/foods';
import { PortionRow, type MealEditing } from './PortionRow';

const ROWS_AT_FIRST = 20;

export function FoodSheet({
  onClose,
  ...meal
}: MealEditing & { onClose: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const found = searchFoods(FOODS, query);
  const shown = showsAll ? found : found.slice(0, ROWS_AT_FIRST);
  return (
    <BottomSheet
      title="Add foods"
      onClose={onClose}
      footer={
        <>
          <ThemedText role="status" size="detail" colour="soft" className="text-center">
            {countOf(meal.foodIds.length, 'portion')} · {totalCarbs(FOODS, meal.foodIds) ?? 0} g
            carbs
          </ThemedText>
          <ActionButton label="Done" onPress={onClose} />
        </>
      }
    >
      <SearchBox label="Search foods" value={query} onChange={setQuery} />
      {/* Tall enough that the sheet, and the search box with it, stays put as the list shrinks. */}
      <View className="min-h-[720px] gap-2">
        {shown.map((food) => (
          <PortionRow
            key={food.id}
            id={food.id}
            food={food}
            portions={meal.foodIds.filter((id) => id === food.id).length}
            {...meal}
          />
        ))}
        {shown.length < found.length && (
          <ActionButton
            look="quiet"
            label={`Show all ${found.length} foods`}
            onPress={() => setShowsAll(true)}
          />
        )}
        {found.length === 0 && (
          <EmptyState
            icon="search"
            text="No food has that name. Try another name, or type the meal’s carbs yourself."
          />
        )}
      </View>
    </BottomSheet>
  );
}
