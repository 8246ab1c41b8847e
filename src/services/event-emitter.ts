export type Unsubscribe = () => void;

interface EventEmitter<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

export function createEventEmitter<Value = void>(): EventEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: value => [...listeners].forEach(listener => listener(value)),
  };
}

/** Buffers the latest value that had no listener, and delivers it to the next one. */
export function createBufferedEventEmitter<
  Value = void,
>(): EventEmitter<Value> {
  const emitter = createEventEmitter<Value>();
  let listenerCount = 0;
  let bufferedValues: Value[] = [];
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      bufferedValues.splice(0).forEach(emitter.emit);
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    emit(value) {
      bufferedValues = listenerCount === 0 ? [value] : [];
      emitter.emit(value);
    },
  };
}
