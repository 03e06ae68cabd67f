/** A value that screens watch, in the shape that React's `useSyncExternalStore` takes. */
export interface Watchable<Value> {
  current(): Value;
  subscribe(listener: () => void): () => void;
}

export function createSnapshot<Value>(value: Value): [Watchable<Value>, publish: (next: Value) => void] {
  const listeners = new Set<() => void>();
  return [
    {
      current: () => value,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    (next) => {
      value = next;
      listeners.forEach((listener) => listener());
    },
  ];
}
