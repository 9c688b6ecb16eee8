import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/shared/hooks/useAction';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Choice } from '@/shared/ui/Choice';
import { Notice, Problem } from '@/shared/ui/Notice';
import { PrivatePage } from '@/shared/ui/privatePage';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Refusal } from '@/shared/utils/errors';

import { newRecoveryCode } from '../../infrastructure/secrets';
import { Step, type StepFrame } from './Step';

interface Props extends StepFrame {
  onNoted: (recoveryCode: string) => Promise<void>;
}

export function RecoveryCodeStep({ onNoted, ...frame }: Props): ReactElement {
  const [code] = useState(newRecoveryCode);
  // Without the tick, a double tap on the step before would skip the code for good.
  const [noted, setNoted] = useState(false);
  const finish = useAction(async () => {
    if (!noted) throw new Refusal('Write the code down, then tick the box under it.');
    await onNoted(code);
  });
  return (
    <Step
      {...frame}
      question="Your recovery code"
      hint="If you forget your PIN, this code lets you set a new one and keep your logbook."
      footer={
        <>
          <Problem text={finish.problem} />
          <ActionButton label="Continue" busy={finish.busy} onPress={finish.run} />
        </>
      }
    >
      <PrivatePage />
      <View className="rounded-hero bg-tint px-3 py-8">
        <ThemedText selectable size="display" weight="strong" className="text-center">
          {code}
        </ThemedText>
      </View>
      <Notice
        tone="yellow"
        icon="edit-3"
        text="It is shown only once. Keep it on paper, away from this phone."
      />
      <Choice
        role="checkbox"
        icon={noted ? 'check-square' : 'square'}
        label="I have written it down"
        picked={noted}
        onPress={() => setNoted(!noted)}
      />
    </Step>
  );
}
