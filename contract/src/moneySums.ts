const summing =
  <Field extends string>(...fields: Field[]) =>
  (rows: readonly Record<Field, number>[]) =>
    Object.fromEntries(
      fields.map(field => [field, rows.reduce((sum, row) => sum + row[field], 0)]),
    ) as Record<Field, number>;

export const sumEarnings = summing(
  'deliveryFeeCents',
  'tipCents',
  'driverPayoutCents',
  'workedSeconds',
  'shortfallCents',
);

export const countDeliveries = (earnings: readonly { isReturn: boolean }[]): number =>
  earnings.filter(({ isReturn }) => !isReturn).length;

export const sumTakings = summing(
  'orders',
  'reversedOrders',
  'salesCents',
  'refundsCents',
  'commissionCents',
  'netCents',
);
