import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import type { SectionStart } from '../../services/customer/shelves';
import { Chip, List } from '../shared';

export const SECTION_CHIPS_HEIGHT = 56;

interface SectionChipsProps {
  sections: SectionStart[];
  current: number;
  onChoose: (position: number) => void;
}

/** A menu's sections, with the one being read kept in view. */
export const SectionChips = memo(function SectionChipsBody({
  sections,
  current,
  onChoose,
}: SectionChipsProps) {
  const { t } = useTranslation('shopping');
  const list = useRef<FlashListRef<SectionStart>>(null);

  useEffect(() => {
    void list.current?.scrollToIndex({ index: current, viewPosition: 0.5, animated: true });
  }, [current]);

  return (
    <View role="radiogroup" aria-label={t('store.sections')} style={styles.bar}>
      <List
        ref={list}
        horizontal
        data={sections}
        keyExtractor={section => section.id}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        renderItem={({ item, index }) => (
          <View style={styles.chip}>
            <Chip
              variant="filter"
              label={item.name}
              selected={index === current}
              onPress={() => onChoose(index)}
            />
          </View>
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { height: SECTION_CHIPS_HEIGHT },
  chips: { paddingHorizontal: space.md },
  chip: { padding: space.xs },
});
