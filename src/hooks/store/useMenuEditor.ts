import type { MenuSection } from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ownMenuQuery } from '../../services/store/menu.service';
import {
  changeSection,
  moveProduct,
  setAvailable,
  setOptionAvailable,
} from '../../services/store/menuEditing.service';
import { useOutboxEntries } from '../../state/outbox';
import {
  editorRows,
  SOLD_OUT,
  WHOLE_MENU,
  type EditorView,
  type Sorting,
} from '../../services/store/editorRows';
import { applyEdit, findProduct } from '../../services/store/storeEdit';
import { motion } from '../../theme';
import { useStableItems } from '../shared/useStableItems';
import { useOwnStoreId } from './useOwnStore';
import type { ProductStart } from './useProductForm';

/** The products that were switched on a moment ago under the `SOLD_OUT` filter. */
function useRestockedIds(sections: MenuSection[], filter: string): string[] {
  const products = filter === SOLD_OUT ? sections.flatMap(section => section.products) : [];
  const soldOut = products.filter(product => !product.available);
  const shownIds = useStableItems(soldOut, motion.removalMs).map(({ id }) => id);
  const getRestockedIds = useShallow((candidates: typeof products) =>
    candidates
      .filter(({ id, available }) => available && shownIds.includes(id))
      .map(({ id }) => id),
  );
  return getRestockedIds(products);
}

/** The owner's menu with the unsent edits laid over it, and the way it is being looked at. */
export function useMenuEditor() {
  const storeId = useOwnStoreId();
  const query = useQuery(ownMenuQuery(storeId));
  const queue = useOutboxEntries('storeEdit');
  const saved = query.data?.sections;
  const sections = useMemo(
    () => queue.reduce((menu, { edit }) => applyEdit(menu, edit, storeId), saved ?? []),
    [saved, queue, storeId],
  );

  const [view, setView] = useState<EditorView>({ search: '', filter: WHOLE_MENU });
  const listedView = useDeferredValue(view);
  const restockedIds = useRestockedIds(sections, view.filter);
  const rows = useMemo(
    () => editorRows(sections, listedView, restockedIds),
    [sections, listedView, restockedIds],
  );

  const setSearch = useCallback((search: string) => setView({ search, filter: WHOLE_MENU }), []);
  const setFilter = useCallback(
    (filter: string) => setView(previous => ({ ...previous, filter })),
    [],
  );

  /** Everything that the owner had entered for a product whose edit was refused. */
  function correctionOf(id: string): ProductStart {
    const start: ProductStart = { product: findProduct(saved ?? [], id), corrects: id };
    for (const { edit } of queue.filter(queued => queued.edit.id === id)) {
      // Only the changed fields, since the others may have newer saved values.
      if (edit.kind === 'addProduct' || edit.kind === 'updateProduct') {
        start.values = { ...start.values, ...edit.changes };
      }
      start.photo = 'file' in edit ? edit.file : start.photo;
    }
    return start;
  }

  return {
    query,
    sections,
    rows,
    restockedIds,
    view,
    productCount: sections.reduce((sum, { products }) => sum + products.length, 0),
    setSearch,
    setFilter,
    // Places count within a whole section, so sorting shows every product of it.
    sort: (sorting?: Sorting) =>
      setView({ search: '', filter: view.filter === SOLD_OUT ? WHOLE_MENU : view.filter, sorting }),
    correctionOf,
    setAvailable,
    setOptionAvailable,
    moveProduct,
    changeSection,
  };
}

export type MenuEditor = ReturnType<typeof useMenuEditor>;
