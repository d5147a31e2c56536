import type { Subject } from '../core/subject';

export const drivers = { handlers: {} } satisfies Subject;
