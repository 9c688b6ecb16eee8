import { useState, type ReactElement } from 'react';

import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { FormPage } from '@/shared/ui/FormPage';
import { Problem } from '@/shared/ui/Notice';
import { ProgressLine } from '@/shared/ui/ProgressLine';
import { TextField } from '@/shared/ui/TextField';

import { createProfile } from '../../application/saveProfile';
import { SUGAR_UNITS, WEIGHT_UNITS, type SugarUnit, type WeightUnit } from '../../domain/profile';
import { Disclaimer } from '../components/Disclaimer';

export function FirstLaunchScreen(): ReactElement {
  const db = useDb();
  const [step, setStep] = useState(1);
  const [name, setName] = useState('');
  const [unitGlucose, setUnitGlucose] = useState<SugarUnit>('mgdl');
  const [unitWeight, setUnitWeight] = useState<WeightUnit>('kg');
  const finish = useAction(() => createProfile(db, { name: name.trim(), unitGlucose, unitWeight }));

  return (
    <FormPage
      title="Welcome"
      leaves="back"
      onBack={step > 1 ? () => setStep(step - 1) : undefined}
      footer={
        <ActionButton
          label={step === 1 ? 'Accept' : 'Continue'}
          onPress={step < 3 ? () => setStep(step + 1) : finish.run}
        />
      }
    >
      <ProgressLine label={`Step ${step} of 3`} done={step} total={3} />
      {step === 1 && <Disclaimer />}
      {step === 2 && (
        <TextField label="Profile name" autoFocus value={name} onChangeText={setName} />
      )}
      {step === 3 && (
        <>
          <ChoiceGroup
            label="Blood sugar unit"
            options={optionsOf(SUGAR_UNITS)}
            value={unitGlucose}
            onChange={setUnitGlucose}
          />
          <ChoiceGroup
            label="Weight unit"
            options={optionsOf(WEIGHT_UNITS)}
            value={unitWeight}
            onChange={setUnitWeight}
          />
        </>
      )}
      <Problem text={finish.problem} />
    </FormPage>
  );
}
