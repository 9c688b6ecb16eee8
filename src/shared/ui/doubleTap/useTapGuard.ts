import { useId, useRef } from 'react';
import type { PressableProps } from 'react-native';

import { DOUBLE_TAP_MS, tapZone, type Box } from './tapZone';

let lastTap: { control: string; endedAt: number; zone: Box } | undefined;

function endsDoubleTap(control: string, beganAt: number, x: number, y: number): boolean {
  if (!lastTap || lastTap.control === control) return false;
  const { endedAt, zone } = lastTap;
  const inZone = x > zone.left && x < zone.right && y > zone.top && y < zone.bottom;
  return inZone && beganAt - endedAt < DOUBLE_TAP_MS;
}

/** Handlers that ignore the second tap of a double tap when another control has come beneath it. */
export function useTapGuard({ onPress, onPressIn, ...props }: PressableProps): PressableProps {
  // A button whose name changes, as from Pause to Resume, has become another control.
  const control = `${useId()} ${props['aria-label']}`;
  const touchBeganAt = useRef<number>(undefined);
  return {
    onPressIn(event) {
      touchBeganAt.current = event.nativeEvent.timestamp;
      onPressIn?.(event);
    },
    onPress(event) {
      const beganAt = touchBeganAt.current;
      touchBeganAt.current = undefined;
      // A keyboard or screen reader presses without a touch.
      if (beganAt !== undefined) {
        // The touches' own times hold even when drawing the next screen has kept JavaScript busy.
        const { pageX, pageY, timestamp } = event.nativeEvent;
        if (endsDoubleTap(control, beganAt, pageX, pageY)) return;
        event.currentTarget.measure((_x, _y, width, height, left, top) => {
          const box = { left, top, right: left + width, bottom: top + height };
          lastTap = { control, endedAt: timestamp, zone: tapZone(pageX, pageY, box) };
        });
      }
      onPress?.(event);
    },
  };
}
