import { requestCode, signInWithCode, signOut } from '../../src/services/auth/signIn.service';
import { useAccount } from '../../src/state/account';
import { useRole } from '../../src/state/role';
import { driveTheRoute } from './drive';
import { eraseHandset } from './handset';
import { readTexts } from './smsInbox';
import { locator } from './standIns/locator';
import { handset, phoneName } from './standIns/thisPhone';
import { tetherTo, type TetherMessage } from './tether';

/** The app's own sign-in, with the code read from the inbox in place of a person's typing. */
async function signInAs(phone: string) {
  await requestCode({ phone });
  const [newest] = await readTexts(phone);
  await signOut();
  await locator.ask('background');
  await signInWithCode(phone, /\d{6}/.exec(newest?.text ?? '')?.[0] ?? '', crypto.randomUUID());
}

/** Lets the dev page steer this phone, and tells it what the phone is doing. */
export function obeyDesk(): void {
  let ride: AbortController | null = null;
  let trouble: string | null = null;

  async function obey(message: TetherMessage) {
    switch (message.kind) {
      case 'set':
        handset.setState(message.controls);
        // A permission is changed in Settings, from which the person then returns to the app.
        return message.controls.answers && document.dispatchEvent(new Event('visibilitychange'));
      case 'signIn':
        return signInAs(message.phone);
      case 'drive':
        ride = new AbortController();
        report();
        return driveTheRoute(ride.signal).finally(() => (ride = null));
      case 'stopDriving':
        return ride?.abort();
      case 'erase':
        // As the page goes, so that the running app cannot write anything back.
        addEventListener('pagehide', () => eraseHandset(phoneName));
        return location.reload();
      case 'restart':
        return location.reload();
      case 'switchedOn':
        // Two copies of one phone would share a refresh token, which ends its sign-in.
        return location.replace(`elsewhere.html${location.search}`);
    }
  }

  const send = tetherTo(phoneName, message => {
    trouble = null;
    obey(message)
      .catch((error: Error) => (trouble = error.message))
      .finally(() => message.kind !== 'report' && message.kind !== 'switchedOn' && report());
  });

  function report() {
    const role = useAccount.getState().isSignedIn ? useRole.getState().active : null;
    send({
      kind: 'report',
      report: { handset: handset.getState(), role, isDriving: ride !== null, trouble },
    });
  }

  send({ kind: 'switchedOn' });
  [handset, useAccount, useRole].forEach(store => store.subscribe(report));
  report();
}
