import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/shared/ui/ActionButton';
import { LinkRow } from '@/shared/ui/InsetRow';
import { FieldLabel } from '@/shared/ui/TextField';

import { AppName } from '../components/AppName';
import { Disclaimer } from '../components/Disclaimer';
import { NewProfileSteps, PROFILE_STEPS } from '../components/NewProfileSteps';
import { Step } from '../components/Step';

interface Props {
  RestoreScreen: ComponentType<{ onBack: () => void }>;
  /** Further ways to fetch a logbook that exists already. */
  children?: ReactNode;
}

export function FirstLaunchScreen({ RestoreScreen, children }: Props): ReactElement {
  const [stage, setStage] = useState<'disclaimer' | 'profile' | 'restore'>('disclaimer');

  if (stage === 'restore') return <RestoreScreen onBack={() => setStage('profile')} />;
  if (stage === 'disclaimer') {
    return (
      <Step
        title={<AppName />}
        progress={{ step: 1, of: 1 + PROFILE_STEPS }}
        question="Before you start"
        footer={<ActionButton label="Accept" onPress={() => setStage('profile')} />}
      >
        <Disclaimer />
      </Step>
    );
  }
  return (
    <NewProfileSteps title="Welcome" stepsBefore={1} onBack={() => setStage('disclaimer')}>
      <View className="mt-3 gap-2 border-t border-line pt-5">
        <FieldLabel text="Already have a logbook?" />
        <LinkRow icon="download" title="Restore a backup" onPress={() => setStage('restore')} />
        {children}
      </View>
    </NewProfileSteps>
  );
}
