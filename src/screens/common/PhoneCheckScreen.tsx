import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/account/RowGroup';
import { PhoneCheckRow } from '../../components/phone/PhoneCheckRow';
import { TestOrderCard } from '../../components/phone/TestOrderCard';
import { GlassHeader, QueryView, Screen } from '../../components/shared';
import { usePhoneChecks } from '../../hooks/account/usePhoneChecks';
import type { ScreenProps } from '../../navigation/routes';

export function PhoneCheckScreen({ route }: ScreenProps<'PhoneCheck'>) {
  const { t } = useTranslation('phone');
  const { role } = route.params;
  const query = usePhoneChecks(role);

  return (
    <Screen header={<GlassHeader title={t('title')} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {results => (
          <RowGroup>
            {results.map(result => (
              <PhoneCheckRow key={result.check} {...result} />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <TestOrderCard role={role} />
    </Screen>
  );
}
