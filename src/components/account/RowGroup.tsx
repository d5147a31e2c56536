import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Rule } from '../shared';

/** Rows on one card, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Rule />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.none, paddingVertical: space.xs },
});
