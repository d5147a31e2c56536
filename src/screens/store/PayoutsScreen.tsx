import { periods, type Period } from '@huacal/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceCard } from '../../components/money/BalanceCard';
import { CashWithDrivers } from '../../components/money/CashWithDrivers';
import { HandoverHistoryLink } from '../../components/money/HandoverHistoryLink';
import { HandoversToAnswer } from '../../components/money/HandoversToAnswer';
import { PaymentRequestCard } from '../../components/money/PaymentRequestCard';
import { PeriodStepper } from '../../components/money/PeriodStepper';
import { PickupDebts } from '../../components/money/PickupDebts';
import { SummarySkeleton } from '../../components/money/SummarySkeleton';
import { DayTakings, TakingsSummary } from '../../components/money/Takings';
import {
  AppText,
  DeferredContent,
  EmptyState,
  GlassHeader,
  QueryView,
  RuledHeading,
  Screen,
  Segments,
} from '../../components/shared';
import { usePayouts } from '../../hooks/store/usePayouts';
import type { ScreenProps } from '../../navigation/routes';

export function PayoutsScreen({ navigation }: ScreenProps<'Payouts'>) {
  const { t } = useTranslation('money');
  const [{ period, ago }, show] = useState<{ period: Period; ago: number }>({
    period: 'week',
    ago: 0,
  });
  // Cash and balance come from the present week, so they stay put while another period loads.
  const present = usePayouts();
  const shown = usePayouts(period, ago);

  const unanswered = present.data?.handovers.filter(({ status }) => status === 'pending').length;
  useEffect(
    () => navigation.setOptions({ tabBarBadge: unanswered || undefined }),
    [navigation, unanswered],
  );

  return (
    <Screen
      header={<GlassHeader title={t('payouts.title')} back={false} />}
      onRefresh={() => Promise.all([present.refetch(), shown.refetch()])}
    >
      <QueryView query={present} skeleton={<SummarySkeleton />}>
        {standing => (
          <>
            <HandoversToAnswer handovers={standing.handovers} />
            {standing.paymentRequest && (
              <PaymentRequestCard request={standing.paymentRequest} today={standing.today} />
            )}
            <PickupDebts role="store" />
            <Segments
              label={t('period.label')}
              options={periods.map(value => ({ value, label: t(`period.${value}`) }))}
              value={period}
              onChange={chosen => show({ period: chosen, ago: 0 })}
            />
            <PeriodStepper
              period={period}
              today={standing.today}
              ago={ago}
              onChange={chosen => show({ period, ago: chosen })}
            />
            <QueryView query={shown} skeleton={<SummarySkeleton />}>
              {payouts => <TakingsSummary payouts={payouts} />}
            </QueryView>
            {standing.holdings.length > 0 && <CashWithDrivers standing={standing} />}
            <HandoverHistoryLink role="store" />
            <BalanceCard holder="store" summary={standing} movements={shown.data?.movements} />

            {shown.data && <RuledHeading title={t('payouts.byDay')} />}
            {/* Below the fold, so it mounts after the summary. */}
            <DeferredContent>
              {shown.data?.days.map(takings => (
                <DayTakings key={takings.day} takings={takings} />
              ))}
            </DeferredContent>
            {shown.data?.days.length === 0 && (
              <EmptyState icon={Wallet} title={t('payouts.none')} message={t('payouts.noneYet')} />
            )}
            <AppText variant="caption" color="muted" align="center">
              {t('period.dayEnds')}
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
