import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '@/shared/hooks/useAction';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice, Problem } from '@/shared/ui/Notice';
import { ThemedText } from '@/shared/ui/ThemedText';

import { pinFault, type LockSecrets } from '../../domain/lock';
import { newRecoveryCode } from '../../infrastructure/secrets';
import { PinPad } from './PinPad';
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
  const [recoveryCode] = useState(newRecoveryCode);
  const finish = useAction((work: () => Promise<void>) => work());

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
    else enter(undefined, 'The two PINs differ. Start again.');
  }

  if (pin !== undefined && repeated) {
    return (
      <Step
        {...frame}
        onBack={() => enter(undefined)}
        question="Write down your recovery code"
        hint="If you forget your PIN, this code lets you set a new one and keep your logbook."
        footer={
          <ActionButton
            label="Continue"
            busy={finish.busy}
            onPress={() => finish.run(() => save({ pin, recoveryCode }))}
          />
        }
      >
        <View className="rounded-hero bg-tint px-3 py-8">
          <ThemedText selectable size="display" weight="strong" className="text-center">
            {recoveryCode}
          </ThemedText>
        </View>
        <Notice
          tone="yellow"
          icon="edit-3"
          text="It is shown only once. Keep it on paper, away from this phone."
        />
        <Problem text={finish.problem} />
      </Step>
    );
  }

  const choosing = pin === undefined;
  return (
    <Step
      {...frame}
      {...(choosing
        ? { question, hint }
        : {
            question: 'Repeat your PIN',
            hint: 'Enter the same digits once more, to be sure that they are the ones you meant.',
            onBack: () => enter(undefined),
          })}
      footer={
        <>
          <Problem text={finish.problem} />
          <View className="flex-row flex-wrap gap-2">
            {choosing && skip && (
              <View className="grow">
                <ActionButton
                  look="quiet"
                  label="Skip"
                  busy={finish.busy}
                  onPress={() => finish.run(skip)}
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
