import { formatPesosShort } from '@huacal/contract';
import { StyleSheet } from 'react-native';
import { translator } from '../../copy';
import { NARROW_MAX_FONT_SCALE } from '../../theme';
import { AppText } from './AppText';

/** What a screen reader says for the struck-through price. */
export const describeRegularPrice = (cents: number | null): string | undefined =>
  cents ? translator.t('storefront:sale.was', { price: formatPesosShort(cents) }) : undefined;

/** The struck-through price of a product on sale. Renders nothing when `cents` is null. */
export function RegularPrice({ cents }: { cents: number | null }) {
  return cents ? (
    <AppText
      variant="caption"
      color="muted"
      maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
      role="img"
      aria-label={describeRegularPrice(cents)}
      style={styles.struck}
    >
      {formatPesosShort(cents)}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
