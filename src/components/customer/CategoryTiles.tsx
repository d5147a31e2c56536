import { storeCategories, type StoreCategory } from '@huacal/contract';
import { Image } from 'expo-image';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { categoryPictures } from '../../assets/categories';
import { palette, pastels, radius, size, space } from '../../theme';
import { AppText, Row, SpringIn, Tappable } from '../shared';

const STAGGER_MS = 100;

interface CategoryTilesProps {
  chosen: StoreCategory | undefined;
  onChange: (category: StoreCategory | undefined) => void;
}

/** Home's category chips. A second tap clears the choice. */
export const CategoryTiles = memo(function CategoryTilesBody({
  chosen,
  onChange,
}: CategoryTilesProps) {
  const { t } = useTranslation();
  return (
    <Row>
      {storeCategories.map((category, position) => (
        <SpringIn
          key={category}
          from={space.md}
          delayMs={position * STAGGER_MS}
          style={styles.slot}
        >
          <Tappable
            role="checkbox"
            label={t(`category.${category}`)}
            aria-checked={category === chosen}
            onPress={() => onChange(category === chosen ? undefined : category)}
            style={[
              styles.tile,
              { backgroundColor: pastels[category] },
              category === chosen && styles.chosen,
            ]}
          >
            <Image
              source={categoryPictures[category]}
              accessibilityLabel=""
              contentFit="contain"
              style={styles.picture}
            />
            <AppText
              variant="tag"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(`category.${category}`)}
            </AppText>
          </Tappable>
        </SpringIn>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  slot: { flex: 1 },
  tile: {
    paddingBottom: space.md,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: palette.clear,
  },
  chosen: { borderColor: palette.brand },
  picture: { height: size.disc, marginVertical: space.md },
});
