import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { id, refusals, routes, type Route } from '@huacal/contract';
import { z } from 'zod';

const refusal = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(refusals)),
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    }),
  })
  .meta({ id: 'Refusal' });

const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeRoute([operationId, route]: [string, Route]): RouteConfig {
  const { method, summary, query, headers, body, upload, reply } = route;
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, id]);
  const form =
    upload &&
    z.object({
      [upload.field]: z.string().meta({ format: 'binary' }),
      ...(upload.bodyField && { [upload.bodyField]: body }),
    });
  const content = form ? { 'multipart/form-data': { schema: form } } : body && asJson(body);
  return {
    operationId,
    method,
    summary,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: route.isPublic ? [] : [{ accessToken: [] }],
    request: {
      params: z.object(Object.fromEntries(params)),
      query,
      headers,
      body: content && { content },
    },
    responses: {
      [reply ? (route.status ?? 200) : 204]: {
        description: 'Done',
        content: reply && asJson(reply),
      },
      default: { description: 'Refused', content: asJson(refusal) },
    },
  };
}

export const describeApi = (publicUrl: string) =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries(routes).map(entry => ({
      type: 'route' as const,
      route: describeRoute(entry),
    })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Huacal', version: '1' },
    servers: [{ url: publicUrl }],
  });
