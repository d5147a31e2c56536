import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, GlassHeader, QueryView, Screen } from '../../components/shared';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';
import { space } from '../../theme';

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
      <QueryView query={notice}>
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
