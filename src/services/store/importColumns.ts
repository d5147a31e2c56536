import { importFields, type ImportColumns, type ImportField } from '@huacal/contract';

export const requiredFields = ['name', 'price'] as const;

export const isRequiredField = (field: ImportField): boolean =>
  requiredFields.some(required => required === field);

/**
 * Gives column `index` to `field`. An optional field that had that column loses it, and a required
 * one takes the previous column of `field`.
 */
export function assignColumn(
  columns: ImportColumns,
  field: ImportField,
  index: number | null,
): ImportColumns {
  const holder = importFields.find(each => index !== null && columns[each] === index);
  return {
    ...columns,
    ...(holder && { [holder]: isRequiredField(holder) ? columns[field] : null }),
    [field]: index,
  };
}
