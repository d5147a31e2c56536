import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openTab } from '../../navigation/shortcuts';
import { getPorts } from '../../services/core/ports';
import { palette, radius, space } from '../../theme';
import { ActionBar, AppText, IconButton, OfflineBanner, Row, SearchBox, Tappable } from '../shared';

/** The scroll over which the band turns to glass. */
export const FOLD_SCROLL = 100;
const FIRST_ROW = 62;

interface HomeBandProps {
  title: string;
  place: string;
  onChangePlace: () => void;
  search: string;
  onSearch: (text: string) => void;
  scrolled: SharedValue<number>;
  isFolded: boolean;
  onHeight: (height: number) => void;
}

/** Home's band. It lies over the list, and folds down to its search box as the list scrolls. */
export const HomeBand = memo(function HomeBandBody({
  title,
  place,
  onChangePlace,
  search,
  onSearch,
  scrolled,
  isFolded,
  onHeight,
}: HomeBandProps) {
  const { t } = useTranslation('shopping');
  const { top } = useSafeAreaInsets();
  const { Frost } = getPorts().surfaces;

  const fold = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(scrolled.get(), [0, FOLD_SCROLL], [0, -FIRST_ROW], 'clamp') },
    ],
  }));
  const pale = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), [0, FOLD_SCROLL], [1, 0], 'clamp'),
  }));

  return (
    <Animated.View
      style={[styles.band, fold]}
      onLayout={event => onHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.rows, { paddingTop: top + space.md }]}>
        <Frost blur={20} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.orange, pale]} />
        <Animated.View style={[styles.firstRow, pale]}>
          <Tappable
            label={`${title}, ${place}`}
            feedback="dim"
            onPress={onChangePlace}
            style={styles.address}
          >
            <Row gap="xs" style={styles.fitted}>
              <AppText
                variant="heading"
                color="white"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.shrink}
              >
                {title}
              </AppText>
              <ChevronDown size={space.xl} color={palette.white} />
            </Row>
            <Row gap="xs" style={[styles.capsule, styles.fitted]}>
              <MapPin size={space.md} color={palette.white} />
              <AppText
                variant="caption"
                weight="medium"
                color="white"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.shrink}
              >
                {place}
              </AppText>
            </Row>
          </Tappable>
          <IconButton
            icon={User}
            variant="brand"
            label={t('home.account')}
            onPress={() => openTab('Account')}
          />
        </Animated.View>
        <SearchBox
          label={t('home.search')}
          placeholder={t('home.searchHint')}
          value={search}
          onChangeText={onSearch}
          onBand={!isFolded}
        />
      </View>
      <OfflineBanner />
      <ActionBar />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  rows: { padding: space.lg },
  orange: { backgroundColor: palette.brand },
  firstRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: FIRST_ROW,
    paddingBottom: space.md,
  },
  address: { flex: 1, alignItems: 'flex-start', gap: space.xxs },
  capsule: {
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
    backgroundColor: palette.brandText,
  },
  fitted: { maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});
