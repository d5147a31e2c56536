import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { limits, thumbnailOf } from '@huacal/contract';
import express, { Router } from 'express';
import sharp, { type Sharp } from 'sharp';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';

const PHOTOS_PATH = '/photos';
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITY = limits.photo.quality * 100;
const QUALITY_STEP = 15;

/** The long edge of the small copy: about twice the widest that a list draws it. */
const THUMBNAIL_EDGE = { product: 440, logo: 200, cover: 800 };
export type PhotoKind = keyof typeof THUMBNAIL_EDGE;

const fileOf = (ctx: Context, url: string) => join(ctx.photoDir, basename(url));

function refuseAsNotJpeg(): never {
  throw new Refusal('photo_not_jpeg');
}

/** A grainy photo that came heavily compressed can grow past the limit when encoded again. */
async function encodeWithinLimit(image: Sharp, quality = QUALITY): Promise<Buffer> {
  const jpeg = await image.clone().jpeg({ quality, progressive: true }).toBuffer();
  return jpeg.length > limits.photo.bytes && quality > QUALITY_STEP
    ? encodeWithinLimit(image, quality - QUALITY_STEP)
    : jpeg;
}

/** Only pixels are kept: a phone's photo says where it was taken. Returns the photo's URL. */
export async function savePhotoFiles(ctx: Context, kind: PhotoKind, upload: Buffer) {
  // Checked first, so that no decoder but the JPEG one ever reads an upload.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    refuseAsNotJpeg();
  }
  const image = sharp(upload, { autoOrient: true, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseAsNotJpeg);
  const pixels = Math.max(width, height);
  if (pixels > limits.photo.longEdge) {
    throw new Refusal('photo_too_large', { pixels, limit: limits.photo.longEdge });
  }
  const edge = THUMBNAIL_EDGE[kind];
  const [whole, small] = await Promise.all([
    encodeWithinLimit(image),
    image
      .clone()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: QUALITY })
      .toBuffer(),
  ]).catch(refuseAsNotJpeg);

  const url = `${PHOTOS_PATH}/${randomUUID()}.jpg`;
  await mkdir(ctx.photoDir, { recursive: true });
  await Promise.all([
    writeFile(fileOf(ctx, url), whole, { flush: true }),
    writeFile(fileOf(ctx, thumbnailOf(url)), small, { flush: true }),
  ]);
  return url;
}

export async function removePhotoFiles(ctx: Context, url: string | null): Promise<void> {
  const urls = url ? [url, thumbnailOf(url)] : [];
  await Promise.all(urls.map(each => rm(fileOf(ctx, each), { force: true })));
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
