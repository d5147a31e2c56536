import { formatPesosShort } from '@huacal/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffers } from '../../hooks/driver/useOffers';
import { useTabBadge } from '../../hooks/shared/useTabBadge';
import { openTab } from '../../navigation/shortcuts';
import { Banner, Column, EmptyState, QueryView, RuledHeading, TapGuard } from '../shared';
import { OfferCard } from './OfferCard';

const PAUSED_STATES = {
  no_position: 'lost',
  on_delivery: 'full',
  offline: null,
  not_approved: null,
} as const;

export function OfferList({ hasOrders }: { hasOrders: boolean }) {
  const { t } = useTranslation('driver');
  const offers = useOffers();
  useTabBadge(offers.data?.items.length ?? 0);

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
            {items.length > 0 ? (
              <RuledHeading title={t('nearby', { count: items.length })} />
            ) : (
              <EmptyState
                icon={emptiness === 'lost' ? LocateOff : Radar}
                title={t(`${emptiness}.title`)}
                message={t(`${emptiness}.message`)}
              />
            )}
            {items.map((offer, index) => (
              // A card guards itself when it moves, and when it appears above others.
              <TapGuard key={offer.id} target={index} isGuardedAtFirst={index < items.length - 1}>
                <OfferCard offer={offer} />
              </TapGuard>
            ))}
          </Column>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
});
