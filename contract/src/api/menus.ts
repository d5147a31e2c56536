import type { EventTable, RefusalTable } from './route';

export const menuRoutes = {};
export const menuRefusals = {} satisfies RefusalTable;
export const menuServerEvents = {} satisfies EventTable;
