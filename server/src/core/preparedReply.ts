import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';

const COPY_STEP_BYTES = 2 ** 21;

/** Like `Buffer.concat`, but lets the event loop run after every `COPY_STEP_BYTES`. */
async function concatInSteps(chunks: Uint8Array[]): Promise<Buffer> {
  const result = Buffer.allocUnsafe(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  let stepStart = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
    if (offset - stepStart > COPY_STEP_BYTES) {
      stepStart = offset;
      await setImmediate();
    }
  }
  return result;
}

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

  /** `chunks` together must be a serialized `Reply`. It is compressed off the main thread. */
  static async fromJson<Reply>(chunks: Uint8Array[]): Promise<PreparedReply<Reply>> {
    const json = await concatInSteps(chunks);
    return new PreparedReply(json, await promisify(gzip)(json));
  }

  static fromValue<Reply>(reply: Reply): Promise<PreparedReply<Reply>> {
    return PreparedReply.fromJson([Buffer.from(JSON.stringify(reply))]);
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
