import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/shared/ui/EmptyState';
import { ListCell } from '@/shared/ui/ListCell';
import { ThemedText } from '@/shared/ui/ThemedText';
import { countOf } from '@/shared/utils/numbers';

import type { Food } from '../../domain/food';
import { searchFoods } from '../../domain/searchFoods';
import { FOODS } from '../../infrastructure/foods';
import { FoodCard } from './FoodCard';

export function FoodList({ query }: { query: string }): ReactElement {
  const found = searchFoods(FOODS, query);
  const list = useRef<FlashListRef<Food>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={{ disabled: true }}
      data={found}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FoodCard food={item} />}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom + 32 }}
      ListHeaderComponent={
        <ThemedText role="status" size="detail" colour="soft" className="px-5 py-3">
          {countOf(found.length, 'food')}. All figures are approximate. Estimates were made by an AI
          model, not a clinician.
        </ThemedText>
      }
      ListEmptyComponent={
        <View className="px-5">
          <EmptyState
            icon="search"
            text="No food has that name. Try a shorter word or another name."
          />
        </View>
      }
      ListFooterComponent={
        <ThemedText size="detail" colour="soft" className="px-5 pt-2">
          Carbs include fibre and come from USDA FoodData Central (FNDDS 2021–2023), with US recipes
          and cups of about 240 ml. Figures marked “estimate” were worked out by an AI model and
          have not been reviewed by a clinician. Do not use this list to work out a dose of any
          medicine.
        </ThemedText>
      }
    />
  );
}
