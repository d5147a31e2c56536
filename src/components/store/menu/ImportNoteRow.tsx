import type { ImportRowNote } from '@huacal/contract';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import { AppText, Column, Rule } from '../../shared';

export function ImportNoteRow({ note, isError }: { note: ImportRowNote; isError: boolean }) {
  return (
    <Column gap="md" style={styles.row}>
      <AppText variant="caption" color={isError ? 'red' : 'muted'}>
        {note.message}
      </AppText>
      <Rule />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, paddingTop: space.md },
});
