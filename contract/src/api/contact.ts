import type { EventTable, RefusalTable } from './route';

export const contactRoutes = {};
export const contactRefusals = {} satisfies RefusalTable;
export const contactServerEvents = {} satisfies EventTable;
