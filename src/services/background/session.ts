import { useAccount } from '../../state/account';
import { restoreLanguage } from '../auth/language.service';
import { resumeSignIn, signOutHandler } from '../auth/signIn.service';
import { enableThreadPersistence } from '../chat/chat.service';
import { messageHandler } from '../chat/outgoingMessages';
import { onConnected, onNetworkRestored, startConnection } from '../core/connection';
import { onForeground } from '../core/foreground';
import { startQueryPersistence } from '../core/persistedQueries';
import { onSignOut } from '../core/signOutTasks';
import { deliveryHandler } from '../driver/finishDelivery';
import { clearOrderVersions } from '../orders/orderCache';
import { resumeStalledEntries } from '../outbox/entries';
import { OutboxWorker } from '../outbox/OutboxWorker';
import { storeEditHandler } from '../store/edits.service';
import { combineCleanups, type Cleanup } from './cacheEffects';
import { startAccountTasks, type NotificationHandler } from './tasks';

function startOutbox(): Cleanup {
  const worker = new OutboxWorker({
    delivery: deliveryHandler,
    message: messageHandler,
    storeEdit: storeEditHandler,
    signOut: signOutHandler,
  });
  worker.start();
  return combineCleanups(
    onConnected(resumeStalledEntries),
    onNetworkRestored(resumeStalledEntries),
    onForeground(resumeStalledEntries),
    () => worker.stop(),
  );
}

function runWhileSignedIn(startTasks: () => Cleanup): Cleanup {
  let stopTasks = useAccount.getState().isSignedIn ? startTasks() : undefined;
  const unsubscribe = useAccount.subscribe(({ isSignedIn }, previous) => {
    if (isSignedIn !== previous.isSignedIn) {
      stopTasks?.();
      stopTasks = isSignedIn ? startTasks() : undefined;
    }
  });
  return combineCleanups(unsubscribe, () => stopTasks?.());
}

/**
 * Owns the socket, the outbox and the background tasks. It lasts as long as the process, because
 * Android unmounts the React tree when the app is swiped away.
 */
class Session {
  private cleanup?: Cleanup;

  /** Requires the ports. Calling it again starts nothing twice, and retries a failed restore. */
  async start(onNotificationOpen: NotificationHandler): Promise<void> {
    enableThreadPersistence();
    this.cleanup ??= combineCleanups(
      onSignOut(clearOrderVersions),
      startQueryPersistence(),
      startConnection(),
      startOutbox(),
      runWhileSignedIn(() => startAccountTasks(onNotificationOpen)),
    );
    await restoreLanguage();
    await resumeSignIn();
    resumeStalledEntries();
  }

  /** Stops all work, and leaves the stored state as it is. */
  stop(): void {
    this.cleanup?.();
    this.cleanup = undefined;
  }
}

export const session = new Session();
