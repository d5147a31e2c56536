import { formatPesosShort, type Offer } from '@huacal/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffers } from '../../hooks/driver/useOffers';
import { useOpenOrders } from '../../hooks/orders/useOrders';
import { useTabBadge } from '../../hooks/shared/useTabBadge';
import { openTab } from '../../navigation/shortcuts';
import { isOfferTaken } from '../../services/driver/offers.service';
import { Banner, Column, EmptyState, QueryView, RuledHeading, StableList } from '../shared';
import { OfferCard } from './OfferCard';

const PAUSED_STATES = {
  no_position: 'lost',
  on_delivery: 'full',
  offline: null,
  not_approved: null,
} as const;

/** A driver looks up from the road, so an offer outlasts the usual delay. */
const REMOVAL_DELAY_MS = 3000;

export function OfferList({ hasOrders }: { hasOrders: boolean }) {
  const { t } = useTranslation('driver');
  const offers = useOffers();
  useTabBadge(offers.data?.items.length ?? 0);
  const ownOrders = useOpenOrders('driver').data;

  function getRemovalReason({ id }: Offer) {
    if (ownOrders?.some(order => order.id === id)) {
      return { message: t('removed.yours'), tone: 'green' } as const;
    }
    return {
      message: t(isOfferTaken(id) ? 'removed.taken' : 'removed.other'),
      tone: 'amber',
    } as const;
  }

  return (
    <QueryView query={offers}>
      {({ items, paused, heldBack }) => {
        const emptiness =
          (paused && PAUSED_STATES[paused]) ?? (hasOrders ? 'noneOnRoute' : 'waiting');
        return (
          <Column gap="sm" style={items.length === 0 && styles.empty}>
            {heldBack && (
              <Banner
                icon={Banknote}
                title={t('heldBack.title', { count: heldBack.count })}
                message={t('heldBack.message', {
                  held: formatPesosShort(heldBack.cashHeldCents),
                  limit: formatPesosShort(heldBack.limitCents),
                })}
                action={{ label: t('heldBack.action'), onPress: () => openTab('Earnings') }}
              />
            )}
            <StableList
              items={items}
              delayMs={REMOVAL_DELAY_MS}
              getRemovalReason={getRemovalReason}
              renderItem={offer => <OfferCard offer={offer} />}
              header={<RuledHeading title={t('nearby', { count: items.length })} />}
              emptyState={
                <EmptyState
                  icon={emptiness === 'lost' ? LocateOff : Radar}
                  title={t(`${emptiness}.title`)}
                  message={t(`${emptiness}.message`)}
                />
              }
            />
          </Column>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
