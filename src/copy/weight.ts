import { bilingual } from './bilingual';

export const weight = bilingual(
  {
    soldBy: { label: 'Se vende por', unit: 'Pieza', weight: 'Kilo' },
    kiloPrice: 'Precio por kilo',
    step: 'Se pide en porciones de',
    stepExample: 'El cliente puede pedir {{weights}}…',
    weight: 'Peso',
    commonWeights: '¿Cuánto quieres?',
    promise: 'Si pesa menos, pagas menos. Si pesa más, pagas lo que pediste.',
  },
  {
    soldBy: { label: 'Sold by the', unit: 'Piece', weight: 'Kilo' },
    kiloPrice: 'Price per kilo',
    step: 'Ordered in steps of',
    stepExample: 'Customers can order {{weights}}…',
    weight: 'Weight',
    commonWeights: 'How much?',
    promise: 'If it weighs less, you pay less. If it weighs more, you pay for what you ordered.',
  },
);
