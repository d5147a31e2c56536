import { zodResolver } from '@hookform/resolvers/zod';
import {
  cents,
  explained,
  FALLBACK_SECTION,
  issuesIn,
  menuRefusals,
  productForm,
  withOptionIds,
  type MenuSection,
  type Product,
} from '@huacal/contract';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { LocalFile } from '../../ports/files';
import { getPorts } from '../../services/core/ports';
import { withdrawEdits } from '../../services/store/edits.service';
import {
  addSection,
  archiveProduct,
  saveProduct,
  valuesOf,
} from '../../services/store/menuEditing.service';
import { DEFAULT_MEASURE, type ProductValues } from '../../services/store/storeEdit';
import { useLanguage } from '../shared/useLanguage';

export interface ProductStart {
  /** Absent for a new product. */
  product?: Product;
  values?: Partial<ProductValues>;
  photo?: LocalFile;
  /** The id whose refused edits this form replaces. */
  corrects?: string;
}

// A menu with no sections yet gets one with its first product.
const schema = productForm
  .partial({ sectionId: true })
  .extend({ isOnSale: z.boolean(), salePriceCents: cents.nullish() })
  .refine(
    ({ isOnSale, salePriceCents, priceCents }) =>
      !isOnSale || (salePriceCents ?? Infinity) < priceCents,
    { path: ['salePriceCents'], ...explained(menuRefusals.sale_price_not_lower) },
  );

/** In the form, `priceCents` is always the regular price. */
const toSaleFields = ({ priceCents, regularPriceCents }: Partial<ProductValues>) =>
  regularPriceCents
    ? { isOnSale: true, salePriceCents: priceCents, priceCents: regularPriceCents }
    : { isOnSale: false, salePriceCents: null };

export function useProductForm(start: ProductStart, sections: MenuSection[], onDone: () => void) {
  const { product, corrects } = start;
  const given = { ...(product && valuesOf(product)), ...start.values };
  const section = sections.find(({ id }) => id === given.sectionId) ?? sections[0];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema, issuesIn(useLanguage())),
    defaultValues: {
      name: '',
      available: true,
      optionGroups: [],
      ...DEFAULT_MEASURE,
      ...given,
      ...toSaleFields(given),
      sectionId: section?.id,
    },
  });
  /** Undefined while the product keeps the photo that it has. */
  const [photo, setPhoto] = useState<LocalFile | null | undefined>(start.photo);
  // The sheet still takes taps while it slides away.
  const isOver = useRef(false);

  function finish(last: () => void) {
    if (!isOver.current) {
      isOver.current = true;
      last();
      onDone();
    }
  }

  function discardPickedPhoto() {
    if (photo && photo !== start.photo) {
      void Promise.allSettled([getPorts().camera.discard(photo)]);
    }
  }

  const submit = handleSubmit(({ isOnSale, salePriceCents, ...values }) =>
    finish(() => {
      if (corrects) {
        withdrawEdits(corrects);
      }
      const draft = {
        ...values,
        sectionId: values.sectionId ?? addSection(FALLBACK_SECTION),
        priceCents: isOnSale ? (salePriceCents ?? values.priceCents) : values.priceCents,
        regularPriceCents: isOnSale ? values.priceCents : null,
        description: values.description ?? null,
        optionGroups: withOptionIds(values.optionGroups, () => getPorts().device.randomId()),
      };
      saveProduct(product, draft, photo);
    }),
  );

  return {
    control,
    firstSection: section,
    photoPath: photo === undefined ? product?.photoUrl : photo?.uri,
    isUnsaved: formState.isDirty || photo !== start.photo,
    submit: () => submit(),
    replacePhoto(file: LocalFile | null) {
      discardPickedPhoto();
      setPhoto(file);
    },
    cancel: () => finish(discardPickedPhoto),
    archive: (archived: Product) =>
      finish(() => {
        discardPickedPhoto();
        archiveProduct(archived);
      }),
  };
}

export type ProductControl = ReturnType<typeof useProductForm>['control'];
