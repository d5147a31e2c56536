import { weekdays, type RequestOf, type StoreForm } from '@huacal/contract';

type OptionGroup = NonNullable<RequestOf<'addProduct'>['body']['optionGroups']>[number];

export interface DemoProduct {
  name: string;
  priceCents: number;
  /** The name of a Fluent Emoji. */
  picture: string;
  description: string;
  available: boolean;
  soldBy?: 'weight';
  stepGrams?: number;
  optionGroups: OptionGroup[];
}

export interface DemoStore extends Omit<
  RequestOf<'applyAsStore'>['body'],
  'lat' | 'lng' | 'addressText'
> {
  owner: { name: string; phone: string };
  /** Metres east and north of the town's centre. */
  near: [east: number, north: number];
  wallColor: string;
  /** The first is also the logo. */
  coverPictures: [middle: string, left: string, right: string];
  menu: Record<string, DemoProduct[]>;
}

export const pesos = (amount: number) => Math.round(amount * 100);

export const item = (
  name: string,
  price: number,
  picture: string,
  description: string,
  ...optionGroups: OptionGroup[]
): DemoProduct => ({
  name,
  priceCents: pesos(price),
  picture,
  description,
  available: true,
  optionGroups,
});

export const soldOut = (product: DemoProduct): DemoProduct => ({ ...product, available: false });

export const byKilo = (stepGrams: number, product: DemoProduct): DemoProduct => ({
  ...product,
  soldBy: 'weight',
  stepGrams,
});

export const choose = (
  name: string,
  min: number,
  max: number,
  prices: Record<string, number>,
): OptionGroup => ({
  name,
  min,
  max,
  options: Object.entries(prices).map(([option, price]) => ({
    name: option,
    priceCents: pesos(price),
  })),
});

/** The same ranges, such as "08:00-14:00", on every day but the one of rest. */
export function daily(ranges: string[], restDay?: (typeof weekdays)[number]) {
  const hours = ranges.map(range => ({ open: range.slice(0, 5), close: range.slice(6) }));
  return Object.fromEntries(
    weekdays.map(day => [day, day === restDay ? [] : hours]),
  ) as StoreForm['hours'];
}

export const ALWAYS = daily(['00:00-24:00']);
