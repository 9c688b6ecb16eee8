import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/shared/hooks/useAction';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Problem } from '@/shared/ui/Notice';

import { pinFault, type LockSecrets } from '../../domain/lock';
import { useShortScreen } from '../useShortScreen';
import { PinPad } from './PinPad';
import { RecoveryCodeStep } from './RecoveryCodeStep';
import { Step, type StepFrame } from './Step';

interface Props extends StepFrame {
  question: string;
  hint: string;
  /** Runs only after the recovery code has been shown, so no PIN is set without one. */
  save: (secrets: LockSecrets) => Promise<void>;
  skip?: () => Promise<void>;
}

/** Choose a PIN, repeat it, and note the recovery code. */
export function NewPinSteps({ question, hint, save, skip, ...frame }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [pin, setPin] = useState<string>();
  const [repeated, setRepeated] = useState(false);
  const short = useShortScreen();
  const skipping = useAction(async () => skip?.());

  function enter(chosen: string | undefined, why?: string): void {
    setPin(chosen);
    setTyped('');
    setError(why);
    setRepeated(false);
  }

  function next(): void {
    if (pinFault(typed)) setError(pinFault(typed));
    else if (pin === undefined) enter(typed);
    else if (typed === pin) setRepeated(true);
    else enter(undefined, 'The PINs did not match. Start again.');
  }

  if (pin !== undefined && repeated) {
    return (
      <RecoveryCodeStep
        {...frame}
        onBack={() => enter(undefined)}
        onNoted={(recoveryCode) => save({ pin, recoveryCode })}
      />
    );
  }

  const choosing = pin === undefined;
  return (
    <Step
      {...frame}
      progress={short ? undefined : frame.progress}
      {...(choosing
        ? { question, hint }
        : {
            question: 'Repeat your PIN',
            hint: 'Enter the same digits once more, to be sure of them.',
            onBack: () => enter(undefined),
          })}
      footer={
        <>
          <Problem text={skipping.problem} />
          <View className="flex-row flex-wrap gap-2">
            {choosing && skip && (
              <View className="grow">
                <ActionButton
                  look="quiet"
                  label="Skip"
                  busy={skipping.busy}
                  onPress={skipping.run}
                />
              </View>
            )}
            <View className="grow">
              <ActionButton label="Continue" onPress={next} />
            </View>
          </View>
        </>
      }
    >
      <PinPad
        pin={typed}
        onChange={(digits) => {
          setTyped(digits);
          setError(undefined);
        }}
        onSubmit={next}
        error={error}
      />
    </Step>
  );
}
