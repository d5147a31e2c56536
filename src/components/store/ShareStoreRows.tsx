import type { OwnStore } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useStoreSharing } from '../../hooks/shared/useStoreSharing';
import { useIsMenuEmpty } from '../../hooks/store/useIsMenuEmpty';
import { RowGroup } from '../account/RowGroup';
import { ListRow } from '../shared';
import { UnlistedBanner } from './UnlistedBanner';

/** An approved store's link and poster, which exist only while it has a product. */
export function ShareStoreRows({ store }: { store: Pick<OwnStore, 'name' | 'slug'> }) {
  const { t } = useTranslation('storefront');
  const navigation = useNavigation();
  const { shareLink, openPoster } = useStoreSharing(store);
  const isMenuEmpty = useIsMenuEmpty();
  if (isMenuEmpty) {
    return <UnlistedBanner onAddProducts={() => navigation.navigate('MenuDraft')} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon={Share2}
        label={t('link.shareOwn')}
        detail={t('link.shareOwnHint')}
        onPress={shareLink}
      />
      <ListRow
        icon={QrCode}
        label={t('link.poster')}
        detail={t('link.posterHint')}
        onPress={openPoster}
      />
    </RowGroup>
  );
}
