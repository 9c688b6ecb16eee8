import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { useScreenShown } from '@/shared/hooks/useScreenShown';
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
  const shown = useScreenShown();
  useEffect(() => {
    if (Platform.OS !== 'android' || !shown || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [shown, onBack]);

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
