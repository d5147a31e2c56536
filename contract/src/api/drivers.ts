import type { EventTable, RefusalTable } from './route';

export const driverRoutes = {};
export const driverRefusals = {} satisfies RefusalTable;
export const driverServerEvents = {} satisfies EventTable;
export const driverClientEvents = {} satisfies EventTable;
