import type { ComponentProps, ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ImageStyle } from 'react-native';
import { AirbnbRating } from 'react-native-ratings';
import starImage from '../../assets/star.png';
import { palette, size, space } from '../../theme';
import { Row, Tappable } from '../shared';

const SCALE = [1, 2, 3, 4, 5];
const LARGE = 36;

// The library's types omit props that its stars read, and React 19 ignores their defaults.
const StarRow = AirbnbRating as unknown as ComponentType<
  Omit<ComponentProps<typeof AirbnbRating>, 'starImage'> & {
    starImage: typeof starImage;
    starStyle: ImageStyle;
    unSelectedColor: string;
  }
>;

function DrawnStars({ stars, large }: { stars: number; large?: boolean }) {
  return (
    <View aria-hidden>
      <StarRow
        isDisabled
        showRating={false}
        count={SCALE.length}
        defaultRating={stars}
        size={large ? LARGE : size.icon}
        starImage={starImage}
        starStyle={large ? styles.largeStar : styles.star}
        selectedColor={palette.star}
        unSelectedColor={palette.handle}
      />
    </View>
  );
}

export function GivenStars({ stars }: { stars: number }) {
  const { t } = useTranslation('tracking');
  return (
    <View accessible role="img" aria-label={t('rate.stars', { count: stars })}>
      <DrawnStars stars={stars} />
    </View>
  );
}

/** The library's stars have no labels, so a labelled target lies over each. */
export function StarPicker({ stars, onPick }: { stars: number; onPick: (stars: number) => void }) {
  const { t } = useTranslation('tracking');
  return (
    <View style={styles.picker}>
      <DrawnStars stars={stars} large />
      <Row
        gap="none"
        role="radiogroup"
        aria-label={t('rate.yours')}
        style={StyleSheet.absoluteFill}
      >
        {SCALE.map(count => (
          <Tappable
            key={count}
            role="radio"
            label={t('rate.stars', { count })}
            aria-checked={count === stars}
            haptic
            onPress={() => onPick(count)}
            style={styles.target}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  star: { margin: space.xxs },
  largeStar: { margin: space.sm },
  picker: { alignSelf: 'center' },
  target: { flex: 1, alignSelf: 'stretch' },
});
