import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped. It dims while pressed and is a button unless `role` says otherwise. */
export function Touchable({ className = '', ...pressable }: PressableProps): ReactElement {
  return <Pressable role="button" {...pressable} className={`active:opacity-60 ${className}`} />;
}
