import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { palette, radius, space, tones } from '../../theme';
import { AppText, Column, IconDisc, Row } from '../shared';
import { Headline } from './Headline';

/** The amber ground of everything about cash. */
export function AmberCard(props: ViewProps) {
  return <Column gap="md" style={styles.card} {...props} />;
}

interface CashCardProps {
  label: string;
  cents: number;
  detail: string;
  children: ReactNode;
}

/** An amount of cash that has yet to reach its store, over a `CashSlip` for each part of it. */
export function CashCard({ label, cents, detail, children }: CashCardProps) {
  return (
    <AmberCard>
      <Row spread wrap>
        <Headline label={label} cents={cents} color="amber" />
        <IconDisc icon={Banknote} tone="amber" square />
      </Row>
      <AppText variant="caption" color="amber">
        {detail}
      </AppText>
      <Column gap="sm">{children}</Column>
    </AmberCard>
  );
}

export function CashSlip(props: ViewProps) {
  return <Column gap="xs" style={styles.slip} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: tones.amber.edge,
    backgroundColor: tones.amber.wash,
  },
  slip: { padding: space.md, borderRadius: radius.card, backgroundColor: palette.white },
});
