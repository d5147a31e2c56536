import { formatPesos, formatPesosShort, type Offer } from '@huacal/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refreshOffers } from '../../hooks/driver/useOffers';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { openTab } from '../../navigation/shortcuts';
import { palette, radius, size, space } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { MapMark } from '../map';
import { OrderCard, PaymentTag } from '../order';
import { AppText, Button, Column, Row, Well } from '../shared';
import { Readiness } from './Readiness';

export function OfferCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation('driver');
  const claim = useOrderStep('claimOrder', offer.id, { onDone: () => openTab('ActiveDelivery') });
  const { cashPayWithCents, changeCents } = offer;

  return (
    <OrderCard
      code={offer.code}
      tags={<PaymentTag method={offer.paymentMethod} collectCents={offer.totalCents} />}
    >
      <Stops offer={offer} />
      {cashPayWithCents !== null && (
        <AppText variant="caption" color="amber">
          {changeCents
            ? t('bringChange', {
                payWith: formatPesosShort(cashPayWithCents),
                change: formatPesosShort(changeCents),
              })
            : t('exactCash')}
        </AppText>
      )}
      <Row wrap>
        <Column style={styles.payout}>
          <AppText variant="amount" color="green">
            {formatPesos(offer.driverPayoutCents)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t(offer.tipCents > 0 ? 'feeAndTip' : 'fee', {
              fee: formatPesosShort(offer.deliveryFeeCents),
              tip: formatPesosShort(offer.tipCents),
            })}
          </AppText>
        </Column>
        <Button
          label={t('accept')}
          trailingIcon={ArrowRight}
          onPress={() => claim.take().then(refreshOffers)}
          style={styles.accept}
          {...claim.button}
        />
      </Row>
    </OrderCard>
  );
}

function Stops({ offer }: { offer: Offer }) {
  const { t } = useTranslation('driver');
  return (
    <Well style={styles.stops}>
      <Row top>
        <View style={styles.trail}>
          <MapMark kind="store" size={size.tabIcon} />
          <View style={styles.dots}>
            <View style={styles.dot} />
            <View style={styles.dot} />
            <View style={styles.dot} />
          </View>
        </View>
        <Column grow style={styles.store}>
          <AppText weight="bold" numberOfLines={2}>
            {offer.store.name}
          </AppText>
          <Readiness status={offer.status} promisedAt={offer.promisedAt} />
        </Column>
        <AppText
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.2}
          style={styles.distance}
        >
          {t('away', { distance: formatDistance(offer.metersToStore) })}
        </AppText>
      </Row>
      <Row>
        <MapMark kind="customer" size={size.tabIcon} />
        <AppText weight="medium" grow numberOfLines={2}>
          {offer.area ?? t('customer')}
        </AppText>
        <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {`+${formatDistance(offer.distanceMeters)}`}
        </AppText>
      </Row>
    </Well>
  );
}

const styles = StyleSheet.create({
  payout: { flexGrow: 3, maxWidth: '100%' },
  accept: { flexGrow: 1 },
  stops: { gap: space.none },
  trail: { alignSelf: 'stretch', alignItems: 'center' },
  dots: { flexGrow: 1, justifyContent: 'space-evenly' },
  dot: {
    width: space.xxs,
    height: space.xxs,
    borderRadius: radius.round,
    backgroundColor: palette.muted,
  },
  store: { paddingTop: space.xxs, paddingBottom: space.xs },
  distance: { paddingTop: space.xs },
});
