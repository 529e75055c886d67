import type { Unsubscribe } from './device/ports';

/** A value with change listeners, for state that must exist without a store or a React tree. */
export interface Observable<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(onChange: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
