import type { ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { Notice } from '@/shared/ui/Notice';
import { Page } from '@/shared/ui/Page';
import { ThemedText } from '@/shared/ui/ThemedText';
import { explainError } from '@/shared/utils/errors';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
  onBack?: () => void;
}

export function FailurePage({ title, error, onRetry, onBack }: Props): ReactElement {
  return (
    <Page title={title} onBack={onBack}>
      <Notice tone="red" text={explainError(error)} />
      <ThemedText colour="soft">Nothing that you saved has been changed.</ThemedText>
      <ActionButton label="Try again" onPress={onRetry} />
    </Page>
  );
}
