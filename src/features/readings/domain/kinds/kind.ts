import type { Targets } from '@/features/profiles/domain/targets';

import type { Category, Danger, Standing } from '../category';
import { ladderBands, ladderRules, type Band, type Ladder } from '../ladder';
import type { NumberKey, ReadingValues, SugarTiming } from '../reading';
import type { Rule } from '../rules';
import type { Scale, Units, UnitSetting } from '../scale';

export interface NumberField {
  key: NumberKey;
  label: string;
  scale(units: Units): Scale;
  optional?: boolean;
  /** Set where a value may have been meant in the other unit, which is then offered. */
  unitSetting?: UnitSetting;
}

interface Conflict {
  key: NumberKey;
  message: string;
}

/** The target in stored units. A missing end is open. */
export interface TargetBand {
  low?: number;
  high?: number;
}

/** Everything that the form, History, charts, reports, CSV and import know about one type. */
export interface ReadingKind {
  label: string;
  icon:
    | 'droplet'
    | 'heart'
    | 'user'
    | 'activity'
    | 'coffee'
    | 'percent'
    | 'layers'
    | 'wind'
    | 'syringe'
    | 'cutlery'
    | 'map';
  /** The first field is the one that is charted and averaged. */
  fields: readonly [NumberField, ...NumberField[]];
  /** Charted and averaged beside the first, and written after it as in "135/85". */
  pairedWith?: NumberKey;
  /** Values that are not numbers. */
  extras?: readonly Exclude<keyof ReadingValues, NumberKey>[];
  /** `summed`: a day's entries add up. `single`: a day has one entry, its total. */
  perDay?: 'summed' | 'single';
  /** How a period is told, where an average of its readings would mislead. */
  toldAs?: 'dayTotals' | 'results';
  /** A fault between fields that are each within their limits. */
  conflict?(values: ReadingValues): Conflict | undefined;
  /** Refused when typed, though a stored reading may have it. */
  entryConflict?(values: ReadingValues): Conflict | undefined;
  /** Names the number that the category is of, where it says nothing of the others. */
  ratedPart?: string;
  /** Where none holds, the reading is Logged. */
  categoryRules?(targets: Targets): Rule<Category>[];
  /** Only where the standing does not follow from the category. */
  standingRules?(targets: Targets): Rule<Standing>[] | undefined;
  /** Personal targets never change these. */
  dangerRules?: readonly Rule<Danger>[];
  /** The categories with their ranges, to explain a chip. */
  bands?(targets: Targets, units: Units, timing: SugarTiming): Band[];
  /** For charts: one band, or for a pair one for each number. */
  targetBands?(targets: Targets, timing: SugarTiming): TargetBand[];
  /** The target in words, where one can be set. Screens word it through `targetOf`. */
  describeTarget?(targets: Targets, units: Units, timing: SugarTiming): string | undefined;
  /** The settings that make up that target. */
  targetKeys?(targets: Targets, timing: SugarTiming): (keyof Targets)[];
  /** Where Settings does not call it a target. */
  targetNoun?: 'goal';
  /** Words that the category alone would hide. */
  remark?(values: ReadingValues): string | undefined;
}

export function numberField(
  key: NumberKey,
  label: string,
  scale: Scale,
  optional: boolean = false,
): NumberField {
  return { key, label, optional, scale: () => scale };
}

/** The rules and explanation of a type whose categories are fixed ranges of one number. */
export function fixedRanges(
  field: NumberField,
  ladder: Ladder,
): Pick<ReadingKind, 'categoryRules' | 'bands'> {
  return {
    categoryRules: () => ladderRules(ladder),
    bands: (_, units) => ladderBands(ladder, field.scale(units)),
  };
}
