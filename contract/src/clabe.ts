import { clabe as validator } from 'clabe-validator';

/** Removes the separators that people type in a CLABE, RFC or CURP. */
export const removeSeparators = (text: string): string => text.replace(/[\s.\-\u2010-\u2015]/g, '');

/** Checks length and check digit only: a new bank is valid before the library lists it. */
export const isValidClabe = (digits: string): boolean => validator.validate(digits).valid.format;

export const getBankName = (digits: string): string | null => validator.validate(digits).tag;

/** Bank, city, account and check digit. A spreadsheet would round the 18 digits without spaces. */
export const formatClabe = (digits: string): string =>
  digits.replace(/^(\d{3})(\d{3})(\d{11})(\d)$/, '$1 $2 $3 $4');
