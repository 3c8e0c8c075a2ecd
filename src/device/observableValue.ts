export type Unsubscribe = () => void;

/** A value that changes outside React, in the shape that `useSyncExternalStore` reads. */
export interface ObservableValue<T> {
  getValue: () => T;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export interface WritableValue<T> extends ObservableValue<T> {
  setValue: (value: T) => void;
}

export function createWritableValue<T>(initialValue: T): WritableValue<T> {
  let currentValue = initialValue;
  const listeners = new Set<() => void>();

  return {
    getValue: () => currentValue,
    setValue: value => {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: onChange => {
      listeners.add(onChange);
      return () => {
        listeners.delete(onChange);
      };
    },
  };
}
