import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice, optionsOf, type Option } from '@/shared/ui/Choice';

import { CATEGORIES, type Category } from '../../domain/category';
import { TYPE_OPTIONS } from '../../domain/kinds';
import { CONTEXTS, type ReadingType, type SugarContext } from '../../domain/reading';
import { FilterPill, firstAndMore } from './FilterPill';

interface Props<Value> {
  /** Nothing picked lets everything through. */
  value: readonly Value[] | undefined;
  onChange: (value: Value[] | undefined) => void;
}

function ManyChoice<Value>({
  options,
  value = [],
  onChange,
  ...pill
}: Props<Value> & { title: string; unset: string; options: Option<Value>[] }): ReactElement {
  const picked = options.filter((option) => value.includes(option.value));
  function toggle(pressed: Option<Value>): void {
    const next = options.filter((option) => picked.includes(option) !== (option === pressed));
    onChange(next.length > 0 ? next.map((option) => option.value) : undefined);
  }
  return (
    <FilterPill
      {...pill}
      chosen={firstAndMore(picked.map(({ label }) => label))}
      onClear={() => onChange(undefined)}
    >
      <View role="group" aria-label={pill.title} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Choice
            key={option.label}
            role="checkbox"
            label={option.label}
            icon={picked.includes(option) ? 'check' : undefined}
            picked={picked.includes(option)}
            onPress={() => toggle(option)}
          />
        ))}
      </View>
    </FilterPill>
  );
}

const CONTEXT_OPTIONS = optionsOf(CONTEXTS);
const CATEGORY_OPTIONS = (Object.keys(CATEGORIES) as Category[])
  .map((value) => ({ value, label: CATEGORIES[value].label }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export function TypesChoice(props: Props<ReadingType>): ReactElement {
  return <ManyChoice title="Types" unset="All types" options={TYPE_OPTIONS} {...props} />;
}

export function ContextsChoice(props: Props<SugarContext>): ReactElement {
  return (
    <ManyChoice title="Sugar timing" unset="Any timing" options={CONTEXT_OPTIONS} {...props} />
  );
}

export function CategoriesChoice(props: Props<Category>): ReactElement {
  return (
    <ManyChoice title="Categories" unset="Any category" options={CATEGORY_OPTIONS} {...props} />
  );
}
