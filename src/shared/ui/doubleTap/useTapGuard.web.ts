import type { PressableProps } from 'react-native';

import { DOUBLE_TAP_MS, tapZone, type Box } from './tapZone';

// Whoever types, or presses somewhere else, is not in the middle of a double tap.
const OTHER_INPUT = ['keydown', 'input', 'pointerdown'];

const nameOf = (control: Element): string | null => control.ariaLabel ?? control.textContent;

function createShield({ left, top, right, bottom }: Box): HTMLElement {
  const shield = document.createElement('div');
  shield.style.cssText = `position: fixed; z-index: 2147483647; left: ${left}px; top: ${top}px; width: ${right - left}px; height: ${bottom - top}px`;
  shield.hidden = true;
  // A press on it must neither take the focus nor become a click once the shield has gone.
  for (const type of ['mousedown', 'touchstart'])
    shield.addEventListener(type, (event) => event.preventDefault(), { passive: false });
  return shield;
}

/** For the moment of a double tap, covers the place of a tap whenever its control is not there. */
function shieldPlace(control: Element, x: number, y: number): () => void {
  const name = nameOf(control);
  const shield = createShield(tapZone(x, y, control.getBoundingClientRect()));
  document.body.append(shield);

  const changes = new MutationObserver(() => {
    const beneath = document.elementsFromPoint(x, y).find((element) => element !== shield);
    const stillThere = control.contains(beneath ?? null) && nameOf(control) === name;
    if (shield.hidden !== stillThere) shield.hidden = stillThere;
  });
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });

  const listening = new AbortController();
  function end(): void {
    listening.abort();
    changes.disconnect();
    shield.remove();
  }
  function endIfElsewhere({ target }: Event): void {
    if (target !== shield && !control.contains(target as Node)) end();
  }
  for (const type of OTHER_INPUT)
    document.addEventListener(type, endIfElsewhere, { capture: true, signal: listening.signal });
  // An animation's time runs with what is drawn, whatever happens to the page's clock and timers.
  shield.animate(null, DOUBLE_TAP_MS).addEventListener('finish', end);
  return end;
}

let endLastShield: (() => void) | undefined;

/** Handlers that keep the second tap of a double tap from whatever has come beneath it. */
export function useTapGuard({ onPress }: PressableProps): PressableProps {
  return {
    onPress(event) {
      const { detail, clientX, clientY } = event.nativeEvent as unknown as MouseEvent;
      endLastShield?.();
      // A keyboard or screen reader presses without a count of clicks.
      if (detail > 0)
        endLastShield = shieldPlace(event.currentTarget as unknown as Element, clientX, clientY);
      onPress?.(event);
    },
  };
}
