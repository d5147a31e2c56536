import type { Subject } from '../core/subject';

export const money = { handlers: {} } satisfies Subject;
