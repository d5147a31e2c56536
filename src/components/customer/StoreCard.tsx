import { formatProductPrice, type NearbyStore } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpeningWords } from '../../hooks/shared/useOpeningWords';
import { palette, radius, size, space } from '../../theme';
import { formatDistance } from '../../utils/distance';
import {
  AppText,
  Card,
  Column,
  describeRegularPrice,
  ListRow,
  Picture,
  Row,
  Rule,
  Tappable,
} from '../shared';
import {
  DeliveryFacts,
  OpenTag,
  RatingFact,
  spokenRating,
  useDriverShortageLabel,
  useFeeWords,
} from './StoreFacts';

const COVER_HEIGHT = 116;
const LOGO_INSET = space.sm + space.xs;

interface StoreCardProps {
  store: NearbyStore;
  /** A cover is about ten times the download of a logo, so Home shows only one. */
  showsCover: boolean;
}

/** A store on Home, with the products that a search found in it. */
export const StoreCard = memo(function StoreCardBody({ store, showsCover }: StoreCardProps) {
  const { t } = useTranslation(['shopping', 'common', 'pickup']);
  const navigation = useNavigation();
  const openingWords = useOpeningWords(store);
  const { id: storeId, name, category, openNow } = store;
  const kindAndDistance = `${t(`common:category.${category}`)} · ${formatDistance(store.distanceMeters)}`;
  const fee = useFeeWords(store.deliveryFeeCents);
  const shortage = useDriverShortageLabel(store.driverAvailability);
  const minutes =
    store.driverAvailability !== 'none' && t('store.minutes', { minutes: store.etaMinutes });
  const hasCover = showsCover && openNow && Boolean(store.coverUrl) && store.matches.length === 0;
  const pickup = store.allowsPickup && t('pickup:offered');
  // Voice control matches the visible text, so the label holds all of it, in order.
  const spoken = [
    name,
    spokenRating(store),
    kindAndDistance,
    t(openNow ? 'store.open' : 'store.closed'),
    ...(openNow ? [minutes, `${t('store.fee')} ${fee}`, pickup, shortage] : [openingWords]),
  ];

  return (
    <Card style={[styles.card, !openNow && styles.closed]}>
      <Tappable
        label={spoken.filter(Boolean).join(', ')}
        feedback="dim"
        onPress={() => navigation.navigate('StoreMenu', { storeId })}
      >
        {hasCover ? (
          <Picture path={store.coverUrl} category={category} thumbnail style={styles.cover} />
        ) : null}
        <Row top style={styles.facts}>
          <Column grow gap="xxs">
            <Row>
              <AppText weight="bold" color={openNow ? 'ink' : 'muted'} grow numberOfLines={3}>
                {name}
              </AppText>
              <RatingFact rating={store.rating} />
            </Row>
            <Row spread wrap style={styles.summary}>
              <AppText variant="caption" color="muted">
                {kindAndDistance}
              </AppText>
              <OpenTag openNow={openNow} />
            </Row>
            {openNow ? (
              <Row gap="md" wrap style={styles.terms}>
                <DeliveryFacts {...store} />
              </Row>
            ) : (
              <Row gap="xs" style={styles.terms}>
                <Clock size={size.inlineIcon} color={palette.muted} />
                <AppText variant="caption" color="muted" grow>
                  {openingWords}
                </AppText>
              </Row>
            )}
          </Column>
        </Row>
      </Tappable>
      {/* Outside the button, so that a missing logo's initials are not part of its label. */}
      <Picture
        path={store.logoUrl}
        name={store.name}
        category={category}
        size={size.logo}
        thumbnail
        faded={!openNow}
        style={[styles.logo, hasCover && styles.logoUnderCover]}
      />
      {store.matches.map(product => (
        <Column key={product.id} style={styles.match}>
          <Rule dashed />
          <ListRow
            label={product.name}
            detail={describeRegularPrice(product.regularPriceCents)}
            value={formatProductPrice(product)}
            onPress={() => navigation.navigate('StoreMenu', { storeId, productId: product.id })}
          />
        </Column>
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.none, padding: space.sm, marginHorizontal: space.lg, marginBottom: space.md },
  closed: { boxShadow: 'none' },
  cover: { height: COVER_HEIGHT, marginBottom: space.sm, borderRadius: radius.photo },
  facts: {
    minHeight: size.logo + 2 * space.xs,
    padding: space.xs,
    paddingLeft: space.xs + size.logo + space.md,
  },
  logo: { position: 'absolute', top: LOGO_INSET, left: LOGO_INSET, pointerEvents: 'none' },
  logoUnderCover: { top: LOGO_INSET + COVER_HEIGHT + space.sm },
  summary: { rowGap: space.xxs },
  terms: { rowGap: space.xxs },
  match: { marginTop: space.sm, marginBottom: -space.sm, paddingHorizontal: space.xs },
});
