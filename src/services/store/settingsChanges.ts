import { sameEveryDay, type StoreForm } from '@huacal/contract';
import { changedFields, getExpectedValues } from '../core/changedFields';
import type { SettingsChanges } from './storeEdit';

const getFullWeek = ({ hours }: StoreForm) => ({ ...sameEveryDay([]), ...hours });

/** What differs in `after`, with the hours by day, and the values of `before` that it replaces. */
export function diffSettings(before: StoreForm, after: StoreForm) {
  const fields = changedFields(before, { ...after, hours: before.hours });
  const dayHours = changedFields(getFullWeek(before), getFullWeek(after));
  const changes: SettingsChanges =
    Object.keys(dayHours).length > 0 ? { ...fields, dayHours } : fields;
  const expected = {
    ...getExpectedValues(before, fields),
    ...getExpectedValues(getFullWeek(before), dayHours),
  };
  return { changes, expected };
}

export function applySettings<Settings extends StoreForm>(
  settings: Settings,
  { dayHours, ...fields }: SettingsChanges,
): Settings {
  return { ...settings, ...fields, hours: { ...(fields.hours ?? settings.hours), ...dayHours } };
}
