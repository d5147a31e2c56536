import type { EventTable, RefusalTable } from './route';

export const callRoutes = {};
export const callRefusals = {} satisfies RefusalTable;
export const callServerEvents = {} satisfies EventTable;
export const callClientEvents = {} satisfies EventTable;
