import { bilingual } from './bilingual';

export const tracking = bilingual({}, {});
