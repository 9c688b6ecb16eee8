import type { ReactElement } from 'react';

import { DeleteDataScreen } from '@/features/profiles/ui/screens/DeleteDataScreen';
import { useDbQuery } from '@/shared/hooks/useDbQuery';

import { countUnsent } from '../../application/nextRequest';
import { describeUnsent } from '../../domain/wording';

/** Someone who counts on the account's copy is told when it is behind. */
export function DeleteDataWithSyncScreen(): ReactElement {
  const unsent = useDbQuery(['sync', 'unsentCount'], countUnsent).data;
  return <DeleteDataScreen warning={unsent && describeUnsent(unsent)} />;
}
