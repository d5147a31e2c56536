import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

/** An answer serialized and compressed once, to be sent many times. */
export class PreparedReply<Reply> {
  /** Ties the instance to its route's reply type. It has no value at run time. */
  declare readonly replyType?: Reply;
  private readonly etag: string;

  private constructor(
    readonly json: Buffer,
    private readonly gzipped: Buffer,
  ) {
    this.etag = `W/"${hash('sha1', gzipped, 'base64url')}"`;
  }

  /** `json` must be a serialized `Reply`. It is compressed off the main thread. */
  static async fromJson<Reply>(json: Buffer): Promise<PreparedReply<Reply>> {
    return new PreparedReply(json, await promisify(gzip)(json));
  }

  static fromValue<Reply>(reply: Reply): Promise<PreparedReply<Reply>> {
    return PreparedReply.fromJson(Buffer.from(JSON.stringify(reply)));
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
