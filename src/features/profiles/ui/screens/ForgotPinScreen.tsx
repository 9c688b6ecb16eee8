import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/shared/ui/Notice';
import { TextField } from '@/shared/ui/TextField';

import { onLongAbsence } from '../../application/absence';
import type { Profile } from '../../domain/profile';
import { CheckButtons } from '../components/PinCheck';
import { Step } from '../components/Step';
import { useSecretCheck } from '../useSecretCheck';
import { NewPinScreen } from './NewPinScreen';

interface Props {
  profile: Profile;
  onBack: () => void;
}

export function ForgotPinScreen({ profile, onBack }: Props): ReactElement {
  const [proven, setProven] = useState(false);
  const check = useSecretCheck(profile, 'recovery', () => setProven(true));
  // A code that was accepted must not wait for whoever picks up the phone next.
  useEffect(() => onLongAbsence(() => setProven(false)), []);

  if (proven) {
    return (
      <NewPinScreen
        profile={profile}
        hint="Use 4 to 6 digits. Your logbook stays as it is."
        onBack={onBack}
      />
    );
  }
  return (
    <Step
      title={profile.name}
      onBack={onBack}
      question="Enter your recovery code"
      hint="It has 12 digits and was shown when you set your PIN."
      footer={<CheckButtons check={check} />}
    >
      <TextField
        label="Recovery code"
        icon="key"
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        value={check.typed}
        onChangeText={check.setTyped}
        onSubmitEditing={check.submit}
        error={check.error}
      />
      <Notice text="Without the PIN or the code, this profile cannot be opened, on this phone or on another." />
    </Step>
  );
}
