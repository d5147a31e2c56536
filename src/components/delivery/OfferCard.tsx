import { formatMeasure, formatPesos, formatPesosShort, type Offer } from '@huacal/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { useIsShortWindow } from '../../hooks/shared/useIsShortWindow';
import { openTab } from '../../navigation/shortcuts';
import { refreshOffers } from '../../services/driver/offers.service';
import { palette, size, space } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { methodIcons } from '../order/OrderTags';
import { AppText, Button, Card, Column, Row } from '../shared';
import { Readiness } from './Readiness';

/** Compact in a short window, so that three fit on a small phone. */
export const OfferCard = memo(function OfferCardBody({ offer }: { offer: Offer }) {
  const { t } = useTranslation(['driver', 'order']);
  const claim = useOrderStep('claimOrder', offer.id, { onDone: () => openTab('ActiveDelivery') });
  const isShortWindow = useIsShortWindow();
  const { addedMinutes, largestLines } = offer;
  const loadSummary = largestLines.map(line => `${formatMeasure(line)} ${line.name}`).join(', ');
  const approach =
    addedMinutes === null
      ? t('away', { distance: formatDistance(offer.metersToStore) })
      : t(addedMinutes === 0 ? 'onRoute' : 'addedMinutes', { minutes: addedMinutes });
  const itemCount = t('itemCount', { count: offer.itemCount });

  return (
    <Card
      role="group"
      aria-label={t('order:named', { code: offer.code })}
      style={[
        isShortWindow ? styles.compactCard : styles.card,
        offer.isRecommended && styles.recommended,
      ]}
    >
      {offer.isRecommended && (
        <AppText variant="tag" color="brandText" caps>
          {t('recommended')}
        </AppText>
      )}
      <Row>
        <AppText weight="bold" grow numberOfLines={2}>
          {offer.store.name}
        </AppText>
        <AppText variant="title" color="green">
          {formatPesos(offer.driverPayoutCents)}
        </AppText>
      </Row>
      <Row wrap>
        <Column gap={isShortWindow ? 'none' : 'xs'} style={styles.trip}>
          <AppText variant="caption" color="muted">
            {`${approach} · `}
            <Readiness status={offer.status} promisedAt={offer.promisedAt} />
          </AppText>
          <AppText variant="caption" weight="medium" numberOfLines={2}>
            {t('destination', {
              distance: formatDistance(offer.distanceMeters),
              area: offer.area ?? t('customer'),
            })}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {largestLines.length > 1 ? `${itemCount}: ${loadSummary}` : loadSummary || itemCount}
          </AppText>
        </Column>
        <Button
          compact
          label={t('accept')}
          onPress={() => claim.take().then(refreshOffers)}
          {...claim.button}
        />
      </Row>
      <PaymentLine offer={offer} />
    </Card>
  );
});

function PaymentLine({ offer: { paymentMethod, totalCents, changeCents } }: { offer: Offer }) {
  const { t } = useTranslation('driver');
  const isCash = paymentMethod === 'cash';
  const Icon = isCash ? methodIcons.cash : methodIcons.card;
  const color = isCash ? 'amber' : 'green';
  const amounts = { total: formatPesos(totalCents), change: formatPesosShort(changeCents ?? 0) };
  return (
    <Row gap="xs">
      <Icon size={size.inlineIcon} color={palette[color]} />
      <AppText variant="caption" weight="medium" color={color} grow>
        {isCash ? t(changeCents ? 'bringChange' : 'exactCash', amounts) : t('delivery.paidByCard')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  compactCard: { gap: space.xxs, paddingVertical: space.sm },
  recommended: { borderColor: palette.brand },
  trip: { flexGrow: 1, flexShrink: 1, flexBasis: 170, minWidth: 0 },
});
