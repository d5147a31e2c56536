import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';
import { HandoverRecord } from '../../components/money/HandoverRecord';
import { PagedListScreen } from '../../components/order/PagedListScreen';
import { EmptyState } from '../../components/shared';
import { useHandoverHistory } from '../../hooks/money/useCashRecords';
import type { ScreenProps } from '../../navigation/routes';

export function HandoverHistoryScreen({ route }: ScreenProps<'HandoverHistory'>) {
  const { t } = useTranslation('cash');
  return (
    <PagedListScreen
      title={t('history.title')}
      query={useHandoverHistory()}
      renderItem={handover => <HandoverRecord handover={handover} role={route.params.role} />}
      emptyState={
        <EmptyState icon={HandCoins} title={t('history.none')} message={t('history.noneYet')} />
      }
    />
  );
}
