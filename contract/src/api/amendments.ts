import { z } from 'zod';
import { explained, id } from '../fields';
import { limits } from '../limits';
import { order } from '../order';
import { lineGrams } from '../weight';
import { route, type RefusalTable } from './route';

const lineAmendment = z.object({
  id,
  /** 0 removes the line. */
  qty: z.int().min(0).max(limits.quantity.max).optional(),
  /** The real weight of a line that is sold by weight. */
  grams: lineGrams.optional(),
  /** Starts from the line as it was placed, which undoes a replacement too. */
  restore: z.boolean().optional(),
});

export const amendmentRoutes = {
  amendOrder: route({
    method: 'post',
    path: '/orders/:id/amend',
    summary: "Set lines' quantities or real weights; removing the last line cancels the order",
    body: z.object({
      items: z
        .array(lineAmendment)
        .min(1)
        .max(limits.linesPerOrder)
        .refine(
          items => new Set(items.map(item => item.id)).size === items.length,
          explained({ es: 'Un producto aparece dos veces', en: 'A line appears twice' }),
        ),
    }),
    reply: order,
  }),
  proposeReplacement: route({
    method: 'post',
    path: '/orders/:id/replace',
    summary: 'Propose another product for a line; with an id it is safe to repeat',
    body: z.object({
      id: id.optional(),
      itemId: id,
      productId: id,
      /** Both default to what was ordered. */
      qty: z.int().min(limits.quantity.min).max(limits.quantity.max).optional(),
      grams: lineGrams.optional(),
      optionIds: z
        .array(id)
        .max(limits.optionGroups * limits.optionsPerGroup)
        .optional(),
    }),
    reply: order,
  }),
  answerReplacement: route({
    method: 'post',
    path: '/orders/:id/answer-replacement',
    summary: 'Accept a proposed replacement, or decline it, which removes the line',
    body: z.object({ proposalId: id, accept: z.boolean() }),
    reply: order,
  }),
  withdrawOrder: route({
    method: 'post',
    path: '/orders/:id/withdraw',
    summary: 'Cancel an order after amendments that removed more than half of its subtotal',
    reply: order,
  }),
};

export const amendmentErrors = {
  line_not_in_order: {
    status: 400,
    es: 'Ese producto no está en el pedido.',
    en: 'That line is not in the order.',
  },
  more_than_ordered: {
    status: 400,
    es: '{name}: el cliente pidió {qty}. No puedes poner más.',
    en: '{name}: the customer asked for {qty}. You cannot add more.',
  },
  not_sold_by_weight: {
    status: 400,
    es: '{name} se vende por pieza, no por peso.',
    en: '{name} is sold by the piece, not by weight.',
  },
  replacement_invalid: { status: 409, es: '{summary}', en: '{summary}' },
  replacement_pending: {
    status: 409,
    es: 'El cliente aún no responde a un cambio de producto.',
    en: 'The customer has not answered a replacement yet.',
  },
  replacement_gone: {
    status: 409,
    es: 'Esa propuesta ya no está vigente. Revisa tu pedido.',
    en: 'That replacement is no longer on offer. Check your order.',
  },
} satisfies RefusalTable;
