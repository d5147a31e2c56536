import { usePushPermission } from '../../state/notices';
import { api } from '../core/api';
import { onConnected } from '../core/connection';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';

/** Asks for notifications once, and sees that the server has this sign-in's token. */
export function keepPushRegistered(): () => void {
  const { push, network } = getPorts();
  let isStopped = false;
  let token: string | null | undefined;
  let tokenOnServer: typeof token;

  async function tellServer() {
    const sent = token;
    if (!isStopped && sent !== undefined && sent !== tokenOnServer) {
      await api('setPushToken', { body: { token: sent, appBuild: network.appBuild } });
      tokenOnServer = sent;
    }
  }

  async function register() {
    token = await push.register();
    usePushPermission.setState({ isRefused: !(await push.isAllowed()) });
    await tellServer();
  }

  /** The person may be back from Settings. Asking again here would loop, since asking leaves the app. */
  async function followPermission() {
    const isAllowed = await push.isAllowed();
    usePushPermission.setState({ isRefused: !isAllowed });
    await (isAllowed && !token ? register() : tellServer());
  }

  // Until the next try, notices still come by socket.
  const attempt = (step: () => Promise<void>) => step().catch(() => {});
  const stops = [
    onConnected(() => attempt(tellServer)),
    onForeground(() => attempt(followPermission)),
  ];
  void attempt(register);

  return () => {
    isStopped = true;
    stops.forEach(stop => stop());
  };
}
