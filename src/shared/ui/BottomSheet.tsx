import type { ReactElement } from 'react';

import { ConfirmHost } from './confirm';
import { Overlay, type OverlayProps } from './Overlay';

/** Shown while it is rendered: `{open && <BottomSheet … />}`. */
export function BottomSheet({ children, ...overlay }: OverlayProps): ReactElement {
  return (
    <Overlay {...overlay}>
      {children}
      <ConfirmHost />
    </Overlay>
  );
}
