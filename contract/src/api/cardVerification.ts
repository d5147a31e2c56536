import { z } from 'zod';
import { order } from '../order';
import { route } from './route';

const cardVerification = z
  .discriminatedUnion('status', [
    /** The bank waits for the customer at `url`. */
    z.object({ status: z.literal('pending'), url: z.url() }),
    /** The bank or the gateway has not answered yet. */
    z.object({ status: z.literal('processing') }),
    z.object({ status: z.literal('placed'), order }),
    /** No order was placed and nothing is charged. `code` and `message` are those of an error. */
    z.object({ status: z.literal('failed'), code: z.string(), message: z.string() }),
  ])
  .meta({ id: 'CardVerification' });
export type CardVerification = z.infer<typeof cardVerification>;

/** The `details` of the error `card_verification_required`. */
export const cardVerificationDetails = z.object({ verificationId: z.string(), url: z.url() });

export const cardVerificationRoutes = {
  getCardVerification: route({
    method: 'get',
    path: '/card-verifications/:id',
    summary: 'Read how 3-D Secure on an order is going. Once the bank approves, it is placed',
    reply: cardVerification,
  }),
  cancelCardVerification: route({
    method: 'post',
    path: '/card-verifications/:id/cancel',
    summary: 'Give up on 3-D Secure and void the payment, unless the order is already placed',
    reply: cardVerification,
  }),
};
