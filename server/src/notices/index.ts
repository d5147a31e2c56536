import type { Subject } from '../core/subject';

export const notices = { handlers: {} } satisfies Subject;
