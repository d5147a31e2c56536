import { formatPesosShort, type ImportChange } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, space } from '../../../theme';
import { AppText, Column, Row, Tag } from '../../shared';

export function ImportChangeRow({ change }: { change: ImportChange }) {
  const { t } = useTranslation('catalog');
  const { before, priceCents, available, description, code, soldBy, nameInFile } = change;
  const price = formatPesosShort(priceCents);
  const variants = change.variants.map(variant =>
    [
      variant.name,
      formatPesosShort(variant.priceCents),
      ...(variant.available ? [] : [`(${t('menu.soldOutTag')})`]),
    ].join(' '),
  );
  const notes = [
    change.section,
    code && t('import.code', { code }),
    nameInFile && t('import.nameInFile', { name: nameInFile }),
    ...variants,
    before?.soldBy === 'weight' && soldBy === 'unit' && t('import.wasByWeight'),
    before &&
      before.priceCents !== priceCents &&
      t('import.wasPrice', { price: formatPesosShort(before.priceCents) }),
    change.salePriceCents === undefined
      ? before?.salePriceCents !== undefined && t('import.saleEnds')
      : t(
          before?.salePriceCents === change.salePriceCents
            ? 'import.saleContinues'
            : 'import.saleStarts',
          { price: formatPesosShort(change.salePriceCents) },
        ),
    (before?.available ?? true) !== available &&
      t(available ? 'product.available' : 'menu.soldOutTag'),
    before &&
      before.description !== description &&
      t(description ? 'import.newDescription' : 'import.noDescription'),
  ];
  return (
    <Row gap="md" top style={styles.row}>
      <Column grow gap="xs">
        <AppText weight="bold">{change.name}</AppText>
        <AppText variant="caption" color="muted">
          {notes.filter(Boolean).join(' · ')}
        </AppText>
      </Column>
      <Column gap="xs" style={styles.outcome}>
        <AppText weight="bold">{soldBy === 'weight' ? `${price}/kg` : price}</AppText>
        <Row>
          <Tag
            tone={before ? 'brand' : 'green'}
            label={t(before ? 'import.changedTag' : 'import.addedTag')}
          />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  outcome: { alignItems: 'flex-end' },
});
