import type { OptionGroup, Product } from './api/menus';
import { isOptionAvailable } from './linePrice';

/** False also when sold-out options leave a required group with too few to choose from. */
export const isOrderable = (product: Pick<Product, 'available' | 'optionGroups'>): boolean =>
  product.available &&
  product.optionGroups.every(({ min, options }) => options.filter(isOptionAvailable).length >= min);

export const countSoldOutOptions = ({ optionGroups }: Pick<Product, 'optionGroups'>): number =>
  optionGroups.flatMap(group => group.options).filter(option => !isOptionAvailable(option)).length;

/** `availability` is keyed by option id. An id that `groups` lacks is ignored. */
export const applyOptionAvailability = (
  groups: OptionGroup[],
  availability: Record<string, boolean> = {},
): OptionGroup[] =>
  groups.map(group => ({
    ...group,
    options: group.options.map(option =>
      option.id in availability ? { ...option, available: availability[option.id] } : option,
    ),
  }));
