import { billOf, formatPesosShort } from '@huacal/contract';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useCart } from '../../state/cart';
import { depth, motion, palette, radius, size, space } from '../../theme';
import { countOf, type Cart } from '../../services/customer/cart';
import { AppText, Column, Picture, Row, SpringIn, Tappable } from '../shared';

const HEIGHT = 60;
const PHOTOS = 3;
/** Keeps the capsule within `CAPSULE_CLEARANCE` at any system font scale. */
const MAX_FONT_SCALE = 1.2;

/** The room that a list leaves at its end for the capsule. */
export const CAPSULE_CLEARANCE = HEIGHT + space.xxl;

/** The green capsule that floats over Home and a store while the cart holds something. */
export function CartPill({ lift }: { lift: number }) {
  const cart = useCart();
  // Home stays mounted under a store. Its hidden capsule renders at low priority.
  const deferredCart = useDeferredValue(cart);
  return <CapsuleContent cart={useIsFocused() ? cart : deferredCart} lift={lift} />;
}

const CapsuleContent = memo(function CapsuleContentBody({
  cart,
  lift,
}: {
  cart: Cart | null;
  lift: number;
}) {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const count = countOf(cart?.lines ?? []);

  const swell = useSharedValue(1);
  useEffect(() => {
    const beat = { duration: motion.quickMs / 2 };
    swell.set(withSequence(withTiming(1.05, beat), withTiming(1, beat)));
  }, [count, swell]);
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-lift, { duration: motion.calmMs }) }],
  }));
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: swell.get() }] }));

  if (!cart) {
    return null;
  }
  const summary = `${t('products', { count })} · ${formatPesosShort(billOf(cart.lines, 0, 0).subtotalCents)}`;

  return (
    <Animated.View style={[styles.dock, rise]}>
      <SpringIn from={HEIGHT}>
        <Animated.View style={pulse}>
          <Tappable
            label={`${t('cart.see')}, ${summary}`}
            haptic
            onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
            style={styles.capsule}
          >
            <Row gap="none">
              {cart.lines.slice(-PHOTOS).map((line, position) => (
                <Picture
                  key={line.key}
                  path={line.photoUrl}
                  category={cart.store.category}
                  size={size.touch}
                  thumbnail
                  style={[styles.photo, position > 0 && styles.overlap]}
                />
              ))}
            </Row>
            <Column style={styles.words}>
              <AppText
                weight="bold"
                color="white"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t('cart.see')}
              </AppText>
              <AppText variant="caption" color="white" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {summary}
              </AppText>
            </Column>
            <View style={styles.chevron}>
              <ChevronRight size={size.icon} strokeWidth={3} color={palette.white} />
            </View>
          </Tappable>
        </Animated.View>
      </SpringIn>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  dock: { position: 'absolute', bottom: space.md, alignSelf: 'center', maxWidth: '94%' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: HEIGHT,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.green,
    ...depth.floating,
  },
  photo: { borderRadius: radius.round, borderWidth: 2, borderColor: palette.green },
  overlap: { marginLeft: -size.icon },
  words: { flexShrink: 1 },
  chevron: {
    width: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.greenDeep,
  },
});
