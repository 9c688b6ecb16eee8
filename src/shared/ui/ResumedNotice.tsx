import type { ReactElement } from 'react';

import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

interface Props {
  /** Such as "This medicine". */
  what: string;
  onStartAgain: () => void;
}

/** Heads a form that was left half written. */
export function ResumedNotice({ what, onStartAgain }: Props): ReactElement {
  return (
    <Notice tone="yellow" text={`${what} was left unsaved. Finish it, or start again.`}>
      <ActionButton look="link" compact label="Start again" onPress={onStartAgain} />
    </Notice>
  );
}
