import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { explainError } from '@/shared/utils/errors';

import { ActionButton } from './ActionButton';
import { Notice } from './Notice';
import { usePalette } from './theme/useTheme';

export function Waiting(): ReactElement {
  return <ActivityIndicator aria-label="Loading" className="p-6" color={usePalette().link} />;
}

type Loadable<Result> = Pick<UseQueryResult<Result>, 'data' | 'error'> & {
  refetch: () => unknown;
};

interface Props<Result> {
  query: Loadable<Result>;
  children: (result: Result) => ReactNode;
}

/** Shows a query's result, a spinner while it first loads, or its failure with a way to retry. */
export function Loaded<Result>({ query, children }: Props<Result>): ReactNode {
  if (query.error) {
    return (
      <Notice tone="red" text={explainError(query.error)}>
        <ActionButton compact label="Try again" onPress={query.refetch} />
      </Notice>
    );
  }
  return query.data === undefined ? <Waiting /> : children(query.data);
}
