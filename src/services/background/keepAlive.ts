import { translator } from '../../copy';
import type { BackgroundNeed } from '../../ports/background';
import { useBackgroundNeeds } from '../../state/background';
import { onForeground } from '../core/foreground';
import { getPorts } from '../core/ports';
import { getActivity, getExpectedActivity, type Activity } from './activity';
import { combineCleanups, watchCache, type Cleanup } from './cacheEffects';
import { onLanguageChange } from './languageEvents';

const NEEDS_BY_ACTIVITY: Record<Activity, BackgroundNeed[]> = {
  delivering: ['location', 'listening'],
  online: ['location', 'listening'],
  store: ['listening'],
  order: ['listening'],
  testOrder: ['listening'],
};

// The next foreground event retries.
const ignoreError = () => {};

function releaseKeepAlive() {
  getPorts().background.keepAlive([], { title: '', body: '' }).catch(ignoreError);
}

/** A customer gets none: what matters to them falls back to SMS. */
function getResumePrompt(activity: Activity | null) {
  const isWorking = activity === 'store' || activity === 'online' || activity === 'delivering';
  return isWorking
    ? { title: translator.t('notices:resume.title'), body: translator.t('notices:resume.body') }
    : undefined;
}

function updateKeepAlive() {
  const activity = getExpectedActivity();
  const isOnCall = useBackgroundNeeds.getState().call;
  const reason = isOnCall ? 'call' : activity;
  if (!reason) {
    return releaseKeepAlive();
  }
  const needs = (activity ? NEEDS_BY_ACTIVITY[activity] : []).concat(isOnCall ? 'call' : []);
  const title = translator.t(`notices:background.${reason}.title`);
  const body = translator.t(`notices:background.${reason}.body`);
  getPorts()
    .background.keepAlive(needs, { title, body }, getResumePrompt(activity))
    .catch(ignoreError);
}

/** Keeps the process running on a locked phone while there is an activity or a call. */
export const startKeepAlive = (): Cleanup =>
  combineCleanups(
    watchCache(getActivity, updateKeepAlive),
    useBackgroundNeeds.subscribe(updateKeepAlive),
    onForeground(updateKeepAlive),
    onLanguageChange(updateKeepAlive),
    releaseKeepAlive,
  );
