import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStoreSharing } from '../../hooks/shared/useStoreSharing';
import { getPorts } from '../../services/core/ports';
import { depth, radius, size, space } from '../../theme';
import {
  ActionBar,
  AppText,
  BackButton,
  Button,
  IconButton,
  OfflineBanner,
  Row,
  SearchBox,
} from '../shared';

export const STORE_BAR_HEIGHT = size.header + space.sm;

interface StoreTopBarProps {
  name: string;
  slug: string;
  /** The cover has scrolled away, so the bar needs a ground and the store's name. */
  isSolid: boolean;
  /** Undefined while the search box is closed. */
  search: string | undefined;
  onSearch: (text: string | undefined) => void;
  children?: ReactNode;
}

/** Back, share and search over a store's cover, which become a glass header as the menu scrolls. */
export function StoreTopBar({ name, slug, isSolid, search, onSearch, children }: StoreTopBarProps) {
  const { t } = useTranslation(['shopping', 'common', 'storefront']);
  const { shareLink } = useStoreSharing({ name, slug });
  const { top } = useSafeAreaInsets();
  const { Frost } = getPorts().surfaces;

  return (
    <View style={[styles.bar, search === undefined && styles.floating]}>
      {isSolid && <Frost blur={20} />}
      <View style={{ height: top }} />
      {search === undefined ? (
        <Row spread style={styles.row}>
          <BackButton />
          {isSolid && (
            <AppText
              role="heading"
              variant="title"
              grow
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </AppText>
          )}
          <Row gap="xs">
            {slug ? (
              <IconButton icon={Share2} label={t('storefront:link.share')} onPress={shareLink} />
            ) : null}
            <IconButton icon={Search} label={t('store.search')} onPress={() => onSearch('')} />
          </Row>
        </Row>
      ) : (
        <Row gap="md" style={styles.row}>
          <SearchBox
            label={t('store.search')}
            value={search}
            onChangeText={onSearch}
            autoFocus
            style={styles.search}
          />
          <Button
            variant="link"
            compact
            label={t('common:cancel')}
            onPress={() => onSearch(undefined)}
          />
        </Row>
      )}
      {children}
      <OfflineBanner style={!isSolid && styles.floatingBanner} />
      <ActionBar style={!isSolid && styles.floatingBanner} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, pointerEvents: 'box-none' },
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  row: { height: STORE_BAR_HEIGHT, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  floatingBanner: { marginHorizontal: space.lg, borderRadius: radius.round, ...depth.control },
  search: { flex: 1 },
});
