import { isOrderable, searchMenu, type OrderItem } from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { ownMenuQuery } from '../../services/store/menu.service';

const MAX_RESULTS = 12;

/** The available products that could replace `item`, those of its own section first. */
export function useReplacementSearch(storeId: string, { productId, sectionName }: OrderItem) {
  const query = useQuery(ownMenuQuery(storeId));
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const sections = query.data?.sections;

  const matches = useMemo(
    () =>
      [...searchMenu(sections ?? [], deferredSearch)]
        .sort((a, b) => Number(b.name === sectionName) - Number(a.name === sectionName))
        .flatMap(section =>
          section.products
            // The same product with other options is a replacement too.
            .filter(
              each => isOrderable(each) && (each.id !== productId || each.optionGroups.length > 0),
            )
            .slice(0, MAX_RESULTS + 1)
            .map(product => ({ ...product, sectionName: section.name })),
        ),
    [sections, deferredSearch, productId, sectionName],
  );

  return {
    query,
    search,
    setSearch,
    products: matches.slice(0, MAX_RESULTS),
    hasMore: matches.length > MAX_RESULTS,
  };
}
