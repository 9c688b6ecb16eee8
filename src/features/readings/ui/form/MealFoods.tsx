import type { ReactElement } from 'react';

import { totalCarbs } from '@/features/foods/domain/food';
import { FOODS } from '@/features/foods/infrastructure/foods';
import { FoodPicker } from '@/features/foods/ui/components/FoodPicker';
import { ActionButton } from '@/shared/ui/ActionButton';

import type { DraftPart } from '../../domain/draft';
import type { FieldProps } from './useReadingForm';

const carbsOf = (foodIds: readonly string[]): string => String(totalCarbs(FOODS, foodIds) ?? '');

/** Whether the carbs are a number of the person's own, which no food may change. */
const hasOwnCarbs = ({ numbers: { carbsG = '' }, foodIds }: DraftPart): boolean =>
  carbsG.trim() !== '' && carbsG !== carbsOf(foodIds);

/** A meal's foods. They fill in the carbs, unless those were typed. */
export function MealFoods({
  draft,
  change,
  searchesAtOnce,
}: FieldProps & { searchesAtOnce?: boolean }): ReactElement {
  const carbsG = carbsOf(draft.foodIds);
  return (
    <>
      <FoodPicker
        foodIds={draft.foodIds}
        searchesAtOnce={searchesAtOnce}
        onChange={(foodIds) =>
          change((meal) =>
            hasOwnCarbs(meal) ? { foodIds } : { foodIds, numbers: { carbsG: carbsOf(foodIds) } },
          )
        }
      />
      {carbsG !== '' && hasOwnCarbs(draft) && (
        <ActionButton
          look="link"
          compact
          label={`Use the foods’ ${carbsG} g of carbs instead`}
          onPress={() => change({ numbers: { carbsG } })}
        />
      )}
    </>
  );
}
