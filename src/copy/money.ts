import { bilingual } from './bilingual';

export const money = bilingual({}, {});
