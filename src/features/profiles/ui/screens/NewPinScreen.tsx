import type { ReactElement } from 'react';

import { useDb } from '@/shared/hooks/useDb';

import { setPin } from '../../application/changeLock';
import type { Profile } from '../../domain/profile';
import { NewPinSteps } from '../components/NewPinSteps';

interface Props {
  profile: Profile;
  hint: string;
  onBack: () => void;
  onSet?: () => void;
}

export function NewPinScreen({ profile, hint, onBack, onSet }: Props): ReactElement {
  const db = useDb();
  return (
    <NewPinSteps
      title={profile.name}
      question="Choose a new PIN"
      hint={hint}
      onBack={onBack}
      save={(secrets) => setPin(db, profile, secrets).then(onSet)}
    />
  );
}
