import { cashFaultOf, formatPesos, limits, refusalMessage, type Order } from '@huacal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/shared/useLanguage';
import type { Handoff } from '../../state/delivery';
import { CashWell } from '../order';
import { AppText, Banner, Button, CodeTicket, Field, PesoField, Row, Sheet } from '../shared';
import { FarFromPinBanner } from './FarFromPinBanner';

interface CashSheetProps {
  order: Order;
  visible: boolean;
  busy: boolean;
  error?: string;
  onConfirm: (handoff: Handoff) => void;
  onClose: () => void;
}

export function CashSheet({ order, visible, busy, error, onConfirm, onClose }: CashSheetProps) {
  const { t } = useTranslation('driver');
  const language = useLanguage();
  const [keptCents, setKeptCents] = useState<number | null>(order.totalCents);
  const [reason, setReason] = useState('');
  const [wasTried, setTried] = useState(false);

  const shortCents = keptCents === null ? 0 : order.totalCents - keptCents;
  const handoff = { cashCollectedCents: keptCents ?? undefined, shortfallReason: reason.trim() };
  const fault = cashFaultOf(order.totalCents, handoff);
  const complaint =
    wasTried && fault ? refusalMessage(fault.code, language, fault.details) : undefined;
  const isAboutReason = fault?.code === 'shortfall_needs_reason';

  return (
    <Sheet
      visible={visible}
      title={t('cash.title')}
      onClose={onClose}
      footer={
        <>
          {error ? <Banner tone="red" message={error} /> : null}
          <Button
            label={t('delivery.confirm')}
            variant="green"
            busy={busy}
            onPress={() => (fault ? setTried(true) : onConfirm(handoff))}
          />
        </>
      }
    >
      <FarFromPinBanner order={order} />
      <Row>
        <CodeTicket code={order.code} />
        <AppText weight="bold" grow numberOfLines={1}>
          {order.customer.name}
        </AppText>
      </Row>
      <CashWell totalCents={order.totalCents} payWithCents={order.cashPayWithCents} />
      <PesoField
        label={t('cash.kept')}
        hint={t('cash.hint')}
        cents={keptCents}
        onChangeCents={setKeptCents}
        error={isAboutReason ? undefined : complaint}
        large
      />
      {shortCents > 0 && (
        <Field
          label={t('cash.short', { amount: formatPesos(shortCents) })}
          hint={t('cash.shortHint')}
          value={reason}
          onChangeText={setReason}
          error={isAboutReason ? complaint : undefined}
          maxLength={limits.reason}
        />
      )}
    </Sheet>
  );
}
