import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, GlassHeader, QueryView, Screen } from '../../components/shared';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';

export function PrivacyScreen() {
  const { t } = useTranslation('account');
  const notice = usePrivacyNotice();

  return (
    <Screen header={<GlassHeader title={t('privacy')} />} onRefresh={notice.refetch}>
      <QueryView query={notice}>
        {({ sections }) =>
          sections.map(({ title, body }) => (
            <Card key={title} large>
              <Column gap="sm">
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <AppText color="muted" selectable>
                  {body}
                </AppText>
              </Column>
            </Card>
          ))
        }
      </QueryView>
    </Screen>
  );
}
