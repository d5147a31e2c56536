import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { limits, thumbnailOf } from '@huacal/contract';
import express, { Router } from 'express';
import sharp, { type Sharp } from 'sharp';
import type { Context } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { minutesAfter } from '../core/time';

const PHOTOS_PATH = '/photos';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITY = limits.photo.quality * 100;
const QUALITY_STEP = 15;
/** Exceeds the longest possible delay between writing an upload's files and committing its URL. */
const CLEANUP_DELAY_MINUTES = 60;
const REMOVAL_BATCH_SIZE = 50;

/** In pixels: the aspect ratio that the app displays, at 2 to 3 times its size in a list. */
const THUMBNAIL_SIZES = {
  product: { width: 440, height: 264 },
  logo: { width: 160, height: 160 },
  cover: { width: 800, height: 400 },
};
const THUMBNAIL_QUALITY = 45;
export type PhotoKind = keyof typeof THUMBNAIL_SIZES;

const getFilePath = (ctx: Context, url: string) => join(ctx.photoDir, basename(url));

function refuseAsNotJpeg(): never {
  throw new DomainError('photo_not_jpeg');
}

/** A grainy photo that came heavily compressed can grow past the limit when encoded again. */
async function encodeWithinLimit(image: Sharp, quality = QUALITY): Promise<Buffer> {
  const jpeg = await image.clone().jpeg({ quality, progressive: true }).toBuffer();
  return jpeg.length > limits.photo.bytes && quality > QUALITY_STEP
    ? encodeWithinLimit(image, quality - QUALITY_STEP)
    : jpeg;
}

const scheduleCleanup = (ctx: Context, sql: Sql, urls: string[]) =>
  sql.run('insert into photo_cleanups (url, due_at) select unnest($1::text[]), $2', [
    urls,
    minutesAfter(ctx.clock.now(), CLEANUP_DELAY_MINUTES),
  ]);

/**
 * Re-encodes `upload` without metadata, which can include GPS coordinates, and returns its URL.
 * The files are deleted after `CLEANUP_DELAY_MINUTES` unless the caller commits that URL.
 */
export async function savePhotoFiles(ctx: Context, kind: PhotoKind, upload: Buffer) {
  // Checked first, so that no decoder but the JPEG one ever reads an upload.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    refuseAsNotJpeg();
  }
  const image = sharp(upload, { autoOrient: true, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseAsNotJpeg);
  const pixels = Math.max(width, height);
  if (pixels > limits.photo.longEdge) {
    throw new DomainError('photo_too_large', { pixels, limit: limits.photo.longEdge });
  }
  const [whole, small] = await Promise.all([
    encodeWithinLimit(image),
    image
      .clone()
      .resize({ ...THUMBNAIL_SIZES[kind], fit: 'cover' })
      .webp({ quality: THUMBNAIL_QUALITY, effort: 6 })
      .toBuffer(),
  ]).catch(refuseAsNotJpeg);

  const url = `${PHOTOS_PATH}/${randomUUID()}.jpg`;
  await scheduleCleanup(ctx, ctx.db, [url]);
  await mkdir(ctx.photoDir, { recursive: true });
  await Promise.all([
    writeFile(getFilePath(ctx, url), whole, { flush: true }),
    writeFile(getFilePath(ctx, thumbnailOf(url)), small, { flush: true }),
  ]);
  return url;
}

export async function removePhotoFiles(ctx: Context, urls: string[]): Promise<void> {
  // In batches: starting thousands at once would block the event loop and fill the thread pool.
  for (let start = 0; start < urls.length; start += REMOVAL_BATCH_SIZE) {
    const batch = urls
      .slice(start, start + REMOVAL_BATCH_SIZE)
      .flatMap(url => [url, thumbnailOf(url)]);
    await Promise.all(batch.map(url => rm(getFilePath(ctx, url), { force: true })));
  }
}

/** Removes the files of `urls` once `tx` commits. The scheduled cleanup covers a crash in between. */
export async function removePhotosAfterCommit(
  ctx: Context,
  tx: Transaction,
  urls: (string | null)[],
): Promise<void> {
  const nonNullUrls = urls.filter(url => url !== null);
  await scheduleCleanup(ctx, tx, nonNullUrls);
  tx.afterCommit(() => removePhotoFiles(ctx, nonNullUrls));
}

/**
 * Runs the cleanups that are due. It never scans `photoDir`, so a server that starts on an empty or
 * wrong database deletes nothing.
 */
export async function removeOrphanedPhotos(ctx: Context, tx: Transaction): Promise<void> {
  const orphans = await tx.rows<{ url: string }>(
    `with due as (delete from photo_cleanups where due_at <= $1 returning url)
     select url from due
     where not exists (select from products where photo_url = url)
       and not exists (select from stores where url in (logo_url, cover_url))`,
    [ctx.clock.now()],
  );
  // Before the commit, so that a failure leaves the rows for the next run.
  await removePhotoFiles(
    ctx,
    orphans.map(({ url }) => url),
  );
}

/** A new photo gets a new name, so phones may keep each for good. */
export const servePhotos = (ctx: Context): Router =>
  Router().use(
    PHOTOS_PATH,
    express.static(ctx.photoDir, {
      immutable: true,
      maxAge: '1y',
      index: false,
      redirect: false,
      setHeaders: res => res.setHeader('Cross-Origin-Resource-Policy', 'cross-origin'),
    }),
  );
