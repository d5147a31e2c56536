import { StyleSheet, type TextStyle } from 'react-native';

/** Creates one style for each key of `tokens`. The renderer skips a style whose identity is unchanged. */
export function createTokenStyles<Key extends string, Value, Style extends TextStyle>(
  tokens: Record<Key, Value>,
  getStyle: (value: Value) => Style,
): Record<Key, Style> {
  const entries = Object.entries<Value>(tokens).map(([key, value]) => [key, getStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries));
}
