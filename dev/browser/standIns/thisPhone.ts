import type { PermissionAnswer } from '../../../src/ports/permission';
import { handsetNamed, type Permission } from '../handset';

export const phoneName = new URLSearchParams(location.search).get('phone') ?? 'customer';

export const handset = handsetNamed(phoneName);

const answerTo = (permission: Permission) => handset.getState().answers[permission] ?? 'granted';

export function askFor(permission: Permission): PermissionAnswer {
  handset.setState(({ asked }) => ({ asked: [...new Set([...asked, permission])] }));
  return answerTo(permission);
}

export const isGranted = (permission: Permission): boolean =>
  handset.getState().asked.includes(permission) && answerTo(permission) === 'granted';
