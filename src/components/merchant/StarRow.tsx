import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { palette, size as sizes } from '../../theme';
import { Row } from '../shared';

export function StarRow({ stars, size = sizes.smallIcon }: { stars: number; size?: number }) {
  const { t } = useTranslation('catalog');
  return (
    <Row accessible role="img" aria-label={t('ratings.stars', { stars })} gap="xxs">
      {[1, 2, 3, 4, 5].map(place => {
        const color = place <= Math.round(stars) ? palette.star : palette.line;
        return <Star key={place} size={size} color={color} fill={color} />;
      })}
    </Row>
  );
}
