import { point, readPhone } from '@huacal/contract';
import type { Context } from '@huacal/server/core/context';
import { validated } from '@huacal/server/core/readRequest';
import express, { type Router } from 'express';
import { z } from 'zod';
import type { smsInbox } from './inboxes';

const latLng = z
  .string()
  .transform(text => text.split(',').map(Number))
  .transform(([lat = NaN, lng = NaN]) => ({ lat, lng }))
  .pipe(point);

interface Steering {
  ctx: Context;
  sms: ReturnType<typeof smsInbox>;
  advance(seconds: number, options: { asOutage?: boolean }): Promise<void>;
}

export function devRoutes({ ctx, sms, advance }: Steering): Router {
  return express
    .Router()
    .get('/dev/sms', (req, res) => {
      // An unescaped "+" arrives as a space.
      const typed = req.query.phone && String(req.query.phone).replace(/^ /, '+');
      res.json({ items: sms.read(typed && (readPhone(typed)?.e164 ?? typed)).slice(0, 100) });
    })
    .post('/dev/clock', express.json(), async (req, res) => {
      const body = validated(
        z.object({ advanceSeconds: z.number().min(0).max(1e9), asOutage: z.boolean().optional() }),
        req.body,
        'en',
      );
      await advance(body.advanceSeconds, { asOutage: body.asOutage });
      res.json({ now: ctx.clock.now() });
    })
    .get('/dev/route', (req, res) => {
      const { from, to } = validated(z.object({ from: latLng, to: latLng }), req.query, 'en');
      res.json({ meters: ctx.town.roadMeters([from], to, Infinity)[0] });
    });
}
