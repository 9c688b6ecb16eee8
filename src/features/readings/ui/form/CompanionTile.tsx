import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { Icon } from '@/shared/ui/Icon';
import { FieldError, FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import { typedReading } from '../../domain/checkDraft';
import { KINDS } from '../../domain/kinds';
import { CategoryChip } from '../components/CategoryChip';
import { InsulinKind } from './InsulinKind';
import { NumberBox } from './NumberBox';
import { PressureNumbers } from './NumberInputs';
import type { PartProps } from './partProps';

const TILE = 'grow rounded-card bg-inset px-3 py-2';

function InsulinName(part: PartProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const name = part.draft.insulinKind.trim() || KINDS.insulin.label;
  const close = (): void => setChoosing(false);
  return (
    <>
      <Touchable
        aria-label={`${name}. Choose the kind of insulin`}
        onPress={() => setChoosing(true)}
        className="-mb-2 -mt-5 flex-row items-center gap-1 pb-2 pt-5"
      >
        <ThemedText size="detail" colour="soft" numberOfLines={1} className="shrink">
          {name}
        </ThemedText>
        <Icon name="chevron-down" size={18} colour="link" />
      </Touchable>
      {choosing && (
        <BottomSheet
          title="Which insulin?"
          onClose={close}
          footer={<ActionButton label="Done" onPress={close} />}
        >
          <InsulinKind {...part} onPicked={close} />
        </BottomSheet>
      )}
    </>
  );
}

function PressureTile(part: PartProps): ReactElement {
  const reading = typedReading(part.draft, part.draft);
  const { label, remark } = KINDS[reading.type];
  return (
    <View role="group" aria-label={label} className={`${TILE} basis-[100%]`}>
      <PressureNumbers {...part} large={false} />
      {reading.complete && (
        <View className="-mb-2 flex-row flex-wrap items-center justify-center gap-x-3">
          <CategoryChip reading={reading} />
          <FieldLabel text={remark?.(reading.values) ?? ''} />
        </View>
      )}
    </View>
  );
}

/** One reading that goes with the sugar. Left empty, it is not saved. */
export function CompanionTile(part: PartProps): ReactElement {
  const { draft, faults } = part;
  const {
    fields: [field],
    pairedWith,
    extras,
  } = KINDS[draft.type];
  if (pairedWith) return <PressureTile {...part} />;
  const kind = draft.insulinKind.trim();
  return (
    <View className={`${TILE} ${extras?.includes('kind') ? 'basis-[8.5rem]' : 'basis-[6.5rem]'}`}>
      {extras?.includes('kind') ? <InsulinName {...part} /> : <FieldLabel text={field.label} />}
      <View className="flex-row items-center gap-1">
        <NumberBox
          {...part}
          field={field}
          size="headline"
          spokenLabel={kind ? `${field.label}, ${kind}` : undefined}
          className="w-[4rem] grow"
        />
        <FieldLabel text={field.scale(draft.units).unit} />
      </View>
      <FieldError text={faults.insulinKind?.problem} />
    </View>
  );
}
