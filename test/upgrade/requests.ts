import { exported } from '../support/money';
import { operator } from '../support/operator';
import { manifest } from './restoredServer';

/** `route` is a method and a path, such as `GET /me`. Rejects on an error status. */
async function sendRequest(server, route, body, headers) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** Sends a request in the stored session of the manifest's account `accountName`. */
export async function requestAs(server, accountName, route, body, headers) {
  if (!server.accessTokens.has(accountName)) {
    const { refreshToken } = manifest.accounts[accountName];
    const { accessToken } = await sendRequest(server, 'POST /auth/refresh', { refreshToken });
    server.accessTokens.set(accountName, accessToken);
  }
  const authorization = `Bearer ${server.accessTokens.get(accountName)}`;
  return sendRequest(server, route, body, { authorization, ...headers });
}

export const getOrder = (server, { id, owner }) => requestAs(server, owner, `GET /orders/${id}`);

/** Repeats the request, operator command or export of one entry in `expected/`. */
export function replayQuery(server, { account, route, command, sheet }) {
  if (command) {
    return operator(server, ...command);
  }
  return sheet ? exported(server, sheet) : requestAs(server, account, route);
}
