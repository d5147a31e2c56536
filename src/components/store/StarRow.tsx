import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, size as sizes } from '../../theme';
import { Row } from '../shared';

export function StarRow({ stars, size = sizes.smallIcon }: { stars: number; size?: number }) {
  const { t } = useTranslation('catalog');
  const five = (color: string) => (
    <Row gap="none" style={{ width: 5 * size }}>
      {[1, 2, 3, 4, 5].map(place => (
        <Star key={place} size={size} color={color} fill={color} />
      ))}
    </Row>
  );
  return (
    <View accessible role="img" aria-label={t('ratings.stars', { stars })}>
      {five(palette.line)}
      <View style={[styles.earned, { width: stars * size }]}>{five(palette.star)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  earned: { position: 'absolute', overflow: 'hidden' },
});
