import { routes } from '@huacal/contract';
import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../src/ports/network';

export function networkTo(apiUrl: string, appBuild: number): Network {
  // Left alone, NetInfo probes a Google address. Our socket already tells whether the server answers.
  NetInfo.configure({
    reachabilityUrl: apiUrl + routes.ping.path,
    reachabilityShouldRun: () => false,
  });
  return {
    apiUrl,
    appBuild,
    // Expo's `fetch` refuses the `{uri, name, type}` parts of an upload.
    httpAdapter: 'xhr',
    watch: listener =>
      NetInfo.addEventListener(({ isConnected, type }) => listener(isConnected !== false, type)),
  };
}
