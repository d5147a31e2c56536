import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { Surfaces } from '../../src/ports/surfaces';

export const Gradient: Surfaces['Gradient'] = ({ colors }) => (
  <LinearGradient
    colors={colors}
    start={{ x: 0, y: 0 }}
    end={{ x: 1, y: 1 }}
    style={StyleSheet.absoluteFill}
  />
);
