import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '@/shared/hooks/useAndroidBack';
import { FormPage } from '@/shared/ui/FormPage';
import { ProgressLine } from '@/shared/ui/ProgressLine';
import { ThemedText } from '@/shared/ui/ThemedText';

export interface StepFrame {
  title: ReactNode;
  progress?: { step: number; of: number };
  onBack?: () => void;
}

interface Props extends StepFrame {
  question: string;
  hint?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One question on a sheet. Steps are not routes, so Android's Back is wired here. */
export function Step({
  title,
  progress,
  onBack,
  question,
  hint,
  footer,
  children,
}: Props): ReactElement {
  useAndroidBack(onBack);

  return (
    <FormPage key={question} title={title} leaves="back" onBack={onBack} footer={footer}>
      {progress && (
        <ProgressLine
          label={`Step ${progress.step} of ${progress.of}`}
          done={progress.step}
          total={progress.of}
        />
      )}
      <View className="gap-1 py-1">
        <ThemedText role="heading" aria-level={2} size="headline" weight="strong">
          {question}
        </ThemedText>
        {hint ? <ThemedText colour="soft">{hint}</ThemedText> : null}
      </View>
      {children}
    </FormPage>
  );
}
