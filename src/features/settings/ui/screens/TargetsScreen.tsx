import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { changeProfile } from '@/features/profiles/application/saveProfile';
import { DEFAULT_TARGETS } from '@/features/profiles/domain/targets';
import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { KINDS } from '@/features/readings/domain/kinds';
import { HBA1C_UNITS, type Units } from '@/features/readings/domain/scale';
import { BandList } from '@/features/readings/ui/components/CategoryChip';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { Notice, Problem } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { Panel } from '@/shared/ui/Panel';
import { showMessage } from '@/shared/ui/snackbar';
import { TextField } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { changedFields, sameData } from '@/shared/utils/canonicalJson';

import {
  isOptional,
  readTargets,
  TARGET_FIELDS,
  typedTargetsOf,
  type TargetKey,
} from '../../domain/targetsForm';

const SECTIONS: { title: string; about: string; keys: TargetKey[] }[] = [
  {
    title: 'Blood sugar',
    about: 'The limit for low sugar is the same at every time of day.',
    keys: ['glucoseFastingMin', 'glucoseFastingMax', 'glucosePostMax'],
  },
  {
    title: 'More sugar targets',
    about:
      'If you leave these empty, the fasting target is used before a meal, and the after-meal target is used for the other two.',
    keys: ['glucoseBeforeMealMax', 'glucoseTwoHourMax', 'glucoseBedtimeMax'],
  },
  {
    title: 'Blood pressure',
    about:
      'Charts shade this target and count the readings within it. It does not change category names such as Stage 1.',
    keys: ['sysMax', 'diaMax'],
  },
  {
    title: 'HbA1c',
    about: 'If you leave this empty, results are compared with the Normal range.',
    keys: ['hba1cMax'],
  },
  {
    title: 'Goals',
    about: 'Your weight and the water that you drink are compared with these goals.',
    keys: ['weightGoal', 'waterGoalMl'],
  },
];

export function TargetsScreen(): ReactElement {
  const db = useDb();
  const navigation = useNavigation();
  const current = useOpenProfile();
  const [opened] = useState(current);
  const [units, setUnits] = useState<Units>({ ...opened, unitHba1c: 'percent' });
  const [base, setBase] = useState(opened.targets);
  const [typed, setTyped] = useState(() => typedTargetsOf(base, units));
  const [editing, setEditing] = useState<TargetKey>();
  const [refused, setRefused] = useState<TargetKey[]>([]);
  const { targets, problems } = readTargets(typed, base, units);
  const faulty = Object.keys(problems) as TargetKey[];
  const toCorrect = refused.find((key) => problems[key]);
  const { leave } = useLeaveGuard(faulty.length > 0 || !sameData(targets, opened.targets));

  const save = useAction(async () => {
    setEditing(undefined);
    setRefused(faulty);
    if (faulty.length > 0) return;
    await changeProfile(db, opened.id, { targets: changedFields(opened.targets, targets) });
    leave();
    showMessage('Targets saved');
  });

  function reset(): void {
    // The weight goal is the person's own, and has no default to go back to.
    setBase({ ...DEFAULT_TARGETS, weightGoal: base.weightGoal });
    setTyped({ ...typedTargetsOf(DEFAULT_TARGETS, units), weightGoal: typed.weightGoal });
  }

  // A valid target is shown in the other unit. Anything else stays as typed, to be read in it.
  function showHba1cIn(unitHba1c: Units['unitHba1c']): void {
    const next = { ...units, unitHba1c };
    setUnits(next);
    if (problems.hba1cMax) return;
    setBase({ ...base, hba1cMax: targets.hba1cMax });
    setTyped({ ...typed, hba1cMax: typedTargetsOf(targets, next).hba1cMax });
  }

  function field(key: TargetKey): ReactElement {
    const { label, scale, timing } = TARGET_FIELDS[key];
    const previewed = timing && typed[key] !== '' && !problems[key];
    return (
      <View key={key} className="gap-2 pb-2">
        <TextField
          label={label}
          inputMode="decimal"
          placeholder={isOptional(key) ? 'Optional' : undefined}
          suffix={scale(units).unit}
          value={typed[key]}
          onChangeText={(text) => {
            setEditing(key);
            setTyped({ ...typed, [key]: text });
          }}
          onBlur={() => setEditing(undefined)}
          error={editing === key ? undefined : problems[key]}
        />
        {key === 'hba1cMax' && (
          <ChoiceGroup
            label="HbA1c unit"
            options={optionsOf(HBA1C_UNITS)}
            value={units.unitHba1c}
            onChange={showHba1cIn}
          />
        )}
        {previewed && <BandList bands={KINDS.glucose.bands?.(targets, opened, timing) ?? []} />}
      </View>
    );
  }

  return (
    <Page
      title="Target ranges"
      onBack={navigation.goBack}
      footer={
        <>
          <Problem
            text={
              toCorrect ? `Not saved. Check the ${TARGET_FIELDS[toCorrect].name}.` : save.problem
            }
          />
          <ActionButton label="Save" busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <Notice text="Enter the targets that your clinic gave you. The app does not recommend any. Category names describe ranges and are not a diagnosis." />
      {SECTIONS.map(({ title, about, keys }) => (
        <Panel key={title} title={title}>
          <ThemedText size="detail" colour="soft">
            {about}
          </ThemedText>
          {keys.map(field)}
        </Panel>
      ))}
      <ActionButton look="quiet" icon="rotate-ccw" label="Reset to defaults" onPress={reset} />
    </Page>
  );
}
