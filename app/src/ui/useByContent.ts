import { useMemo } from 'react';

/** The same object for as long as its JSON is the same, so that one built at each render can be a dependency. */
export function useByContent<Value>(value: Value): Value {
  const content = JSON.stringify(value);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `content` stands for the value
  return useMemo(() => value, [content]);
}
