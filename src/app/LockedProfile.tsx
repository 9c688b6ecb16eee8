import { useState, type ReactElement } from 'react';

import type { Member } from '@/features/profiles/application/household';
import { LockScreen } from '@/features/profiles/ui/screens/LockScreen';
import { Waiting } from '@/shared/ui/Loaded';

import { useWiring } from './useWiring';

/** What stands in for a locked profile's logbook. Only the Lock screen is in the main bundle. */
export function LockedProfile({ profile, hasPin }: Member): ReactElement {
  const [view, setView] = useState<'lock' | 'picker' | 'forgot'>('lock');
  const screens = useWiring()?.gateScreens;
  const back = (): void => setView('lock');
  const pick = (): void => setView('picker');

  if (view === 'lock' && hasPin) {
    return <LockScreen profile={profile} onForgot={() => setView('forgot')} onSwitch={pick} />;
  }
  if (!screens) return <Waiting />;
  if (view === 'picker') {
    return <screens.Picker current={{ id: profile.id, open: false }} onBack={back} />;
  }
  if (view === 'forgot') return <screens.ForgotPin profile={profile} onBack={back} />;
  return (
    <screens.NewPin
      profile={profile}
      hint="This profile was locked, and a PIN never leaves its phone. Use 4 to 6 digits."
      onBack={pick}
    />
  );
}
