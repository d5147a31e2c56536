import { BlurView } from '@react-native-community/blur';
import { StyleSheet, View } from 'react-native';
import type { Surfaces } from '../../src/ports/surfaces';

export const Frost: Surfaces['Frost'] = ({ blur }) => (
  <>
    <BlurView
      blurType="light"
      blurAmount={blur}
      reducedTransparencyFallbackColor="white"
      style={StyleSheet.absoluteFill}
    />
    <View style={styles.veil} />
  </>
);

const styles = StyleSheet.create({
  veil: { ...StyleSheet.absoluteFill, backgroundColor: 'white', opacity: 0.82 },
});
