import { bilingual } from './bilingual';

export const call = bilingual({}, {});
