import { AppState } from 'react-native';

export const isInForeground = (): boolean => AppState.currentState === 'active';

/** Runs each time the person comes back to the app, until the returned function is called. */
export function onForeground(task: () => unknown): () => void {
  const subscription = AppState.addEventListener('change', state => state === 'active' && task());
  return () => subscription.remove();
}
