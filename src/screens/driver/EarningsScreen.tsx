import type { Earning, Holding } from '@huacal/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceCard } from '../../components/money/BalanceCard';
import { CashToHandOver } from '../../components/money/CashToHandOver';
import { EarningRow } from '../../components/money/EarningRow';
import { EarningsSummary } from '../../components/money/EarningsSummary';
import { HandoverHistoryLink } from '../../components/money/HandoverHistoryLink';
import { HandoverSheet } from '../../components/money/HandoverSheet';
import { PaymentRequestCard } from '../../components/money/PaymentRequestCard';
import { PeriodStepper } from '../../components/money/PeriodStepper';
import { PickupDebts } from '../../components/money/PickupDebts';
import { SummarySkeleton } from '../../components/money/SummarySkeleton';
import {
  Column,
  EmptyState,
  GlassHeader,
  IconButton,
  List,
  QueryView,
  RuledHeading,
  Screen,
  Segments,
  useBottomInset,
  usePullToRefresh,
} from '../../components/shared';
import { useEarnings, useShareStatement } from '../../hooks/driver/useEarnings';
import { useSheet } from '../../hooks/shared/useSheet';
import { openTab } from '../../navigation/shortcuts';
import { space } from '../../theme';

const renderEarning = ({ item }: { item: Earning }) => (
  <View style={styles.row}>
    <EarningRow item={item} />
  </View>
);

export function EarningsScreen() {
  const sheet = useSheet<Holding>();
  return (
    <>
      <EarningsList onHandOver={sheet.open} />
      {sheet.subject && (
        <HandoverSheet
          key={sheet.key}
          role="driver"
          holding={sheet.subject}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** Memoized, so that opening the sheet does not render the list. */
const EarningsList = memo(function EarningsListBody({
  onHandOver,
}: {
  onHandOver: (holding: Holding) => void;
}) {
  const { t } = useTranslation('money');
  const [view, setView] = useState<'today' | 'week'>('today');
  const [weeksAgo, setWeeksAgo] = useState(0);
  // Cash and balance come from the present week, so they stay put while an earlier one loads.
  const present = useEarnings();
  const shown = useEarnings(weeksAgo);
  const share = useShareStatement();
  const refreshControl = usePullToRefresh(() => Promise.all([present.refetch(), shown.refetch()]));
  const bottom = useBottomInset();

  const week = shown.data;
  const items = week?.items.filter(item => view === 'week' || item.day === week.today) ?? [];

  const overview = (
    <QueryView query={present} skeleton={<SummarySkeleton />}>
      {standing => (
        <Column gap="md">
          {standing.paymentRequest && (
            <PaymentRequestCard request={standing.paymentRequest} today={standing.today} />
          )}
          <Segments
            label={t('period.label')}
            options={[
              { value: 'today', label: t('period.current.day') },
              { value: 'week', label: t('period.week') },
            ]}
            value={view}
            onChange={chosen => {
              setView(chosen);
              setWeeksAgo(0);
            }}
          />
          {view === 'week' && (
            <PeriodStepper
              period="week"
              today={standing.today}
              ago={weeksAgo}
              onChange={setWeeksAgo}
            />
          )}
          <QueryView query={shown} skeleton={<SummarySkeleton />}>
            {loaded => (
              <EarningsSummary
                label={t(view === 'today' ? 'earnings.earnedToday' : 'earnings.earned')}
                week={loaded}
                items={items}
              />
            )}
          </QueryView>
          <PickupDebts role="driver" />
          <CashToHandOver standing={standing} onHandOver={onHandOver} />
          <HandoverHistoryLink role="driver" />
          <BalanceCard holder="driver" summary={standing} movements={week?.movements} />
          {week && <RuledHeading title={t('earnings.deliveries')} />}
        </Column>
      )}
    </QueryView>
  );
  const seeOffers = { label: t('earnings.seeOffers'), onPress: () => openTab('Offers') };
  const shareButton = week && (
    <IconButton icon={Share2} label={t('statement.share')} onPress={() => share.mutate(week)} />
  );

  return (
    <Screen
      scroll={false}
      header={<GlassHeader title={t('earnings.title')} back={false} trailing={shareButton} />}
    >
      <List
        data={items}
        keyExtractor={item => item.orderId}
        renderItem={renderEarning}
        // The cards above the rows change height, and must not be scrolled away when they do.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ padding: space.lg, paddingBottom: bottom + space.lg }}
        ListHeaderComponent={overview}
        ListEmptyComponent={
          week && (
            <EmptyState
              icon={Wallet}
              title={t(`earnings.none.${view}`)}
              message={t('earnings.noneYet')}
              action={weeksAgo === 0 ? seeOffers : undefined}
            />
          )
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: space.md },
});
