import { z } from 'zod';

const reference = z.string().length(30);

// Strict, because the switch rejects a field that it does not know.
export const paymentRequest = z.strictObject({
  payment_id: reference,
  amount: z.int().min(0),
  currency: z.literal('MXN'),
  customer: z.strictObject({ id: z.string() }),
  confirm: z.boolean(),
  authentication_type: z.enum(['three_ds', 'no_three_ds']),
  allowed_payment_method_types: z.array(z.enum(['credit', 'debit'])).optional(),
  off_session: z.boolean().optional(),
  capture_method: z.literal('manual').optional(),
  recurring_details: z
    .strictObject({ type: z.literal('payment_method_id'), data: z.string() })
    .optional(),
  payment_link: z.boolean().optional(),
  setup_future_usage: z.literal('off_session').optional(),
  payment_type: z.literal('setup_mandate').optional(),
  return_url: z.url().optional(),
  session_expiry: z.int().min(60).max(7_890_000).default(900),
});
export type PaymentRequest = z.infer<typeof paymentRequest>;

export const captureRequest = z.object({ amount_to_capture: z.int() });

export const refundRequest = z.strictObject({
  payment_id: reference,
  refund_id: reference,
  amount: z.int().min(1),
});
export type RefundRequest = z.infer<typeof refundRequest>;

export const customerRequest = z.strictObject({ customer_id: z.string() });
