import { queryOptions } from '@tanstack/react-query';
import type { PhoneCheck, SystemSettings } from '../../ports/systemSettings';
import { getPorts } from '../core/ports';

const CHECKS_BY_ROLE = {
  store: ['notifications', 'alarmChannel', 'alarmVolume', 'battery'],
  driver: ['notifications', 'battery', 'location'],
} satisfies Record<string, PhoneCheck[]>;

export type WorkRole = keyof typeof CHECKS_BY_ROLE;

/** The volume keys work without leaving the app. */
const POLL_INTERVAL_MS = 15_000;

async function runPhoneChecks(role: WorkRole) {
  const { push, location, systemSettings } = getPorts();
  const results = {
    ...(await systemSettings.runChecks()),
    notifications: await push.isAllowed(),
    location: await location.isAllowed('background'),
  };
  return CHECKS_BY_ROLE[role].flatMap(check => {
    const isPassing = results[check];
    return isPassing === undefined ? [] : { check, isPassing };
  });
}

export const phoneChecksQuery = (role: WorkRole) =>
  queryOptions({
    queryKey: ['phoneChecks', role],
    queryFn: () => runPhoneChecks(role),
    refetchInterval: POLL_INTERVAL_MS,
  });

export const isAlarmAudible = (): Promise<boolean> =>
  getPorts()
    .systemSettings.runChecks()
    .then(
      ({ alarmChannel = true, alarmVolume = true }) => alarmChannel && alarmVolume,
      () => false,
    );

export const openSettingsPage: SystemSettings['openPage'] = check =>
  getPorts().systemSettings.openPage(check);
