import type { Product } from '@huacal/contract';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClearCartDialog } from '../../components/customer/ClearCartDialog';
import { ItemSheet } from '../../components/customer/ItemSheet';
import { StoreMenu, type LoadedStorefront } from '../../components/customer/StoreMenu';
import { DeferredContent, GlassHeader, QueryView, Screen } from '../../components/shared';
import { useCartFiller } from '../../hooks/customer/useCartFiller';
import { useStorefront } from '../../hooks/customer/useStorefront';
import type { ScreenProps } from '../../navigation/routes';
import { lineOf } from '../../services/customer/cart';
import { currentCart } from '../../state/cart';

export function StoreMenuScreen({ route: { params } }: ScreenProps<'StoreMenu'>) {
  const { t } = useTranslation('shopping');
  const { store, ...rest } = useStorefront(params.storeId);

  if (store.data) {
    return (
      <Storefront
        key={params.storeId}
        store={store.data}
        initialProductId={params.productId}
        {...rest}
      />
    );
  }
  return (
    <Screen header={<GlassHeader title={t('store.title')} />}>
      <QueryView query={store}>{() => null}</QueryView>
    </Screen>
  );
}

interface StorefrontProps extends LoadedStorefront {
  /** A search result from Home. Its sheet opens once `menu` has loaded. */
  initialProductId: string | undefined;
}

function Storefront({ initialProductId, ...storefront }: StorefrontProps) {
  const { store, menu } = storefront;
  const sections = menu.data?.sections;
  const { fill, question } = useCartFiller();

  // `openCount` is the sheet's key, so its state resets each time it opens.
  const [sheet, setSheet] = useState({ productId: initialProductId, visible: true, openCount: 0 });
  const sheetProduct = useMemo(
    () => sections?.flatMap(section => section.products).find(({ id }) => id === sheet.productId),
    [sections, sheet.productId],
  );

  const openSheet = useCallback(
    ({ id }: Product) =>
      setSheet(({ openCount }) => ({ productId: id, visible: true, openCount: openCount + 1 })),
    [],
  );
  const addProduct = useCallback(
    (product: Product) => {
      const line = lineOf(product, { grams: product.stepGrams });
      const needsWeight = line.weight && !currentCart()?.lines.some(({ key }) => key === line.key);
      return needsWeight || product.optionGroups.some(group => group.min > 0)
        ? openSheet(product)
        : fill({ store, lines: [line] });
    },
    [store, openSheet, fill],
  );

  return (
    <>
      <StoreMenu {...storefront} onOpen={openSheet} onAddOne={addProduct} />
      <DeferredContent>
        {sheetProduct && (
          <ItemSheet
            key={sheet.openCount}
            store={store}
            product={sheetProduct}
            visible={sheet.visible}
            onClose={() => setSheet(shown => ({ ...shown, visible: false }))}
          />
        )}
        <ClearCartDialog {...question} />
      </DeferredContent>
    </>
  );
}
