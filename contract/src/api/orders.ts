import type { EventTable, RefusalTable } from './route';

export const orderRoutes = {};
export const orderRefusals = {} satisfies RefusalTable;
export const orderServerEvents = {} satisfies EventTable;
