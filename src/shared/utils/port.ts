export interface Port<Adapter> {
  provide(adapter: Adapter): void;
  get(): Adapter;
}

/** A platform service that a feature needs. `src/app` provides the real one, a test its own. */
export function createPort<Adapter>(name: string): Port<Adapter> {
  let current: Adapter | undefined;
  return {
    provide(adapter) {
      current = adapter;
    },
    get() {
      if (current === undefined) throw new Error(`No ${name} was provided`);
      return current;
    },
  };
}
