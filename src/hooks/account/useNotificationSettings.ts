import type { NotificationSettings } from '@huacal/contract';
import { useMutation, useMutationState } from '@tanstack/react-query';
import { updateMe } from '../../services/auth/account.service';
import { useMe } from './useMe';

type Change = Partial<NotificationSettings>;

const KEY = 'noticeSettings';

/** A switch moves at once, and moves back if its change is not saved. */
export function useNotificationSettings() {
  const saved = useMe().notifications;
  const save = useMutation({
    mutationKey: [KEY],
    // Quick taps reach the server in the order in which they were made.
    scope: { id: KEY },
    mutationFn: (notifications: Change) => updateMe({ notifications }),
  });
  const unsaved = useMutationState({
    filters: { mutationKey: [KEY], status: 'pending' },
    select: ({ state }) => state.variables,
  });
  const settings: NotificationSettings = Object.assign({}, saved, ...unsaved);
  return { settings, change: save.mutate, failure: save.error };
}
