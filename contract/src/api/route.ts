import { z } from 'zod';

export interface Route {
  method: 'get' | 'post' | 'patch' | 'put' | 'delete';
  /** Every `:name` in it is a UUID. */
  path: string;
  summary: string;
  /** Callable with no token. */
  isPublic?: true;
  query?: z.ZodObject;
  /** Keyed by lower-case header name. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** One multipart file. `body`, if any, is then sent as JSON text in the part `bodyField`. */
  upload?: { field: string; maxBytes: number; bodyField?: string };
  /** With none, the answer is 204. */
  reply?: z.ZodType;
  status?: 201;
}

export const route = <const Definition extends Route>(definition: Definition) => definition;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export type PathParams<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParams<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

/** `{name}` in a text is filled from the refusal's details; a name ending in `Cents` shows as pesos. */
export type RefusalTable = Record<string, { status: number; es: string; en: string }>;

/** Socket events by name, each with its payload. */
export type EventTable = Record<string, z.ZodType>;
