export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    hasListener: () => listeners.size > 0,
    emitValue: (value: Value) => listeners.forEach((listener) => listener(value)),
    addListener(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
