import type { ReactElement } from 'react';

import { ThemedText } from '@/shared/ui/ThemedText';

/** The first sentence leads; the rest add to it. */
export function Sentences({ sentences }: { sentences: readonly string[] }): ReactElement {
  const [first, ...rest] = sentences;
  return (
    <>
      <ThemedText>{first}</ThemedText>
      {rest.map((sentence) => (
        <ThemedText key={sentence} size="detail" colour="soft">
          {sentence}
        </ThemedText>
      ))}
    </>
  );
}
