/** `blocked`: the system will not ask again, so only Settings can change it. */
export type PermissionAnswer = 'granted' | 'denied' | 'blocked';
