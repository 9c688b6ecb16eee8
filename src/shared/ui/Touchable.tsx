import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useTapGuard } from './doubleTap/useTapGuard';

/** Anything that can be tapped. It dims while pressed and is a button unless `role` says otherwise. */
export function Touchable({ className = '', ...pressable }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      {...useTapGuard(pressable)}
      className={`active:opacity-60 ${className}`}
    />
  );
}

/** An area for the finger only. Keyboards and screen readers need a button that does the same. */
export function TapArea(pressable: PressableProps): ReactElement {
  return <Pressable accessible={false} tabIndex={-1} {...pressable} {...useTapGuard(pressable)} />;
}
