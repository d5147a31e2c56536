import { refusalMessage, routes } from '@huacal/contract';

function isRequestTo(routeName, request) {
  const { method, path } = routes[routeName];
  const pathPattern = new RegExp(`^/api${path.replace(/:\w+/g, '[^/]+')}$`);
  return (
    request.method().toLowerCase() === method && pathPattern.test(new URL(request.url()).pathname)
  );
}

/**
 * Leaves requests to `routeNames` pending. After `failRequests` they get a 503, and after
 * `resumeRequests` they reach the server.
 */
export async function pauseRequests(context, routeNames, language) {
  const error = { code: 'unavailable', message: refusalMessage('unavailable', language) };
  let endPause;
  const pause = new Promise(resolve => (endPause = resolve));
  let isResumed = false;

  await context.route('**/api/**', async route => {
    if (!routeNames.some(name => isRequestTo(name, route.request()))) {
      return route.fallback();
    }
    await pause;
    return isResumed ? route.fallback() : route.fulfill({ status: 503, json: { error } });
  });
  return {
    failRequests: () => endPause(),
    resumeRequests() {
      isResumed = true;
      endPause();
    },
  };
}
