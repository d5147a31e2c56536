import type { EventTable, RefusalTable } from './route';

export const storeRoutes = {};
export const storeRefusals = {} satisfies RefusalTable;
export const storeServerEvents = {} satisfies EventTable;
