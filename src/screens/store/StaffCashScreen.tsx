import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { HandoverHistoryLink } from '../../components/money/HandoverHistoryLink';
import { HandoversToAnswer } from '../../components/money/HandoversToAnswer';
import { PickupDebts } from '../../components/money/PickupDebts';
import { EmptyState, GlassHeader, QueryView, Screen } from '../../components/shared';
import { useTabBadge } from '../../hooks/shared/useTabBadge';
import { useStoreHandovers } from '../../hooks/store/useStaff';

/** What staff see in place of Payouts: only the cash handovers to confirm. */
export function StaffCashScreen() {
  const { t } = useTranslation('staff');
  const query = useStoreHandovers();
  useTabBadge(query.data?.filter(({ status }) => status === 'pending').length ?? 0);

  return (
    <Screen header={<GlassHeader title={t('cash.title')} back={false} />} onRefresh={query.refetch}>
      <QueryView query={query}>
        {handovers => (
          <HandoversToAnswer
            handovers={handovers}
            emptyState={
              <EmptyState icon={HandCoins} title={t('cash.empty')} message={t('cash.emptyHint')} />
            }
          />
        )}
      </QueryView>
      <PickupDebts role="store" />
      <HandoverHistoryLink role="store" />
    </Screen>
  );
}
