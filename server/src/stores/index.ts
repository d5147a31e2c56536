import type { Subject } from '../core/subject';

export const stores = { handlers: {} } satisfies Subject;
