import { routes, type ReplyOf, type RequestOf, type RouteName } from '@huacal/contract';
import { ApiError, isRefusal } from './ApiError';
import { currentSignIn, endIfTurnedAway, renewTokens, type SignIn } from './tokens';
import { send, type Sendable } from './transport';

type Request<Name extends RouteName> = RequestOf<Name> & Pick<Sendable, 'form' | 'signal'>;

type Arguments<Name extends RouteName> =
  object extends RequestOf<Name> ? [request?: Request<Name>] : [request: Request<Name>];

async function sendAs<Name extends RouteName>(signIn: SignIn, name: Name, request: Sendable) {
  const { tokens } = signIn;
  try {
    return await send(name, request, tokens.accessToken);
  } catch (error) {
    if (!isRefusal(error, 'unauthorized')) {
      throw error;
    }
    await renewTokens(signIn, tokens);
    return send(name, request, signIn.tokens.accessToken);
  }
}

/** Calls a route of the contract as the signed-in person. It rejects with an `ApiError`. */
export async function api<Name extends RouteName>(
  name: Name,
  ...[typedRequest]: Arguments<Name>
): Promise<ReplyOf<Name>> {
  const request = (typedRequest ?? {}) as Sendable;
  const signIn = currentSignIn();
  if (!signIn || 'isPublic' in routes[name]) {
    return send(name, request);
  }
  try {
    const reply = await sendAs(signIn, name, request);
    if (signIn !== currentSignIn()) {
      // The person signed out meanwhile, and their answer must not reach the next one's screens.
      throw new ApiError();
    }
    return reply;
  } catch (error) {
    await endIfTurnedAway(signIn, error);
    throw error;
  }
}
