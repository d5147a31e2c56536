import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

export const MIN_COMPRESSED_BYTES = 2 * 1024;
// Up to this size, compressing costs less than handing the work to the thread pool.
const MAX_SYNC_GZIP_BYTES = 16 * 1024;

/** Sends `reply` as JSON. A body over `MAX_SYNC_GZIP_BYTES` is left to the compression middleware. */
export function sendJson(req: Request, res: Response, reply: unknown): void {
  const body = Buffer.from(JSON.stringify(reply));
  const isInSyncRange = body.length >= MIN_COMPRESSED_BYTES && body.length <= MAX_SYNC_GZIP_BYTES;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (isInSyncRange && req.acceptsEncodings('gzip')) {
    res.setHeader('Content-Encoding', 'gzip').send(gzipSync(body));
  } else {
    res.send(body);
  }
}
