import { createServer } from 'node:http';
import express from 'express';
import { collectDefaultMetrics } from 'prom-client';
import { bindPort } from './bindPort';
import type { Context } from './core/context';
import type { Metrics } from './core/metrics';

/** On a port of its own, on loopback, so that no proxy rule can make it public. */
export async function serveMetrics(
  { ctx, metrics }: { ctx: Context; metrics: Metrics },
  port: number,
): Promise<number> {
  const { registry, gauge } = metrics;
  // The other figures matter most while PostgreSQL is down, so these must not fail the scrape.
  const count = (text: string) => () =>
    ctx.db.one<{ count: number }>(text).then(
      row => row.count,
      () => NaN,
    );
  gauge(
    'huacal_open_orders',
    'Orders under way',
    count('select count(*) from orders where closed_at is null'),
  );
  gauge(
    'huacal_open_problems',
    'Problems before the operator',
    count('select count(*) from problems where settled_at is null'),
  );
  gauge(
    'huacal_online_drivers',
    'Drivers who are online',
    count('select count(*) from drivers where online'),
  );
  collectDefaultMetrics({ register: registry });

  const app = express().get('/metrics', async (_req, res) => {
    res.type(registry.contentType).send(await registry.metrics());
  });
  return bindPort(createServer(app), { settingName: 'METRICS_PORT', port, host: '127.0.0.1' });
}
