import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Column, Skeleton } from '../shared';

export function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="lg" accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      <Skeleton width="70%" height={space.huge} />
      <Skeleton width="45%" height={space.huge} style={styles.ownMessage} />
      <Skeleton width="60%" height={space.huge} />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'flex-end' },
  ownMessage: { alignSelf: 'flex-end' },
});
