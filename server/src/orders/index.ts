import type { Subject } from '../core/subject';

export const orders = { handlers: {} } satisfies Subject;
