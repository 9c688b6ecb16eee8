import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Summary } from '@/features/readings/domain/summary';

const FILLS = { below: 'bg-blue-mark', within: 'bg-green-mark', above: 'bg-yellow-mark' };

/** Below, within and above the target as one bar. The words beside it say the same. */
export function StandingBar({ standings }: Pick<Summary, 'standings'>): ReactElement {
  return (
    <View aria-hidden className="h-3 flex-row gap-0.5">
      {(['below', 'within', 'above'] as const)
        .filter((standing) => standings[standing] > 0)
        .map((standing) => (
          <View
            key={standing}
            className={`min-w-1.5 rounded-full ${FILLS[standing]}`}
            style={{ flex: standings[standing] }}
          />
        ))}
    </View>
  );
}
