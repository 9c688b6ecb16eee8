import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';

import { KINDS } from '../../domain/kinds';
import type { OffScale } from '../../domain/reading';
import { NumberBox } from './NumberBox';
import type { PartProps } from './partProps';

function OneNumber(part: PartProps): ReactElement {
  const { draft, change } = part;
  const {
    fields: [field],
    extras = [],
  } = KINDS[draft.type];
  const { unit, max } = field.scale(draft.units);
  const offScaleChoice = (shown: OffScale): ReactNode =>
    extras.includes('offScale') && (
      <Choice
        role="checkbox"
        round
        label={shown}
        picked={draft.offScale === shown}
        onPress={() => change({ offScale: draft.offScale === shown ? undefined : shown })}
      />
    );
  const width = extras.includes('offScale')
    ? 'w-[7.5rem]'
    : max < 10_000
      ? 'w-[10rem]'
      : 'w-[12rem]';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      {offScaleChoice('LO')}
      <View className="max-w-full grow flex-row flex-wrap items-center justify-center gap-x-2">
        <NumberBox {...part} field={field} size="hero" className={`text-center ${width}`} />
        <FieldLabel text={field.optional ? `${unit} ${field.label.toLowerCase()}` : unit} />
      </View>
      {offScaleChoice('HI')}
    </View>
  );
}

/** "130 / 82" with the pulse beside it. */
export function PressureNumbers({ large, ...part }: PartProps & { large: boolean }): ReactElement {
  const { fields, pairedWith } = KINDS[part.draft.type];
  const size = large ? 'hero' : 'display';
  return (
    <View className="flex-row flex-wrap items-end justify-center gap-x-1.5">
      {fields.map((field) => (
        <Fragment key={field.key}>
          {field.key === pairedWith && (
            <ThemedText
              aria-hidden
              size="display"
              colour="soft"
              className={large ? 'pb-3' : 'pb-1.5'}
            >
              /
            </ThemedText>
          )}
          <View
            className={`grow items-center ${large && !field.optional ? 'basis-[6rem]' : 'basis-[4rem]'}`}
          >
            <FieldLabel text={field.label} />
            <NumberBox
              {...part}
              field={field}
              size={field.optional ? 'headline' : size}
              className={`w-full text-center ${large ? 'min-h-15.5' : ''}`}
            />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

function LabelledNumbers(part: PartProps): ReactElement {
  const { type, units } = part.draft;
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 px-2">
      {KINDS[type].fields.map((field) => (
        <View key={field.key} className="grow basis-[8rem]">
          <FieldLabel text={field.label} />
          <View className="flex-row items-center gap-2">
            <NumberBox {...part} field={field} size="headline" className="min-w-0 flex-1" />
            <FieldLabel text={field.scale(units).unit} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** The main reading's numbers. */
export function NumberInputs(part: PartProps): ReactElement {
  const { fields, pairedWith } = KINDS[part.draft.type];
  if (pairedWith) return <PressureNumbers {...part} large />;
  return fields.length > 1 ? <LabelledNumbers {...part} /> : <OneNumber {...part} />;
}
