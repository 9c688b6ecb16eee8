import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '@/shared/ui/confirm';

interface LeaveGuard {
  /** Leaves without asking, for use after a save. */
  leave: () => void;
  /** A form can still be tapped while it slides away. */
  hasLeft: () => boolean;
}

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you typed has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  destructive: true,
};

/** Asks before Back, a swipe or Close throws typed text away. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const finished = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!finished.current) {
      const discard = await confirm(DISCARD_QUESTION);
      if (!discard) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return {
    leave() {
      if (finished.current) return;
      finished.current = true;
      navigation.goBack();
    },
    hasLeft: () => finished.current,
  };
}
