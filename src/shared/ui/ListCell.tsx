import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList that can get shorter. A browser reports a cell's size
 * late, to the handler of the row that it held before, and FlashList throws if that row is gone.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => void (latest.current = undefined);
  }, [onLayout]);
  return <View {...view} onLayout={(event) => latest.current?.(event)} />;
}
