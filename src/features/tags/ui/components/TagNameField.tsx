import type { ReactElement } from 'react';

import { cleanTag, tagsProblem } from '@/features/readings/domain/tags';
import { TextField } from '@/shared/ui/TextField';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function TagNameField({ onChange, onSubmit, ...field }: Props): ReactElement {
  return (
    <TextField
      {...field}
      icon="tag"
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="done"
      error={tagsProblem([cleanTag(field.value)])}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
