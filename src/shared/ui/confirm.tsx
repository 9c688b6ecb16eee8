import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';

import { ActionButton } from './ActionButton';
import { Overlay } from './Overlay';
import { ThemedText } from './ThemedText';

interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

interface Asking {
  open?: Question & { answer: (yes: boolean) => void };
  hosts: string[];
}

const useAsking = create<Asking>(() => ({ hosts: [] }));

/** Answers no to the open question, if there is one. */
export const withdrawQuestion = (): void => useAsking.getState().open?.answer(false);

/** Asks in the app's own dialog, because `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useAsking.setState({ open: undefined });
      resolve(yes);
    };
    useAsking.setState({ open: { ...question, answer } });
  });
}

/** iOS shows a dialog only from inside the topmost one, so the newest host does the asking. */
export function ConfirmHost(): ReactElement | null {
  const id = useId();
  const open = useAsking((state) => (state.hosts.at(-1) === id ? state.open : undefined));
  useEffect(() => {
    useAsking.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useAsking.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!open) return null;
  const buttons = (
    <>
      <ActionButton
        look={open.destructive ? 'danger' : 'main'}
        label={open.action}
        onPress={() => open.answer(true)}
      />
      <ActionButton
        look="link"
        label={open.cancel ?? 'Cancel'}
        onPress={() => open.answer(false)}
      />
    </>
  );
  return (
    <Overlay title={open.title} onClose={() => open.answer(false)} footer={buttons}>
      <ThemedText colour="soft">{open.message}</ThemedText>
    </Overlay>
  );
}
