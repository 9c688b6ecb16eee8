import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDay } from '@/shared/hooks/useClock';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { Icon } from '@/shared/ui/Icon';
import { ToggleRow } from '@/shared/ui/InsetRow';
import { Notice } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';
import { addDays, type Day } from '@/shared/utils/days';

import { describeDates } from '../../domain/wording';
import { SupplyField } from '../components/SupplyField';
import type { FieldProps } from './fieldProps';

interface Props extends FieldProps {
  /** The stored medicine's start date, if one is being edited. */
  storedStart?: Day;
  /** Called when a tap has unfolded the fields, which may lie out of sight. */
  onUnfolded: () => void;
}

function Fields({ draft, faults, onChange, storedStart }: Props): ReactElement {
  const today = useCurrentDay();
  const { startDate, endDate } = draft;
  const aWeekOn = addDays(startDate > today ? startDate : today, 6);
  return (
    <>
      <DateTimeField
        label="Start date"
        mode="date"
        value={startDate}
        onChange={(day) => onChange({ startDate: day })}
      />
      {startDate < today && startDate !== storedStart && (
        <Notice text="Doses are counted from now on, so no earlier day will show as missed. You can record earlier doses in the medicine’s calendar." />
      )}
      <ToggleRow
        title="Ends on a set day"
        on={endDate !== undefined}
        onChange={(on) => onChange({ endDate: on ? aWeekOn : undefined })}
      />
      {endDate !== undefined && (
        <DateTimeField
          label="End date"
          mode="date"
          value={endDate}
          error={faults.endDate}
          onChange={(day) => onChange({ endDate: day })}
        />
      )}
      <SupplyField
        prescription={draft}
        placeholder="Optional"
        value={draft.supply}
        error={faults.supply}
        onChangeText={(supply) => onChange({ supply })}
      />
    </>
  );
}

/** Folded away for a plain daily tablet. A fault inside opens it. */
export function DatesAndSupply(props: Props): ReactElement {
  const { draft, faults } = props;
  const today = useCurrentDay();
  const [open, setOpen] = useState(draft.endDate !== undefined || draft.supply !== '');
  if (!open && (faults.endDate ?? faults.supply)) setOpen(true);
  const justTapped = useRef(false);
  function toggle(): void {
    justTapped.current = true;
    setOpen(!open);
  }
  function reveal(): void {
    if (justTapped.current) props.onUnfolded();
    justTapped.current = false;
  }
  const isPlain = draft.startDate === today && !draft.endDate;
  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={toggle}
        className="min-h-16 flex-row items-center gap-3 rounded-card bg-inset px-3 py-2"
      >
        <View className="flex-1">
          <ThemedText>Dates and supply</ThemedText>
          <ThemedText size="detail" colour="soft">
            {isPlain ? 'Optional' : describeDates(draft)}
          </ThemedText>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <View className="gap-3" onLayout={reveal}>
          <Fields {...props} />
        </View>
      )}
    </>
  );
}
