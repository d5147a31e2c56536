import { z } from 'zod';
import type { Bilingual, Language } from './language';
import { chosenOption, optionFault, type OptionFault } from './linePrice';
import { formatPesos } from './money';
import { formatGrams } from './weight';

/** `line` is the position in the `items` that were sent. */
const onLine = { line: z.int(), productId: z.string() };
const amounts = { fromCents: z.int(), toCents: z.int() };

/** One way in which a cart differs from what the store can sell now. Any of them blocks placing. */
export const cartChange = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('unavailable'), ...onLine, name: z.string().nullable() }),
  z.object({
    kind: z.literal('price'),
    ...onLine,
    name: z.string(),
    ...amounts,
    /** The new price of a kilo, for a line sold by weight. */
    kiloPriceCents: z.int().optional(),
  }),
  z.object({ kind: z.literal('options'), ...onLine, name: z.string(), fault: optionFault }),
  // `stepGrams` is null when the product is sold by the unit.
  z.object({
    kind: z.literal('measure'),
    ...onLine,
    name: z.string(),
    stepGrams: z.int().nullable(),
  }),
  z.object({
    kind: z.literal('renamed'),
    ...onLine,
    name: z.string(),
    options: z.array(chosenOption),
    /** One entry for the product or each option whose name changed. */
    renamings: z.array(z.object({ from: z.string(), to: z.string() })),
  }),
  z.object({ kind: z.literal('fee'), ...amounts }),
  z.object({ kind: z.literal('total'), ...amounts }),
  z.object({ kind: z.literal('minimum'), minOrderCents: z.int(), shortCents: z.int() }),
  z.object({ kind: z.literal('closed'), opensAt: z.iso.datetime().nullable() }),
  z.object({ kind: z.literal('no_cards') }),
  z.object({
    kind: z.literal('cash_limit'),
    /** The largest total that this order could have in cash. */
    limitCents: z.int(),
    /** Absent when the limit is the town's own. */
    reason: z
      .enum(['new_customer', 'open_orders', 'no_driver', 'lost_order', 'cash_off'])
      .optional(),
  }),
  z.object({ kind: z.literal('too_far') }),
  z.object({ kind: z.literal('no_pickup') }),
]);
export type CartChange = z.infer<typeof cartChange>;

function describeCashLimit(change: Extract<CartChange, { kind: 'cash_limit' }>): Bilingual {
  const limit = formatPesos(change.limitCents);
  switch (change.reason) {
    case 'new_customer':
      return {
        es: `Hasta tu primera entrega, puedes pedir hasta ${limit} en efectivo.`,
        en: `Until your first delivery, cash orders can be up to ${limit}.`,
      };
    case 'open_orders':
      return {
        es: `Con tus pedidos en curso, te quedan ${limit} para pedir en efectivo.`,
        en: `With your orders under way, you have ${limit} left to order in cash.`,
      };
    case 'no_driver':
      return {
        es: `Por ahora nuestros repartidores pueden cobrar hasta ${limit} en efectivo.`,
        en: `For now our drivers can collect up to ${limit} in cash.`,
      };
    case 'lost_order':
      return {
        es: 'Mientras revisamos un pedido que no recibiste, puedes tener solo uno en efectivo a la vez.',
        en: 'While we look into an order that you did not receive, you can have one cash order at a time.',
      };
    case 'cash_off':
      return {
        es: 'Por ahora no puedes pagar en efectivo. Para aclararlo, comunícate con Huacal.',
        en: 'You cannot pay in cash for now. To clear it up, contact Huacal.',
      };
    default:
      return {
        es: `En efectivo puedes pedir hasta ${limit}.`,
        en: `Cash orders can be up to ${limit}.`,
      };
  }
}

function wordFault(fault: OptionFault): Bilingual {
  switch (fault.kind) {
    case 'too_few':
      return {
        es: `elige al menos ${fault.min} en “${fault.group}”`,
        en: `choose at least ${fault.min} in “${fault.group}”`,
      };
    case 'too_many':
      return {
        es: `elige hasta ${fault.max} en “${fault.group}”`,
        en: `choose at most ${fault.max} in “${fault.group}”`,
      };
    case 'gone':
      return fault.name
        ? { es: `se agotó “${fault.name}”`, en: `“${fault.name}” is sold out` }
        : { es: 'una opción ya no está disponible', en: 'an option is no longer available' };
  }
}

function wordMeasure(name: string, stepGrams: number | null): Bilingual {
  if (stepGrams === null) {
    return { es: `${name} se vende por pieza.`, en: `${name} is sold by the piece.` };
  }
  const step = formatGrams(stepGrams);
  return {
    es: `${name} se vende por kilo, de ${step} en ${step}.`,
    en: `${name} is sold by the kilo, in steps of ${step}.`,
  };
}

function wordAmount(what: Bilingual, change: { fromCents: number; toCents: number }): Bilingual {
  const [from, to] = [formatPesos(change.fromCents), formatPesos(change.toCents)];
  return {
    es: `${what.es} cambió de ${from} a ${to}.`,
    en: `${what.en} changed from ${from} to ${to}.`,
  };
}

function wordChange(change: CartChange): Bilingual {
  switch (change.kind) {
    case 'unavailable':
      return {
        es: `${change.name ?? 'Un producto'} ya no está disponible.`,
        en: `${change.name ?? 'An item'} is no longer available.`,
      };
    case 'price':
      return wordAmount({ es: change.name, en: change.name }, change);
    case 'options': {
      const { es, en } = wordFault(change.fault);
      return { es: `${change.name}: ${es}.`, en: `${change.name}: ${en}.` };
    }
    case 'measure':
      return wordMeasure(change.name, change.stepGrams);
    case 'renamed':
      return {
        es: change.renamings.map(({ from, to }) => `“${from}” ahora es “${to}”.`).join(' '),
        en: change.renamings.map(({ from, to }) => `“${from}” is now “${to}”.`).join(' '),
      };
    case 'fee':
      return wordAmount({ es: 'El envío', en: 'The delivery fee' }, change);
    case 'total':
      return wordAmount({ es: 'El total', en: 'The total' }, change);
    case 'minimum': {
      const [short, minimum] = [formatPesos(change.shortCents), formatPesos(change.minOrderCents)];
      return {
        es: `Te faltan ${short} para el pedido mínimo de ${minimum}.`,
        en: `Add ${short} to reach the minimum order of ${minimum}.`,
      };
    }
    case 'closed':
      return { es: 'La tienda está cerrada.', en: 'The store is closed.' };
    case 'no_cards':
      return { es: 'Esta tienda no acepta tarjeta.', en: 'This store does not take cards.' };
    case 'cash_limit':
      return describeCashLimit(change);
    case 'no_pickup':
      return { es: 'Esta tienda solo entrega a domicilio.', en: 'This store only delivers.' };
    case 'too_far':
      return {
        es: 'La tienda no entrega en esta dirección.',
        en: 'The store does not deliver to this address.',
      };
  }
}

export const describeChange = (change: CartChange, language: Language): string =>
  wordChange(change)[language];
