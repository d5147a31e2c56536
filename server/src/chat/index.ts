import type { Subject } from '../core/subject';

export const chat = { handlers: {} } satisfies Subject;
