import { useState, type ReactElement } from 'react';

import type { Member } from '../../application/household';
import { ForgotPinScreen } from './ForgotPinScreen';
import { LockScreen } from './LockScreen';
import { NewPinScreen } from './NewPinScreen';
import { ProfilePicker } from './ProfilePicker';

/** What stands in for a locked profile's logbook. */
export function LockedProfile({ profile, hasPin }: Member): ReactElement {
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
      hint="This profile was locked, and a PIN never leaves its phone. Use 4 to 6 digits."
      onBack={pick}
    />
  );
}
