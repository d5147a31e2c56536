import type { Subject } from '../core/subject';

export const problems = { handlers: {} } satisfies Subject;
