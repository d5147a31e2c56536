import type { SavedCard } from '@huacal/contract';
import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space } from '../../theme';
import { AppText, Column, Row } from '../shared';

export function useCardName(card: SavedCard) {
  const { t } = useTranslation('money');
  // The gateway writes `AmericanExpress`.
  const brand = card.brand?.replace(/([a-z])([A-Z])/g, '$1 $2') ?? t('card.generic');
  return { brand, spoken: t('card.spoken', { brand, lastFour: card.lastFour }) };
}

/** The saved card, drawn as one. */
export function CardFace({ card }: { card: SavedCard }) {
  const { brand, spoken } = useCardName(card);
  return (
    <View accessible role="img" aria-label={spoken} style={styles.face}>
      <View style={[styles.sun, styles.halo]} />
      <View style={styles.sun} />
      <Row>
        <View style={styles.chip} />
        <Nfc size={size.tabIcon} color={palette.white} />
      </Row>
      <Column gap="xs">
        <AppText variant="amount" color="white">
          •••• {card.lastFour}
        </AppText>
        <AppText variant="tag" color="white" caps>
          {brand}
        </AppText>
      </Column>
    </View>
  );
}

const SUN = 150;

const styles = StyleSheet.create({
  face: {
    minHeight: 190,
    padding: space.xl,
    justifyContent: 'space-between',
    borderRadius: radius.sheet,
    backgroundColor: palette.ink,
    overflow: 'hidden',
  },
  sun: {
    position: 'absolute',
    top: -SUN / 3,
    right: -SUN / 4,
    width: SUN,
    height: SUN,
    borderRadius: radius.round,
    backgroundColor: palette.brand,
  },
  halo: { opacity: 0.2, transform: [{ scale: 1.6 }] },
  chip: {
    width: size.touch,
    height: space.xxl,
    borderRadius: radius.tag,
    backgroundColor: palette.star,
  },
});
