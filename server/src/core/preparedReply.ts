import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** An answer serialized and compressed once, to be sent many times. */
export class PreparedReply<Reply> {
  readonly json: Buffer;
  private readonly gzipped: Buffer;
  private readonly etag: string;

  constructor(reply: Reply) {
    this.json = Buffer.from(JSON.stringify(reply));
    this.gzipped = gzipSync(this.json);
    this.etag = `W/"${hash('sha1', this.json, 'base64url')}"`;
  }

  send(req: Request, res: Response): void {
    res.setHeader('ETag', this.etag);
    res.setHeader('Cache-Control', 'private, no-cache');
    res.setHeader('Vary', 'Accept-Encoding');
    if (req.fresh) {
      res.status(304).end();
      return;
    }
    res.setHeader('Content-Type', 'application/json; charset=utf-8');
    if (req.acceptsEncodings('gzip')) {
      res.setHeader('Content-Encoding', 'gzip').end(this.gzipped);
    } else {
      res.end(this.json);
    }
  }
}
