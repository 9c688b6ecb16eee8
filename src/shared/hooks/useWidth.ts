import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until its `onLayout` has run. A hidden view keeps its last one. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)];
}
