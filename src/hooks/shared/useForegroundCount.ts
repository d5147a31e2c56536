import { useEffect, useReducer } from 'react';
import { onForeground } from '../../services/core/foreground';

/** Rises each time the person comes back to the app, for effects that must then run again. */
export function useForegroundCount(): number {
  const [count, countOne] = useReducer((before: number) => before + 1, 0);
  useEffect(() => onForeground(countOne), []);
  return count;
}
