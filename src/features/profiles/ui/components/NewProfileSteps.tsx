import { useState, type ReactElement, type ReactNode } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { TextField } from '@/shared/ui/TextField';

import { addProfile, checkedName } from '../../application/addProfile';
import type { ProfileDetails } from '../../application/saveProfile';
import { SUGAR_UNITS, WEIGHT_UNITS } from '../../domain/profile';
import { NewPinSteps } from './NewPinSteps';
import { Step, type StepFrame } from './Step';
import { UnitChoice } from './UnitChoice';

export const PROFILE_STEPS = 3;

interface Props {
  title: string;
  /** How many steps came before these. */
  stepsBefore?: number;
  onBack: () => void;
  /** Other ways to begin, shown under the name. */
  children?: ReactNode;
}

/** Name, units and an optional PIN. The new profile opens at the end. */
export function NewProfileSteps({ title, stepsBefore = 0, onBack, children }: Props): ReactElement {
  const db = useDb();
  const [step, setStep] = useState(1);
  const [details, setDetails] = useState<ProfileDetails>({
    name: '',
    unitGlucose: 'mgdl',
    unitWeight: 'kg',
  });
  const change = (changes: Partial<ProfileDetails>): void => setDetails({ ...details, ...changes });
  const acceptName = useAction(async () => {
    await checkedName(db, details.name);
    setStep(2);
  });
  const frame: StepFrame = {
    title,
    progress: { step: stepsBefore + step, of: stepsBefore + PROFILE_STEPS },
    onBack: step === 1 ? onBack : () => setStep(step - 1),
  };

  if (step === 1) {
    return (
      <Step
        {...frame}
        question="Whose logbook is this?"
        hint="Everyone who shares this phone can have a profile of their own."
        footer={<ActionButton label="Continue" onPress={acceptName.run} />}
      >
        <TextField
          label="Profile name"
          icon="user"
          autoCapitalize="words"
          autoCorrect={false}
          // The keyboard would hide the other ways to begin.
          autoFocus={!children}
          enterKeyHint="next"
          value={details.name}
          onChangeText={(name) => change({ name })}
          onSubmitEditing={() => acceptName.run()}
          error={acceptName.problem}
        />
        {children}
      </Step>
    );
  }
  if (step === 2) {
    return (
      <Step
        {...frame}
        question="Which units do you use?"
        hint="Pick what your meter and scales show. You can change them in Settings."
        footer={<ActionButton label="Continue" onPress={() => setStep(3)} />}
      >
        <UnitChoice
          label="Blood sugar unit"
          units={SUGAR_UNITS}
          examples={{ mgdl: 'like 108', mmol: 'like 6.0' }}
          value={details.unitGlucose}
          onChange={(unitGlucose) => change({ unitGlucose })}
        />
        <UnitChoice
          label="Weight unit"
          units={WEIGHT_UNITS}
          examples={{ kg: 'kilograms', lb: 'pounds' }}
          value={details.unitWeight}
          onChange={(unitWeight) => change({ unitWeight })}
        />
      </Step>
    );
  }
  return (
    <NewPinSteps
      {...frame}
      question="Lock it with a PIN?"
      hint="A PIN of 4 to 6 digits keeps your logbook private. You can skip this."
      save={(secrets) => addProfile(db, details, secrets)}
      skip={() => addProfile(db, details)}
    />
  );
}
