export function listeners<Args extends unknown[] = []>() {
  const all = new Set<(...args: Args) => unknown>();
  return {
    /** Returns the function that stops listening. */
    add(listener: (...args: Args) => unknown): () => void {
      all.add(listener);
      return () => {
        all.delete(listener);
      };
    },
    emit: (...args: Args): unknown[] => [...all].map(listener => listener(...args)),
  };
}
