import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, GlassHeader, QueryView, Screen, Skeleton } from '../../components/shared';
import { usePrivacyNotice } from '../../hooks/account/usePrivacyNotice';
import { space } from '../../theme';

function NoticeSkeleton() {
  const { t } = useTranslation();
  return (
    <Column gap="xl" accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: 4 }, (_, index) => (
        <Column key={index} gap="sm">
          <Skeleton width="55%" height={space.lg} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="75%" />
        </Column>
      ))}
    </Column>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  const notice = usePrivacyNotice();

  return (
    <Screen
      ground="white"
      contentStyle={styles.page}
      header={<GlassHeader title={t('privacy')} />}
      onRefresh={notice.refetch}
    >
      <QueryView query={notice} skeleton={<NoticeSkeleton />}>
        {({ sections }) =>
          sections.map(({ title, body }) => (
            <Column key={title} gap="sm">
              <AppText role="heading" variant="title" color="brandText">
                {title}
              </AppText>
              <AppText selectable>{body}</AppText>
            </Column>
          ))
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xl },
});
