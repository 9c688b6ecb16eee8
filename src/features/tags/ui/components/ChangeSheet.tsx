import type { ComponentProps, ReactElement } from 'react';

import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import type { OverlayProps } from '@/shared/ui/Overlay';

import type { TagChanger } from '../useTagChange';

interface Props extends Omit<OverlayProps, 'footer'> {
  changer: TagChanger;
  button?: ComponentProps<typeof ActionButton>;
}

/** A sheet that stays open while its change runs, so that neither progress nor a failure is missed. */
export function ChangeSheet({ changer, button, onClose, ...sheet }: Props): ReactElement {
  const footer = (
    <>
      {changer.status}
      {button && <ActionButton {...button} busy={changer.busy} />}
    </>
  );
  return <BottomSheet {...sheet} footer={footer} onClose={() => changer.busy || onClose()} />;
}
