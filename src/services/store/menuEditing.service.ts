import type { MenuSection, Product } from '@huacal/contract';
import type { LocalFile } from '../../ports/files';
import type { ProductValues } from './storeEdit';
import { changedFields, getExpectedValues } from '../core/changedFields';
import { getPorts } from '../core/ports';
import { queueEdit } from './edits.service';

export const valuesOf = (product: Product): ProductValues => ({
  sectionId: product.sectionId,
  name: product.name,
  description: product.description,
  priceCents: product.priceCents,
  regularPriceCents: product.regularPriceCents,
  soldBy: product.soldBy,
  stepGrams: product.stepGrams,
  available: product.available,
  optionGroups: product.optionGroups,
});

/** Returns the new section's id. */
export function addSection(name: string): string {
  const id = getPorts().device.randomId();
  queueEdit({ edit: { kind: 'addSection', id, name }, subject: name });
  return id;
}

export function changeSection(
  { id, name }: MenuSection,
  changes: { name: string } | { position: number },
): void {
  queueEdit({ edit: { kind: 'updateSection', id, changes }, subject: name });
}

export function archiveSection({ id, name }: MenuSection): void {
  queueEdit({ edit: { kind: 'archiveSection', id }, subject: name });
}

/** With no `product`, adds one. A null `photo` removes the present one. */
export function saveProduct(
  product: Product | undefined,
  draft: ProductValues,
  photo?: LocalFile | null,
): void {
  const id = product?.id ?? getPorts().device.randomId();
  const subject = draft.name;
  const changes = product && changedFields(valuesOf(product), draft);
  if (!changes) {
    queueEdit({ edit: { kind: 'addProduct', id, changes: draft }, subject, draft });
  } else if (Object.keys(changes).length > 0) {
    const expected = getExpectedValues(valuesOf(product), changes);
    queueEdit({ edit: { kind: 'updateProduct', id, changes, expected }, subject, draft });
  }
  if (photo) {
    queueEdit({ edit: { kind: 'setPhoto', id, file: photo }, subject });
  } else if (photo === null && product?.photoUrl) {
    queueEdit({ edit: { kind: 'removePhoto', id }, subject });
  }
}

export const setAvailable = (product: Product, available: boolean): void =>
  saveProduct(product, { ...valuesOf(product), available });

export function setOptionAvailable(
  { id, name }: Product,
  optionId: string,
  available: boolean,
): void {
  const changes = { optionAvailability: { [optionId]: available } };
  queueEdit({ edit: { kind: 'updateProduct', id, changes }, subject: name });
}

export function markSoldOut(id: string, name: string): void {
  queueEdit({ edit: { kind: 'updateProduct', id, changes: { available: false } }, subject: name });
}

export function moveProduct({ id, name }: Product, position: number): void {
  queueEdit({ edit: { kind: 'updateProduct', id, changes: { position } }, subject: name });
}

export function archiveProduct({ id, name }: Product): void {
  queueEdit({ edit: { kind: 'archiveProduct', id }, subject: name });
}
