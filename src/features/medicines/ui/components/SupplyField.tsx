import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { TextField } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { roundTo } from '@/shared/utils/numbers';

import { amountAt, type Prescription } from '../../domain/medicine';
import { quantityOf } from '../../domain/supply';

interface Props extends Omit<ComponentProps<typeof TextField>, 'label'> {
  prescription: Prescription;
}

/** Says what a dose takes off the count, so that the person counts in the same unit. */
export function SupplyField({ prescription, ...field }: Props): ReactElement {
  const times = prescription.whenNeeded ? [undefined] : prescription.times;
  const uses = new Set(times.map((at) => roundTo(quantityOf(amountAt(prescription, at)), 2)));
  return (
    <View className="gap-1">
      <TextField label="How many you have now" inputMode="decimal" {...field} />
      <ThemedText size="detail" colour="soft">
        Each dose takes {[...uses].join(' or ')} off this count. The Home screen tells you when it
        runs low.
      </ThemedText>
    </View>
  );
}
