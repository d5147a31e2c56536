import { useTranslation } from 'react-i18next';
import { useIsMenuEmpty } from '../../hooks/store/useIsMenuEmpty';
import { Banner } from '../shared';

/** Tells an owner with no products that customers cannot see the store. */
export function UnlistedBanner({ onAddProducts }: { onAddProducts: () => void }) {
  const { t } = useTranslation('storefront');
  return useIsMenuEmpty() ? (
    <Banner
      title={t('unlisted.title')}
      message={t('unlisted.message')}
      action={{ label: t('unlisted.action'), onPress: onAddProducts }}
    />
  ) : null;
}
