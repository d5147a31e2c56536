import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuEditor } from '../../../hooks/store/useMenuEditor';
import { SOLD_OUT, WHOLE_MENU } from '../../../services/store/editorRows';
import { Chip, ChipRow, Column, SearchBox, Segments } from '../../shared';

interface FilterChipProps {
  filter: string;
  label: string;
  selected: boolean;
  onSelect: (filter: string) => void;
}

/** Memoized, because every product edit changes `sections` and there is one chip per section. */
const FilterChip = memo(function FilterChipBody({ filter, onSelect, ...chip }: FilterChipProps) {
  return <Chip {...chip} variant="filter" onPress={() => onSelect(filter)} />;
});

/** Search and section chips or, while sorting, the choice of what to sort. */
export function MenuFilters({ editor }: { editor: MenuEditor }) {
  const { t } = useTranslation('catalog');
  const { view, sections } = editor;
  const filters = [
    { id: WHOLE_MENU, name: t('menu.all') },
    ...(view.sorting ? [] : [{ id: SOLD_OUT, name: t('menu.soldOut') }]),
    ...sections,
  ];
  const chosen = filters.some(({ id }) => id === view.filter) ? view.filter : WHOLE_MENU;

  return (
    <Column gap="xs">
      {view.sorting ? (
        <Segments
          label={t('menu.sort')}
          value={view.sorting}
          onChange={editor.sort}
          options={[
            { value: 'products', label: t('menu.sortProducts') },
            { value: 'sections', label: t('menu.sortSections') },
          ]}
        />
      ) : (
        <SearchBox label={t('menu.search')} value={view.search} onChangeText={editor.setSearch} />
      )}
      {view.sorting !== 'sections' && (
        <ChipRow label={t('menu.sortSections')} scroll>
          {filters.map(({ id, name }) => (
            <FilterChip
              key={id}
              filter={id}
              label={name}
              selected={id === chosen}
              onSelect={editor.setFilter}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
