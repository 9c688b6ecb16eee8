import { useState, type ReactElement } from 'react';

import type { Profile } from '../../domain/profile';
import { useLockStatus } from '../useLocks';
import { ForgotPinScreen } from './ForgotPinScreen';
import { LockScreen } from './LockScreen';
import { NewPinScreen } from './NewPinScreen';
import { ProfilePicker } from './ProfilePicker';

/** What stands in for a locked profile's logbook. */
export function LockedProfile({ profile }: { profile: Profile }): ReactElement {
  const status = useLockStatus(profile);
  const hasPin = profile.pinIds !== undefined && status.data !== null;
  const [view, setView] = useState<'lock' | 'picker' | 'forgot'>('lock');
  const back = (): void => setView('lock');
  const pick = (): void => setView('picker');

  if (view === 'lock' && hasPin) {
    return <LockScreen profile={profile} onForgot={() => setView('forgot')} onSwitch={pick} />;
  }
  if (view === 'picker') {
    return <ProfilePicker current={{ id: profile.id, open: false }} onBack={back} />;
  }
  if (view === 'forgot') return <ForgotPinScreen profile={profile} onBack={back} />;
  return (
    <NewPinScreen
      profile={profile}
      hint="This profile was locked, but its PIN is not on this phone. Use 4 to 6 digits."
      onBack={pick}
    />
  );
}
