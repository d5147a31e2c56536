import type { EventTable, RefusalTable } from './route';

export const moneyRoutes = {};
export const moneyRefusals = {} satisfies RefusalTable;
export const moneyServerEvents = {} satisfies EventTable;
