/** A press that begins this soon after a tap, in the same place, belongs to a double tap. */
export const DOUBLE_TAP_MS = 500;

// How far a finger drifts between the two taps.
const DRIFT = 32;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where the second tap of a double tap lands. It ends at the control's edge, sparing its neighbours. */
export function tapZone(x: number, y: number, control: Box): Box {
  return {
    left: Math.max(control.left, x - DRIFT),
    top: Math.max(control.top, y - DRIFT),
    right: Math.min(control.right, x + DRIFT),
    bottom: Math.min(control.bottom, y + DRIFT),
  };
}
