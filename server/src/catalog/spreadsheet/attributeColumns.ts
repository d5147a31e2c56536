import type { ImportColumns } from '@huacal/contract';
import type { Column } from './columns';
import { filterByHeading } from './guessRequired';
import { getAttributePatterns, headingPatterns } from './headings';

interface AttributeColumns {
  /** If undefined, the heading of `valueColumn` names the attribute. */
  nameColumn?: Column;
  valueColumn: Column;
}

/** Without its "Atributo" column, it may head a price. */
const AMBIGUOUS_HEADING = /^valor \d$/;

/** Pairs of columns such as "Opción 1 nombre" and "Opción 1 valor", or "Atributo 1" and "Valor 1". */
export const findNumberedAttributes = (columns: Column[]): AttributeColumns[] =>
  [1, 2, 3].map(getAttributePatterns).flatMap(({ name, value }) => {
    const [nameColumn] = filterByHeading(columns, name);
    const [valueColumn] = filterByHeading(columns, value);
    return valueColumn && (nameColumn || !AMBIGUOUS_HEADING.test(valueColumn.heading))
      ? { nameColumn, valueColumn }
      : [];
  });

/** The attributes that together name a variant: the `variant` column, and the unused ones of its kind. */
export function findVariantAttributes(
  columns: Column[],
  chosen: ImportColumns,
): AttributeColumns[] {
  const variantColumn = columns.find(({ index }) => index === chosen.variant);
  if (!variantColumn) {
    return [];
  }
  const numbered = findNumberedAttributes(columns);
  if (numbered[0]?.valueColumn === variantColumn) {
    return numbered;
  }
  const { attribute, secondaryAttribute } = headingPatterns;
  const unusedColumns = columns.filter(({ index }) => !Object.values(chosen).includes(index));
  const furtherColumns = attribute.test(variantColumn.heading)
    ? filterByHeading(unusedColumns, attribute, secondaryAttribute)
    : [];
  return [variantColumn, ...furtherColumns].map(valueColumn => ({ valueColumn }));
}
