import {
  routes,
  sanitizeUnknownValues,
  serverEvents,
  UNSUPPORTED,
  updateRequirement,
  type EventTable,
  type Route,
  type RouteName,
} from '@huacal/contract';
import type { AxiosResponse } from 'axios';
import { translator } from '../../copy';
import type { SocketListeners } from '../../ports/socket';
import { useAppUpdate } from '../../state/appUpdate';
import { showToast } from '../../state/toasts';
import { ApiError } from './ApiError';

/** A success clears the requirement, because the operator can lower the minimum build again. */
export function trackUpdateRequirement({ status, data }: AxiosResponse): void {
  if (status < 300) {
    useAppUpdate.setState({ requirement: null });
  } else if (data.error.code === 'update_required') {
    useAppUpdate.setState({ requirement: updateRequirement.parse(data.error.details) });
  }
}

function suggestUpdate() {
  if (!useAppUpdate.getState().hasSuggestedUpdate) {
    useAppUpdate.setState({ hasSuggestedUpdate: true });
    showToast(translator.t('update:suggestion'), 'amber');
  }
}

/** Removes the values that this build does not know. Throws if that leaves no reply. */
export function sanitizeReply<Reply>(name: RouteName, reply: Reply): Reply {
  const { reply: schema }: Route = routes[name];
  const result = schema ? sanitizeUnknownValues(schema, reply, suggestUpdate) : reply;
  if (result === UNSUPPORTED) {
    throw new ApiError(
      { code: 'update_required', message: translator.t('update:suggestion') },
      426,
    );
  }
  return result;
}

/** Wraps `listener` so that it receives only the events and values that this build knows. */
export function sanitizeEvents(listener: SocketListeners['onEvent']): SocketListeners['onEvent'] {
  const schemas: EventTable = serverEvents;
  return (name, payload) => {
    const schema = schemas[name];
    const result = schema ? sanitizeUnknownValues(schema, payload, suggestUpdate) : UNSUPPORTED;
    if (result !== UNSUPPORTED) {
      listener(name, result);
    }
  };
}
