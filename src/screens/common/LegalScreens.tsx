import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, GlassHeader, QueryView, Screen, Skeleton } from '../../components/shared';
import { usePrivacyNotice, useTerms } from '../../hooks/account/useLegalTexts';
import { space } from '../../theme';

function LegalTextSkeleton() {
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

interface LegalScreenProps {
  heading: string;
  query: ReturnType<typeof useTerms>;
}

function LegalScreen({ heading, query }: LegalScreenProps) {
  return (
    <Screen
      ground="white"
      contentStyle={styles.page}
      header={<GlassHeader title={heading} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<LegalTextSkeleton />}>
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

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  return <LegalScreen heading={t('privacy')} query={usePrivacyNotice()} />;
}

export function TermsScreen() {
  const { t } = useTranslation('help');
  return <LegalScreen heading={t('terms')} query={useTerms()} />;
}

const styles = StyleSheet.create({
  page: { gap: space.xl },
});
