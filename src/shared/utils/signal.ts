export interface Signal<Event> {
  /** Returns the function that stops listening. */
  listen(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
}

/** Lets a feature announce something without knowing who cares. */
export function createSignal<Event = void>(): Signal<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) {
        try {
          listener(event);
        } catch (error) {
          // What was announced has happened; a listener must not make it look failed.
          console.error(error);
        }
      }
    },
  };
}
