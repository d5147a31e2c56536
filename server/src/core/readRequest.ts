import { promisify } from 'node:util';
import { id, issuesIn, limits, type Language, type Route } from '@huacal/contract';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { DomainError, requireFound } from './errors';

export function validated<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const result = schema.safeParse(input, issuesIn(language));
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues
    .slice(0, 20)
    .map(issue => ({ field: issue.path.join('.') || 'body', problem: issue.message }));
  throw new DomainError('invalid_input', { ...issues[0], issues });
}

const isOverSize = (error: unknown) =>
  error instanceof multer.MulterError
    ? error.code === 'LIMIT_FILE_SIZE'
    : error instanceof Error && 'status' in error && error.status === 413;

function bodyReader({ upload }: Route) {
  const parse = promisify(
    upload
      ? multer({
          limits: { fileSize: upload.maxBytes, files: 1, fields: 5, fieldSize: 1000 },
        }).single(upload.field)
      : express.json({ limit: limits.bodyBytes, type: () => true }),
  );
  const limit = upload ? `${upload.maxBytes / 2 ** 20} MB` : `${limits.bodyBytes / 1000} KB`;
  return (req: Request, res: Response) =>
    parse(req, res).catch(error => {
      throw isOverSize(error)
        ? new DomainError('too_large', { limit })
        : new DomainError('unreadable_request');
    });
}

function getJsonBody(req: Request, { upload }: Route): unknown {
  if (!upload?.bodyField) {
    return req.body ?? {};
  }
  try {
    return JSON.parse(req.body?.[upload.bodyField] || '{}');
  } catch {
    throw new DomainError('unreadable_request');
  }
}

/** The app sends `lat` and `lng` in headers, because a proxy logs query strings. */
const getQuery = (req: Request) => ({
  lat: req.headers['x-lat'],
  lng: req.headers['x-lng'],
  ...req.query,
});

/** Reads and validates every part of a request that its route declares. */
export function requestReader(route: Route) {
  const { body, query, headers, upload } = route;
  const readBody = bodyReader(route);
  const uploaded = upload && z.object({ [upload.field]: z.instanceof(Buffer) });

  return async (req: Request, res: Response, language: Language) => {
    if (body || upload) {
      await readBody(req, res);
    }
    const ids = Object.entries(req.params).map(([name, value]) => [
      name,
      requireFound(id.safeParse(value).data),
    ]);
    return {
      params: Object.fromEntries(ids),
      query: query && validated(query, getQuery(req), language),
      headers: headers && validated(headers, req.headers, language),
      body: body && validated(body, getJsonBody(req, route), language),
      file:
        uploaded &&
        validated(uploaded, { [upload.field]: req.file?.buffer }, language)[upload.field],
    };
  };
}
