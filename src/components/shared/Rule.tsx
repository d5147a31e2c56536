import { StyleSheet, View } from 'react-native';
import { palette, space } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Stacks';

/** A hairline across its parent. */
export function Rule({ dashed }: { dashed?: boolean }) {
  if (!dashed) {
    return <View style={styles.line} />;
  }
  // iOS dashes a border only when all four sides have one, so a whole box is clipped to its top.
  return (
    <View style={styles.clip}>
      <View style={styles.dashes} />
    </View>
  );
}

/** A heading in capitals between two hairlines. */
export function RuledHeading({ title }: { title: string }) {
  return (
    <Row gap="md" style={styles.heading}>
      <View style={[styles.line, styles.side]} />
      <AppText role="heading" weight="bold" color="muted" align="center" caps style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.line, styles.side]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: palette.line },
  clip: { height: 1, overflow: 'hidden' },
  dashes: { height: space.xs, borderWidth: 1, borderStyle: 'dashed', borderColor: palette.handle },
  heading: { paddingVertical: space.xs },
  side: { flex: 1 },
  title: { flexShrink: 1, letterSpacing: 1 },
});
