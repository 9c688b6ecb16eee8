import type { ReactElement } from 'react';

import { changeProfile } from '@/features/profiles/application/saveProfile';
import { SUGAR_UNITS, WEIGHT_UNITS } from '@/features/profiles/domain/profile';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { Units } from '@/features/readings/domain/scale';
import { useHourChoice, type HourChoice } from '@/shared/clock/phoneClock';
import { useDb } from '@/shared/hooks/useDb';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Panel } from '@/shared/ui/Panel';
import { showFailure } from '@/shared/ui/snackbar';
import { FieldLabel } from '@/shared/ui/TextField';
import { useThemeChoice, type ThemeChoice } from '@/shared/ui/theme/useTheme';

const THEMES: Record<ThemeChoice, string> = { system: 'System', light: 'Light', dark: 'Dark' };
const CLOCKS: { value: HourChoice; label: string }[] = [
  { value: '12', label: '12-hour' },
  { value: '24', label: '24-hour' },
  { value: 'system', label: 'Same as phone' },
];

export function Preferences(): ReactElement {
  const db = useDb();
  const { id, unitGlucose, unitWeight } = useOpenProfile();
  const { choice } = useThemeChoice();
  const hours = useHourChoice();
  const setUnits = (units: Partial<Units>): void =>
    void changeProfile(db, id, units).catch(showFailure);
  return (
    <Panel title="Units and display">
      <FieldLabel text="Blood sugar" />
      <ChoiceGroup
        label="Blood sugar unit"
        options={optionsOf(SUGAR_UNITS)}
        value={unitGlucose}
        onChange={(unit) => setUnits({ unitGlucose: unit })}
      />
      <FieldLabel text="Weight" />
      <ChoiceGroup
        label="Weight unit"
        options={optionsOf(WEIGHT_UNITS)}
        value={unitWeight}
        onChange={(unit) => setUnits({ unitWeight: unit })}
      />
      <FieldLabel text="Clock" />
      <ChoiceGroup
        label="Clock"
        options={CLOCKS}
        value={hours.choice}
        onChange={(picked) => useHourChoice.setState({ choice: picked })}
      />
      <FieldLabel text="Theme" />
      <ChoiceGroup
        label="Theme"
        options={optionsOf(THEMES)}
        value={choice}
        onChange={(picked) => useThemeChoice.setState({ choice: picked })}
      />
    </Panel>
  );
}
