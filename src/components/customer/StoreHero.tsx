import { formatPesosShort, type StoreDetail } from '@huacal/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpeningWords } from '../../hooks/shared/useOpeningWords';
import { palette, radius, size, space } from '../../theme';
import { AppText, Banner, Column, Picture, Row, Tappable, Well } from '../shared';
import { HoursSheet } from './HoursSheet';
import { StatusBarShade } from './StatusBarShade';
import { DeliveryFacts, Fact, OpenTag, RatingFact, spokenRating } from './StoreFacts';

const COVER_HEIGHT = 140;

/** A store's cover, name, hours and terms. */
export const StoreHero = memo(function StoreHeroBody({
  store,
  isOutOfReach,
}: {
  store: StoreDetail;
  isOutOfReach: boolean;
}) {
  const { t } = useTranslation('shopping');
  const { top } = useSafeAreaInsets();
  const openingWords = useOpeningWords(store);
  const [showsHours, setShowsHours] = useState(false);
  const spoken = [
    store.name,
    t(store.openNow ? 'store.open' : 'store.closed'),
    openingWords,
    spokenRating(store),
    t('store.seeHours'),
  ];

  return (
    <View>
      <Picture
        path={store.coverUrl}
        category={store.category}
        thumbnail
        style={[styles.cover, { height: top + COVER_HEIGHT }]}
      />
      {store.coverUrl ? <StatusBarShade height={top + space.xl} /> : null}
      <Column gap="md" style={styles.panel}>
        <Row gap="md">
          <Picture
            path={store.logoUrl}
            name={store.name}
            category={store.category}
            size={size.button}
            thumbnail
          />
          <Tappable
            label={spoken.filter(Boolean).join(', ')}
            feedback="dim"
            onPress={() => setShowsHours(true)}
            style={styles.identity}
          >
            <AppText variant="heading" numberOfLines={3}>
              {store.name}
            </AppText>
            <Row wrap style={styles.status}>
              <OpenTag openNow={store.openNow} />
              <Row gap="xxs" style={styles.shrink}>
                <AppText variant="caption" color="muted" style={styles.shrink}>
                  {openingWords}
                </AppText>
                <ChevronDown size={size.inlineIcon} color={palette.muted} />
              </Row>
              <RatingFact rating={store.rating} />
            </Row>
          </Tappable>
        </Row>
        <Well style={styles.terms}>
          <DeliveryFacts {...store} />
          {store.minOrderCents > 0 ? (
            <Fact
              icon={ShoppingBag}
              label={t('store.minimum')}
              value={formatPesosShort(store.minOrderCents)}
            />
          ) : (
            <Fact icon={ShoppingBag} value={t('store.noMinimum')} />
          )}
        </Well>
        {isOutOfReach && <Banner message={t('store.outOfReach')} />}
        {!isOutOfReach && !store.openNow && (
          <Banner tone="neutral" message={t('store.closedNote')} />
        )}
      </Column>
      <HoursSheet store={store} visible={showsHours} onClose={() => setShowsHours(false)} />
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { borderRadius: space.none },
  panel: {
    marginTop: -radius.sheet,
    padding: space.lg,
    paddingBottom: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
  },
  identity: { flex: 1, gap: space.xs },
  shrink: { flexShrink: 1 },
  status: { rowGap: space.xs },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 10,
    borderRadius: radius.photo,
  },
});
