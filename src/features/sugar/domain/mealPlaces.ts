import type { LoggedReading, SugarTiming } from '@/features/readings/domain/reading';
import { HOUR_MS } from '@/shared/utils/days';

const SAME_SITTING_MS = HOUR_MS;
const AFTER_MEAL_MS = 3 * HOUR_MS;

/** Something that already has its column, and that carbs or insulin can be put beside. */
export interface Anchor {
  timing: SugarTiming;
  instant: number;
}

function nearest(anchors: readonly Anchor[], instant: number): Anchor | undefined {
  const distance = (anchor: Anchor): number => Math.abs(anchor.instant - instant);
  return [...anchors].sort((a, b) => distance(a) - distance(b))[0];
}

/**
 * The column for a meal or an insulin entry, among one day's anchors. A named meal goes to that
 * meal. Anything else goes by its time. Undefined when nothing is near.
 */
export function placeBeside(
  { meal, takenAt }: LoggedReading,
  anchors: readonly Anchor[],
): SugarTiming | undefined {
  const instant = Date.parse(takenAt);
  const fitting = anchors.filter(({ timing }) => {
    const itsMeal = timing.context === 'fasting' ? 'breakfast' : timing.meal;
    return !meal || !itsMeal || itsMeal === meal;
  });
  const named = fitting.filter(
    ({ timing }) => meal && (timing.meal || timing.context === 'fasting'),
  );
  const sameSitting = fitting.filter(
    (anchor) => Math.abs(anchor.instant - instant) <= SAME_SITTING_MS,
  );
  const following = fitting.filter(
    ({ timing, instant: then }) =>
      timing.context === 'afterMeal' && then > instant && then - instant <= AFTER_MEAL_MS,
  );
  const found = [named, sameSitting, following].find((some) => some.length > 0) ?? [];
  return nearest(found, instant)?.timing;
}
