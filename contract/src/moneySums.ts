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
);

export const sumTakings = summing(
  'orders',
  'salesCents',
  'refundsCents',
  'commissionCents',
  'netCents',
);
