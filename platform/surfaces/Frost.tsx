import { StyleSheet, View } from 'react-native';
import type { Surfaces } from '../../src/ports/surfaces';

export const Frost: Surfaces['Frost'] = () => <View style={styles.solid} />;

const styles = StyleSheet.create({
  solid: { ...StyleSheet.absoluteFill, backgroundColor: 'white' },
});
