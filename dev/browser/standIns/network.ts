import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import { socketTo } from '../../../platform/socket';
import type { Network } from '../../../src/ports/network';
import type { OpenSocket } from '../../../src/ports/socket';
import { handset } from './thisPhone';

const hasInternet = () => !handset.getState().airplane;

const onInternetChange = (listener: (isOnline: boolean) => void) =>
  handset.subscribe((now, before) => now.airplane !== before.airplane && listener(!now.airplane));

/** Airplane mode also loses the answer to a request that has already left. */
const httpAdapter: AxiosAdapter = async request => {
  const failWithoutInternet = () => {
    if (!hasInternet()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
  };
  failWithoutInternet();
  return getAdapter('xhr')(request).finally(failWithoutInternet);
};

export const network: Network = {
  apiUrl: `${location.origin}/api`,
  get appBuild() {
    return handset.getState().appBuild;
  },
  httpAdapter,
  watch(listener) {
    const report = (isOnline: boolean) => listener(isOnline, isOnline ? 'wifi' : 'none');
    report(hasInternet());
    return onInternetChange(report);
  },
};

export const openSocket: OpenSocket = (accessToken, listeners) => {
  if (!hasInternet()) {
    const failure = setTimeout(() => listeners.onClose('lost'));
    return { send() {}, close: () => clearTimeout(failure) };
  }
  const stopWatching = onInternetChange(() => {
    close();
    listeners.onClose('lost');
  });
  const socket = socketTo(network.apiUrl, network.appBuild)(accessToken, {
    ...listeners,
    onClose(cause) {
      stopWatching();
      listeners.onClose(cause);
    },
  });
  function close() {
    stopWatching();
    socket.close();
  }
  return { send: socket.send, close };
};
