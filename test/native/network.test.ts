// NetInfo's own JavaScript runs here. Only its native module is replaced.
import { NativeModules } from 'react-native';
import { networkTo } from '../../platform/network';

test('NetInfo reports the connection without sending a reachability request', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 204 }));
  // Without `isInternetReachable`, as on iOS, NetInfo's default is to probe a Google URL.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  const listener = jest.fn();

  networkTo('https://huacal.example').watch(listener);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listener).toHaveBeenLastCalledWith(true, 'wifi');
  expect(global.fetch).not.toHaveBeenCalled();
});
