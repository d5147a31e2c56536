import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, space } from '../../theme';
import { Well } from '../shared';

/** The place where a photo or a file goes. */
export function DashedWell({ children }: { children: ReactNode }) {
  return <Well style={styles.well}>{children}</Well>;
}

const styles = StyleSheet.create({
  well: {
    gap: space.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    backgroundColor: palette.brandWash,
  },
});
