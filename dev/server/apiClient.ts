import {
  fillPath,
  routes,
  type Language,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
  type Tokens,
} from '@huacal/contract';

export class Refused extends Error {
  readonly code: string;
  readonly details?: Record<string, unknown>;

  constructor(
    readonly status: number,
    error: Pick<Refused, 'code' | 'message' | 'details'>,
  ) {
    super(error.message);
    this.code = error.code;
    this.details = error.details;
  }
}

interface AnyRequest {
  params?: Record<string, string>;
  query?: object;
  headers?: object;
  body?: unknown;
  file?: Uint8Array;
}

export interface Connection {
  url: string;
  language?: Language;
  tokens?: Tokens;
}

function send({ url, language, tokens }: Connection, route: Route, request: AnyRequest) {
  const query = Object.entries(request.query ?? {}).filter(([, value]) => value !== undefined);
  const form = new FormData();
  if (route.upload && request.file) {
    form.append(route.upload.field, new Blob([request.file]), 'upload');
  }
  if (route.upload?.bodyField && request.body) {
    form.append(route.upload.bodyField, JSON.stringify(request.body));
  }
  return fetch(`${url}${fillPath(route.path, request.params)}?${new URLSearchParams(query)}`, {
    method: route.method.toUpperCase(),
    headers: {
      ...(language && { 'accept-language': language }),
      ...(tokens && { authorization: `Bearer ${tokens.accessToken}` }),
      ...(route.body && !route.upload && { 'content-type': 'application/json' }),
      ...request.headers,
    },
    body: route.upload ? form : JSON.stringify(request.body),
  });
}

/** Calls routes by their names in the contract, refreshing an expired token as a phone does. */
export function apiClient(connection: Connection) {
  return async function call<Name extends RouteName>(
    name: Name,
    request?: RequestOf<Name> & { file?: Uint8Array },
  ): Promise<ReplyOf<Name>> {
    const route: Route = routes[name];
    const attempt = () => send(connection, route, (request ?? {}) as AnyRequest);
    let response = await attempt();
    if (response.status === 401 && connection.tokens && !route.isPublic) {
      connection.tokens = await call('refreshTokens', { body: connection.tokens });
      response = await attempt();
    }
    const text = await response.text();
    const answer = text ? JSON.parse(text) : undefined;
    if (!response.ok) {
      throw new Refused(response.status, answer.error);
    }
    return answer;
  };
}

/** Signs in as a phone would, reading the code from the dev server's inbox. */
export async function signInByInbox(
  url: string,
  phone: string,
  options: { language?: Language; deviceKey?: string; inboxUrl?: string } = {},
) {
  const call = apiClient({ url, language: options.language });
  const sent = await call('requestCode', { body: { phone } });
  const inbox = await fetch(
    `${options.inboxUrl ?? url}/dev/sms?phone=${encodeURIComponent(sent.phone)}`,
  );
  const { items } = (await inbox.json()) as { items: { text: string }[] };
  const code = items.map(({ text }) => /^\d{6}/.exec(text)?.[0]).find(Boolean) ?? '';
  const tokens: Tokens = await call('verifyCode', {
    body: { phone, code, deviceKey: options.deviceKey },
  });
  const connection = { url, language: options.language, tokens };
  return { connection, call: apiClient(connection) };
}
