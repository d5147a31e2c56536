import type { Subject } from '../core/subject';

export const calls = { handlers: {} } satisfies Subject;
