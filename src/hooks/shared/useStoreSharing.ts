import { getPosterPath, getStorePath, type Store } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { showFailure } from '../../services/core/showFailure';

export function useStoreSharing({ name, slug }: Pick<Store, 'name' | 'slug'>) {
  const { t } = useTranslation('storefront');
  const { device, files, network } = getPorts();
  const url = network.apiUrl + getStorePath(slug);
  return {
    shareLink: () => files.shareText(name, t('link.message', { name, url })).catch(showFailure),
    openPoster: () => device.openInBrowser(network.apiUrl + getPosterPath(slug)).catch(showFailure),
  };
}
