import { expect, test } from 'vitest';
import { translator } from '../../src/copy';
import { getStatusKey } from '../../src/services/orders/statusKey';

test.each([
  ['delivered', 'pickup', 'Recogido'],
  ['delivered', 'delivery', 'Entregado'],
  ['cancelled', 'pickup', 'Cancelado'],
])('a %s %s order is labelled %s', (status, fulfillment, expectedLabel) => {
  expect(translator.t(`order:${getStatusKey({ status, fulfillment })}`)).toBe(expectedLabel);
});
