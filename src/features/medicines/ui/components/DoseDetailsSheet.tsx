import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/shared/hooks/useAction';
import { DISCARD_QUESTION } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { confirm } from '@/shared/ui/confirm';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { Problem } from '@/shared/ui/Notice';
import { FieldError, TextField } from '@/shared/ui/TextField';
import { sameData } from '@/shared/utils/canonicalJson';
import { clockOf, dayOf, localInstant, toZonedTime } from '@/shared/utils/days';

import { detailFaults, type DoseDetails } from '../../domain/doseDetails';

interface Props {
  title: string;
  /** Only the details that are set here get a field. */
  start: DoseDetails;
  dayIsFixed?: boolean;
  onSave: (details: DoseDetails) => Promise<unknown>;
  onClose: () => void;
}

export function DoseDetailsSheet({
  title,
  start,
  dayIsFixed,
  onSave,
  onClose,
}: Props): ReactElement {
  const [opened] = useState(start);
  const [details, setDetails] = useState(start);
  const [faults, setFaults] = useState<ReturnType<typeof detailFaults>>({});
  const { takenAt, amount, note } = details;
  function change(changes: DoseDetails): void {
    setDetails({ ...details, ...changes });
    setFaults({});
  }
  const takenOn = (day: string, time: string): void =>
    change({ takenAt: toZonedTime(localInstant(day, time)) });

  const save = useAction(async () => {
    const found = detailFaults(details, Date.now());
    setFaults(found);
    if (Object.values(found).some(Boolean)) return;
    await onSave(details);
    onClose();
  });
  async function close(): Promise<void> {
    if (sameData(opened, details) || (await confirm(DISCARD_QUESTION))) onClose();
  }

  const footer = (
    <>
      <Problem text={save.problem} />
      <ActionButton label="Save" busy={save.busy} onPress={save.run} />
    </>
  );
  return (
    <BottomSheet title={title} onClose={close} footer={footer}>
      {takenAt && (
        <View className="flex-row flex-wrap gap-2">
          {!dayIsFixed && (
            <DateTimeField
              label="Day taken"
              mode="date"
              value={dayOf(takenAt)}
              onChange={(day) => takenOn(day, clockOf(takenAt))}
            />
          )}
          <DateTimeField
            label="Time taken"
            mode="time"
            value={clockOf(takenAt)}
            onChange={(time) => takenOn(dayOf(takenAt), time)}
          />
        </View>
      )}
      <FieldError text={faults.takenAt} />
      {amount !== undefined && (
        <TextField
          label="Amount"
          placeholder="Optional"
          autoCapitalize="none"
          value={amount}
          error={faults.amount}
          onChangeText={(typed) => change({ amount: typed })}
        />
      )}
      <TextField
        label="Note"
        placeholder="Optional"
        multiline
        value={note}
        error={faults.note}
        onChangeText={(typed) => change({ note: typed })}
      />
    </BottomSheet>
  );
}
